import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertSuccess } from '@naveta/server/test/support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  sendClaim,
} from '@naveta/server/test/support/orders.js';

import { describeBothBackends } from '../support/backends.js';

async function fetchEtag(user) {
  return (await user.get('/orders/mine')).headers.get('ETag');
}

function sendPoll(user, etag) {
  return user.get('/orders/mine', { headers: { 'If-None-Match': etag } });
}

await describeBothBackends((server) => {
  test('an unchanged poll is a 304', async () => {
    const { recycler } = await createOpenOrder(server);
    assert.equal((await sendPoll(recycler, await fetchEtag(recycler))).status, 304);
  });

  test("a poll shows the other party's change", async () => {
    const { recycler, collector, order } = await createOpenOrder(server);
    const etag = await fetchEtag(recycler);
    await sendClaim(collector, order);
    const { orders } = assertSuccess(await sendPoll(recycler, etag));
    assert.equal(orders[0].status, 'claimed');
  });

  test('two new users have different ETags', async () => {
    assert.notEqual(
      await fetchEtag(await server.createRecycler()),
      await fetchEtag(await server.createRecycler()),
    );
  });

  test('a claim notifies the recycler', async () => {
    const { recycler, order } = await createClaimedOrder(server);
    const { notifications, unreadCount } = assertSuccess(await recycler.get('/notifications'));
    assert.deepEqual([unreadCount, notifications[0].orderId], [1, order.id]);
  });

  test('marking all notifications read clears the unread count', async () => {
    const { recycler } = await createCompletedOrder(server);
    assert.deepEqual(assertSuccess(await recycler.post('/notifications/read', {})), {
      unreadCount: 0,
    });
  });

  test("progress totals a recycler's completed orders", async () => {
    const { recycler } = await createCompletedOrder(server, { actualCount: 30 });
    const { bottles, earnedBani } = assertSuccess(await recycler.get('/progress')).recycler;
    assert.deepEqual({ bottles, earnedBani }, { bottles: 30, earnedBani: 6_00 });
  });

  test("progress totals a collector's completed orders", async () => {
    const { collector } = await createCompletedOrder(server, { actualCount: 30 });
    const { bottles, profitBani } = assertSuccess(await collector.get('/progress')).collector;
    assert.deepEqual({ bottles, profitBani }, { bottles: 30, profitBani: 7_50 });
  });
});
