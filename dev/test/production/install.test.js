import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { assertSuccess } from '@naveta/server/test/support/assertions.js';
import { createHttpClient } from '@naveta/server/test/support/httpClient.js';
import { postOrder } from '@naveta/server/test/support/orders.js';

import { ROOT_DIRECTORY, startProductionServer } from '../../backend/nodeProcess.js';
import {
  createTestDatabase,
  runMigrateCommand,
  runProgram,
  startOutsideServices,
} from '../support/production.js';

/** The command of docs/deployment.md. */
const INSTALL_ARGUMENTS = ['ci', '--omit=dev', '--workspace=server', '--workspace=rules'];
/** dev/, and whatever a fresh clone lacks. */
const EXCLUDED_PATH =
  /^(dev|\.env|\.git|\w+\/(\.expo|android|dist|ios|output))$|node_modules$|\.pbf$/;
const FOREIGN_PACKAGES = [
  '@playwright/test',
  'eslint',
  'expo',
  'oidc-provider',
  'react',
  'react-native',
  'smtp-server',
];

const cloneDirectory = await mkdtemp(path.join(tmpdir(), 'naveta-clone-'));
after(() => rm(cloneDirectory, { recursive: true }));
await cp(ROOT_DIRECTORY, cloneDirectory, {
  recursive: true,
  filter: (source) => !EXCLUDED_PATH.test(path.relative(ROOT_DIRECTORY, source)),
});
await runProgram('npm', [...INSTALL_ARGUMENTS, '--prefer-offline', '--no-audit'], {
  cwd: cloneDirectory,
});
const { settings, mailbox } = await startOutsideServices();

test("the server installs without the phone's and the tooling's packages", () => {
  const isInstalled = (name) => existsSync(path.join(cloneDirectory, 'node_modules', name));
  assert.deepEqual(['sequelize', ...FOREIGN_PACKAGES].filter(isInstalled), ['sequelize']);
});

test('with dev/ deleted, the server migrates, signs a user in and takes an order', async (testContext) => {
  const database = await createTestDatabase(testContext, { migrate: false });
  await runMigrateCommand(database.url, { cwd: cloneDirectory });
  const server = await startProductionServer(
    { ...settings, DATABASE_URL: database.url },
    { cwd: cloneDirectory },
  );
  testContext.after(() => server.stop());

  const email = 'ana@example.com';
  const anonymous = createHttpClient(server.url);
  assertSuccess(await anonymous.post('/auth/code', { email }));
  const code = mailbox.findSignInCode(email);
  const { token } = assertSuccess(await anonymous.post('/auth/session', { email, code }));
  const user = createHttpClient(server.url, token);
  assertSuccess(await user.patch('/me', { displayName: 'Ana', activeRole: 'recycler' }));

  assert.equal((await postOrder(user)).status, 'open');
});
