import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertSuccess } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  postOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { countQueries } from '../support/queryCount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function fetchEtag(user) {
  return (await user.get('/orders/mine')).headers.get('etag');
}

function sendConditionalPoll(user, etag) {
  return user.get('/orders/mine', { headers: { 'If-None-Match': etag } });
}

function listIds({ orders }) {
  return orders.map((order) => order.id);
}

/** Returns their ids, latest first. */
async function createCancelledOrders(recycler, orderCount) {
  const ids = [];
  for (let index = 0; index < orderCount; index += 1) {
    const order = await postOrder(recycler);
    assertSuccess(await sendOrderAction(recycler, order, 'cancel'));
    ids.unshift(order.id);
  }
  return ids;
}

describe('GET /orders/mine', () => {
  it('lists orders of both roles', async () => {
    const user = await server.createRecycler({ balanceBani: 20_00 });
    await postOrder(user);
    await user.patch('/me', { activeRole: 'collector' });
    await createClaimedOrder(server, { collector: user });
    const { orders } = assertSuccess(await user.get('/orders/mine'));
    assert.deepEqual(
      orders.map((order) => order.role),
      ['collector', 'recycler'],
    );
  });

  it('lists live orders, then the five that ended last', async () => {
    const { recycler, order } = await createOpenOrder(server);
    const endedIds = await createCancelledOrders(recycler, 6);
    assert.deepEqual(listIds((await recycler.get('/orders/mine')).body), [
      order.id,
      ...endedIds.slice(0, 5),
    ]);
  });

  it('answers 304 while nothing changed', async () => {
    const { recycler } = await createOpenOrder(server);
    assert.equal((await sendConditionalPoll(recycler, await fetchEtag(recycler))).status, 304);
  });

  it('answers 304 to a tag that a compressing proxy made weak', async () => {
    const recycler = await server.createRecycler();
    assert.equal(
      (await sendConditionalPoll(recycler, `W/${await fetchEtag(recycler)}`)).status,
      304,
    );
  });

  it("answers in full after the other party's action", async () => {
    const { recycler, collector, order } = await createOpenOrder(server);
    const etag = await fetchEtag(recycler);
    await sendClaim(collector, order);
    assert.equal((await sendConditionalPoll(recycler, etag)).body.orders[0].status, 'claimed');
  });

  it("answers in full after the user's own action", async () => {
    const { collector, order } = await createClaimedOrder(server);
    const etag = await fetchEtag(collector);
    await sendOrderAction(collector, order, 'pickup', { actualCount: 40 });
    assert.equal((await sendConditionalPoll(collector, etag)).status, 200);
  });

  it("does not honour another user's tag", async () => {
    const etag = await fetchEtag(await server.createRecycler());
    assert.equal((await sendConditionalPoll(await server.createRecycler(), etag)).status, 200);
  });

  it('costs two queries in full', async () => {
    const { recycler } = await createCompletedOrder(server);
    await createClaimedOrder(server, { recycler });
    assert.equal(await countQueries(server, () => recycler.get('/orders/mine')), 2);
  });

  it('costs one query when unchanged', async () => {
    const { recycler } = await createClaimedOrder(server);
    const etag = await fetchEtag(recycler);
    assert.equal(await countQueries(server, () => sendConditionalPoll(recycler, etag)), 1);
  });
});

describe('GET /orders/history', () => {
  it('pages through every ended order once, latest first', async () => {
    const { recycler } = await createOpenOrder(server);
    const expectedIds = await createCancelledOrders(recycler, 23);
    const firstPage = assertSuccess(await recycler.get('/orders/history'));
    const query = { cursor: firstPage.nextCursor };
    const secondPage = assertSuccess(await recycler.get('/orders/history', { query }));
    assert.deepEqual([...listIds(firstPage), ...listIds(secondPage)], expectedIds);
    assert.equal(secondPage.nextCursor, null);
  });

  it('filters by status', async () => {
    const { recycler, order } = await createCompletedOrder(server);
    await createCancelledOrders(recycler, 1);
    assert.deepEqual(listIds((await recycler.get('/orders/history?status=completed')).body), [
      order.id,
    ]);
  });

  it('filters by role', async () => {
    const { collector, order } = await createCompletedOrder(server);
    assert.deepEqual(listIds((await collector.get('/orders/history?role=collector')).body), [
      order.id,
    ]);
    assert.deepEqual(listIds((await collector.get('/orders/history?role=recycler')).body), []);
  });
});
