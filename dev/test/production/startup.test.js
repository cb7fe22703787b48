import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createThrowawayDatabase } from '../../backend/databases.js';
import { prepareDevelopmentDatabase } from '../../backend/developmentDatabase.js';
import { startNodeProcess, startProductionServer } from '../../backend/nodeProcess.js';
import { createTestDatabase, queryDatabase, startOutsideServices } from '../support/production.js';

const { settings: serviceSettings } = await startOutsideServices();
const migratedDatabase = await createThrowawayDatabase();
after(migratedDatabase.drop);
const settings = { ...serviceSettings, DATABASE_URL: migratedDatabase.url, PORT: '0' };

/** Asserts that the server exits with code 1 and prints one line, which matches `expectedPattern`. */
async function assertStartRefused(settingOverrides, expectedPattern) {
  const server = startNodeProcess(['server/src/main.js'], { ...settings, ...settingOverrides });
  // A server that does start is stopped, so that the test fails and does not hang.
  await server.waitForOutput(/listening/).then(
    () => server.stop(),
    () => {},
  );
  const { exitCode, output } = await server.exited;
  assert.match(output, expectedPattern);
  assert.deepEqual([exitCode, output.trim().split('\n').length], [1, 1]);
}

test('refuses a missing setting, and names it', () =>
  assertStartRefused({ DATABASE_URL: '' }, /DATABASE_URL is required/));

test('refuses a bad setting, and names it', () =>
  assertStartRefused({ APP_SECRET: 'too short' }, /APP_SECRET must have 32 characters/));

test('refuses a database that was never migrated', async (testContext) => {
  const database = await createTestDatabase(testContext, { migrate: false });
  await assertStartRefused({ DATABASE_URL: database.url }, /npm run migrate/);
});

test('refuses a schema that is one migration behind', async (testContext) => {
  const database = await createTestDatabase(testContext, { template: migratedDatabase.name });
  await queryDatabase(
    database.url,
    'DELETE FROM migrations WHERE name = (SELECT max(name) FROM migrations)',
  );
  await assertStartRefused({ DATABASE_URL: database.url }, /npm run migrate/);
});

test('refuses a database that npm run dev has marked', async (testContext) => {
  const database = await createTestDatabase(testContext, { template: migratedDatabase.name });
  await prepareDevelopmentDatabase(database.url);
  await assertStartRefused(
    { DATABASE_URL: database.url },
    /DATABASE_URL names a development database/,
  );
});

test('refuses a port that is in use', () =>
  assertStartRefused({ PORT: new URL(settings.SMTP_URL).port }, /check HOST and PORT/));

test('SIGTERM ends the server with exit code 0', async () => {
  const server = await startProductionServer(settings);
  assert.equal((await server.stop('SIGTERM')).exitCode, 0);
});
