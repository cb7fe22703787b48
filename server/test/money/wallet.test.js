import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { addFunds } from '@naveta/dev/backend/funds.js';

import { assertError } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
} from '../support/orders.js';
import { fetchBalance, fetchWallet, startAuditedServer } from './support.js';

const server = await startAuditedServer();

describe('GET /wallet', () => {
  it('is empty for a new user, whatever other users hold', async () => {
    await createCompletedOrder(server);
    assert.deepEqual(await fetchWallet(await server.createUser()), {
      balanceBani: 0,
      reservedBani: 0,
      holds: [],
      pendingDeposits: [],
      transactions: [],
      withdrawals: [],
      nextCursor: null,
    });
  });

  it('itemises the reserved funds by live order', async () => {
    const { collector } = await createCompletedOrder(server);
    const claimed = await createClaimedOrder(server, { collector });
    const disputed = await createDisputedOrder(server, { collector, declaredCount: 20 });
    const { holds } = await fetchWallet(collector);
    assert.deepEqual(
      holds.map((hold) => [hold.orderId, hold.status, hold.amountBani]),
      [
        [claimed.order.id, 'claimed', 10_00],
        [disputed.order.id, 'disputed', 5_00],
      ],
    );
  });

  it('gives the rows of a settlement one event and their order', async () => {
    const { collector, order } = await createCompletedOrder(server, { actualCount: 30 });
    const { transactions } = await fetchWallet(collector);
    const settlementRows = transactions.filter((row) => row.eventId === transactions[0].eventId);
    assert.deepEqual(
      settlementRows.map((row) => [row.type, row.amountBani, row.orderId]),
      [
        ['platform_fee', -1_50, order.id],
        ['payout_recycler', -6_00, order.id],
        ['refund', 2_50, order.id],
        ['release', 7_50, order.id],
      ],
    );
  });

  it('pages by 50 without gaps or repeats while new rows arrive', async () => {
    const user = await server.createUser();
    for (let index = 0; index < 30; index += 1) await addFunds(server.context, user.id, 10_00);
    const firstPage = await fetchWallet(user);
    await addFunds(server.context, user.id, 10_00);
    const lastPage = await fetchWallet(user, { cursor: firstPage.nextCursor });

    const rows = [...firstPage.transactions, ...lastPage.transactions];
    assert.deepEqual([firstPage.transactions.length, lastPage.nextCursor], [50, null]);
    assert.deepEqual([rows.length, new Set(rows.map((row) => row.id)).size], [60, 60]);
  });

  it('refuses a malformed cursor', async () => {
    const user = await server.createUser();
    assertError(await user.get('/wallet?cursor=x'), 400, 'invalid_field');
  });
});

describe('addFunds', () => {
  for (const balanceBani of [1, 24, 25, 5_00, 5000_00]) {
    it(`credits exactly ${balanceBani} bani`, async () => {
      assert.equal(await fetchBalance(await server.createUser({ balanceBani })), balanceBani);
    });
  }
});
