import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Without these the CLI calls Expo's servers and downloads a debugger. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts the Expo CLI in `workspace` ('dev' or 'mobile'), with no use of the internet. */
export function spawnExpo(workspace, cliArguments, { environment, stdio } = {}) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: fileURLToPath(new URL(`../${workspace}`, import.meta.url)),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
}

/** Runs the Expo CLI to its end. A failure throws an error that holds the CLI's output. */
export async function runExpo(workspace, cliArguments, environment) {
  const child = spawnExpo(workspace, cliArguments, { environment });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) {
    throw new Error(
      `"expo ${cliArguments.join(' ')}" exited with ${exitCode}:\n${stdout}${stderr}`,
    );
  }
}
