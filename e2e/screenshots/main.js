// Usage: npm run screenshots -- [pattern] [Playwright options]

import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cliPath = createRequire(import.meta.url).resolve('@playwright/test/cli');
const cliArguments = process.argv.slice(2);
const hasPattern = cliArguments.length > 0 && !cliArguments[0].startsWith('-');
if (hasPattern) cliArguments.unshift('--grep');

const { status } = spawnSync(
  process.execPath,
  [cliPath, 'test', '--project=screenshots', ...cliArguments],
  { stdio: 'inherit' },
);
console.log('Pictures are in e2e/output/screenshots, and side by side in e2e/output/sheets.');
process.exitCode = status ?? 1;
