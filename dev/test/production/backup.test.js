import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { applyDecision, createWithdrawal, sendDeposit } from '@naveta/server/test/money/support.js';
import { assertSuccess, assertWallet } from '@naveta/server/test/support/assertions.js';
import { createHttpClient } from '@naveta/server/test/support/httpClient.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createOpenOrder,
  createPickedUpOrder,
  sendOrderAction,
} from '@naveta/server/test/support/orders.js';
import { startTestServer } from '@naveta/server/test/support/testServer.js';

import { createThrowawayDatabase } from '../../backend/databases.js';
import { startBackend } from '../../backend/startBackend.js';
import { importSampleExtract } from '../../places/sampleExtract.js';
import { queryDatabase, runProgram } from '../support/production.js';

const COMPARED_QUERIES = {
  books: 'SELECT * FROM transactions ORDER BY sequence',
  balances: 'SELECT id, balance_bani, reserved_bani FROM users ORDER BY id',
  'pending withdrawals': 'SELECT id FROM operator.pending_withdrawals',
  indexes: "SELECT indexdef FROM pg_indexes WHERE schemaname <> 'pg_catalog' ORDER BY 1",
  constraints: 'SELECT conrelid::regclass::text, conname, contype FROM pg_constraint ORDER BY 1, 2',
  triggers:
    'SELECT pg_get_triggerdef(oid), tgenabled FROM pg_trigger WHERE NOT tgisinternal ORDER BY 1',
  'privileges on operator functions': `
    SELECT proname, proacl::text FROM pg_proc WHERE pronamespace = 'operator'::regnamespace ORDER BY 1`,
};
const READ_PATHS = [
  '/me',
  '/wallet',
  '/notifications',
  '/orders/mine',
  '/orders/history',
  '/orders?lat=44.43&lng=26.1',
  '/geo/search?q=Timisora',
  '/geo/search?q=calea+victoriei',
  '/geo/reverse?lat=44.43&lng=26.1',
];

/** Fills the database with orders in every live status and with money of every kind. */
async function populateDatabase(server) {
  await importSampleExtract(server.context);
  const collector = await server.createCollector({ balanceBani: 0 });
  assertSuccess(await sendDeposit(collector, { amountBani: 200_00 }));
  for (const createOrder of [
    createOpenOrder,
    createClaimedOrder,
    createCompletedOrder,
    createDisputedOrder,
  ]) {
    await createOrder(server, { collector });
  }
  const { withdrawal } = await createWithdrawal(server, { user: collector });
  await applyDecision(server, 'pay_withdrawal', withdrawal.id, 'Transfer 1');
  await createWithdrawal(server, { user: collector });
  return createPickedUpOrder(server, { collector });
}

/** Runs the two commands of docs/deployment.md. */
async function copyThroughDump(sourceUrl, targetUrl) {
  const directory = await mkdtemp(path.join(tmpdir(), 'naveta-backup-'));
  const dumpPath = path.join(directory, 'naveta.dump');
  try {
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
    await runProgram('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${targetUrl}`,
      dumpPath,
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const original = await startTestServer();
const { recycler, collector, order } = await populateDatabase(original);
const restoredDatabase = await createThrowawayDatabase({ migrate: false });
await copyThroughDump(original.databaseUrl, restoredDatabase.url);
const restored = await startBackend({ databaseUrl: restoredDatabase.url, runWorker: false });
after(async () => {
  await restored.stop();
  await restoredDatabase.drop();
});

for (const [subject, sql] of Object.entries(COMPARED_QUERIES)) {
  test(`a restored database has the same ${subject}`, async () => {
    const expectedRows = await original.selectRows(sql);
    assert.notDeepEqual(expectedRows, []);
    assert.deepEqual(await queryDatabase(restoredDatabase.url, sql), expectedRows);
  });
}

for (const readPath of READ_PATHS) {
  test(`a restored database gives the same answer to GET ${readPath}`, async () => {
    const response = await createHttpClient(restored.url, collector.token).get(readPath);
    assert.deepEqual(assertSuccess(response), assertSuccess(await collector.get(readPath)));
  });
}

test('a restored database settles an order, and its books agree', async () => {
  const restoredRecycler = createHttpClient(restored.url, recycler.token);
  assertSuccess(await sendOrderAction(restoredRecycler, order, 'confirm', { count: 40 }));

  await assertWallet(restoredRecycler, { balanceBani: 8_00, reservedBani: 0 });
  assert.deepEqual(await queryDatabase(restoredDatabase.url, 'TABLE operator.ledger_audit'), []);
});
