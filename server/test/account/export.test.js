import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { PAID_WITHDRAWAL, PERSONAL_DATA, createPopulatedAccount } from './populatedAccount.js';

const server = await startTestServer();
const { user, collector } = await createPopulatedAccount(server);
const userExport = assertSuccess(await user.get('/me/export'));

function listValuesIn(data, values) {
  return values.filter((value) => JSON.stringify(data).includes(value));
}

describe('GET /me/export', () => {
  it('holds every personal value that the user gave', () => {
    const values = Object.values({ ...PERSONAL_DATA, ...PAID_WITHDRAWAL });
    assert.deepEqual(listValuesIn(userExport, values), values);
  });

  it('holds the records of each feature', () => {
    const expectedCounts = {
      orders: 2,
      messages: 2,
      reports: 1,
      deposits: 1,
      withdrawals: 2,
      identities: 1,
      sessions: 1,
      termsAcceptances: 1,
    };
    const counts = Object.keys(expectedCounts).map((name) => [name, userExport[name].length]);
    assert.deepEqual(Object.fromEntries(counts), expectedCounts);
  });

  it('holds the whole ledger of the user', async () => {
    const rowCount = await server.context.models.Transaction.count({ where: { userId: user.id } });
    assert.equal(userExport.transactions.length, rowCount);
  });

  it('holds no credential', () => {
    assert.doesNotMatch(JSON.stringify(userExport), /hash|refreshToken/i);
  });

  it("holds no counterparty's e-mail address", () => {
    assert.deepEqual(listValuesIn(userExport, [collector.email]), []);
  });

  it("does not give a collector an ended order's door", async () => {
    const { lat, lng, note, intercom, phone } = PERSONAL_DATA;
    const collectorExport = assertSuccess(await collector.get('/me/export'));
    assert.deepEqual(
      listValuesIn(collectorExport, ['ap. 23', lat, lng, note, intercom, phone, user.id]),
      [],
    );
  });

  it("does not give a collector the reason for an ended order's dispute", async () => {
    const { orders } = assertSuccess(await collector.get('/me/export'));
    assert.equal(orders[0].events.find(({ kind }) => kind === 'disputed').reason, null);
  });

  it("does not reveal a counterparty's only rating", () => {
    assert.deepEqual(
      [userExport.user.ratingSum, userExport.reputation.ratingAverage],
      [undefined, null],
    );
  });

  it('is limited to ten an hour', async () => {
    const newUser = await server.createUser();
    for (let exportCount = 0; exportCount < 10; exportCount += 1) {
      assertSuccess(await newUser.get('/me/export'));
    }
    assertError(await newUser.get('/me/export'), 429, 'rate_limited');
  });
});
