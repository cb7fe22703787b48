import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasTable } from '@naveta/server/src/db/migrate.js';
import { DEVELOPMENT_MARKER_TABLE } from '@naveta/server/src/db/developmentMarker.js';
import { assertSuccess } from '@naveta/server/test/support/assertions.js';
import { createHttpClient } from '@naveta/server/test/support/httpClient.js';
import { startTestServer } from '@naveta/server/test/support/testServer.js';

import { getDevelopmentDatabaseUrl } from '../backend/databases.js';
import { startHttpServer } from '../backend/httpServer.js';
import { startNodeProcess } from '../backend/nodeProcess.js';
import { HOUSEHOLDS, PAST_PICKUPS, TEST_LOGINS } from '../backend/seed/sampleData.js';
import { createTestDatabase, queryDatabase } from './support/production.js';

function spawnDevCommand(databaseUrl) {
  return startNodeProcess(['dev/backend/main.js', '--no-app'], {
    DATABASE_URL: databaseUrl,
    PORT: '0',
  });
}

async function startDevCommand(testContext, databaseUrl) {
  const command = spawnDevCommand(databaseUrl);
  testContext.after(() => command.stop());
  const [, url] = await command.waitForOutput(/Backend +(\S+)\n/);
  return { ...command, url };
}

async function signIn(command, email) {
  const anonymous = createHttpClient(command.url);
  assertSuccess(await anonymous.post('/auth/code', { email }));
  const [, code] = await command.waitForOutput(/Sign-in code for \S+: (\d{6})/);
  const { token } = assertSuccess(await anonymous.post('/auth/session', { email, code }));
  return { code, client: createHttpClient(command.url, token) };
}

test('on a database that does not exist yet', async (testContext) => {
  const database = await createTestDatabase(testContext, { migrate: false });
  await database.drop();
  const command = await startDevCommand(testContext, database.url);
  const { code, client } = await signIn(command, TEST_LOGINS.collector.email);

  await testContext.test('the test collector sees the seeded orders', async () => {
    const { orders } = assertSuccess(await client.get('/orders?lat=44.43&lng=26.1'));
    assert.equal(orders.length, HOUSEHOLDS.length);
  });

  await testContext.test('the seeded books agree', async () => {
    assert.deepEqual(await queryDatabase(database.url, 'TABLE operator.ledger_audit'), []);
  });

  await testContext.test('the inbox shows the sign-in code', async () => {
    assert.match(assertSuccess(await client.get('/dev/inbox')), new RegExp(`<code>${code}</code>`));
  });

  await testContext.test('no other page may read the inbox', async () => {
    const { headers } = await client.get('/dev/inbox', { headers: { Origin: command.url } });
    assert.equal(headers.get('Access-Control-Allow-Origin'), null);
  });

  await testContext.test('Ctrl-C ends the command with exit code 0', async () => {
    assert.equal((await command.stop('SIGINT')).exitCode, 0);
  });

  await testContext.test('a second start does not seed again', async (secondContext) => {
    await startDevCommand(secondContext, database.url);
    const orders = await queryDatabase(database.url, 'SELECT id FROM orders');
    assert.equal(orders.length, HOUSEHOLDS.length + PAST_PICKUPS.length);
  });
});

test('refuses an unmarked database that has users, and leaves it unmarked', async (testContext) => {
  const server = await startTestServer({ testContext });
  await server.createRecycler();

  const { exitCode, output } = await spawnDevCommand(server.databaseUrl).exited;

  assert.equal(exitCode, 1);
  assert.match(output, /^DATABASE_URL names a database that has users.*\n$/);
  assert.equal(await hasTable(server.context, DEVELOPMENT_MARKER_TABLE), false);
});

test('an unreachable database gets one sentence that names DATABASE_URL', async () => {
  const closedServer = await startHttpServer();
  await closedServer.stop();

  const { exitCode, output } = await spawnDevCommand(
    `${closedServer.url.replace('http', 'postgres')}/naveta`,
  ).exited;

  assert.equal(exitCode, 1);
  assert.match(output, /^Cannot connect to PostgreSQL .*: check DATABASE_URL\.\n$/);
});

test('a refused login gets one sentence that names DATABASE_URL', async () => {
  const databaseUrl = new URL(getDevelopmentDatabaseUrl());
  databaseUrl.username = 'naveta_unknown_role';

  const { exitCode, output } = await spawnDevCommand(databaseUrl.href).exited;

  assert.equal(exitCode, 1);
  assert.match(output, /^PostgreSQL .* refused the login or password .*: check DATABASE_URL\.\n$/);
});
