import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertBooksAgree, fetchWallet } from '../money/support.js';
import { assertSuccess } from '../support/assertions.js';
import { fetchOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { PAID_WITHDRAWAL, PERSONAL_DATA, createPopulatedAccount } from './populatedAccount.js';

const server = await startTestServer();

/** Searches every column of every table, and returns the names of the tables that hold `value`. */
async function searchDatabase(value) {
  const tables = await server.selectRows(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  );
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `SELECT 1 FROM ${name} AS record WHERE record::text ILIKE $pattern`;
    const rows = await server.selectRows(sql, { pattern: `%${value}%` });
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

const { user, collector, order } = await createPopulatedAccount(server);
const tableNamesBefore = {};
for (const [field, value] of Object.entries(PERSONAL_DATA)) {
  tableNamesBefore[field] = await searchDatabase(value);
}
const collectorWalletBefore = await fetchWallet(collector);
assertSuccess(await user.delete('/me'));

describe('after the deletion of an account that used every feature', () => {
  for (const [field, value] of Object.entries(PERSONAL_DATA)) {
    it(`no table holds its ${field}`, async () => {
      assert.notDeepEqual(tableNamesBefore[field], [], `${field} was never stored`);
      assert.deepEqual(await searchDatabase(value), []);
    });
  }

  for (const [field, value] of Object.entries(PAID_WITHDRAWAL)) {
    it(`only the paid withdrawal holds its ${field}`, async () => {
      assert.deepEqual(await searchDatabase(value), ['withdrawals']);
    });
  }

  it('the books agree', () => assertBooksAgree(server));

  it("the collector's balance is unchanged", async () => {
    assert.equal((await fetchWallet(collector)).balanceBani, collectorWalletBefore.balanceBani);
  });

  it("the collector's receipt keeps its count and town", async () => {
    const { finalCount, areaText } = await fetchOrder(collector, order);
    assert.deepEqual([finalCount, areaText], [40, 'București']);
  });
});
