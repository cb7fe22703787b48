import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertError,
  assertSuccess,
  assertWallet,
  countOutcomes,
} from '@naveta/server/test/support/assertions.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createOpenOrder,
  createPickedUpOrder,
  fetchOrder,
  postOrder,
  sendClaim,
  sendOrderAction,
} from '@naveta/server/test/support/orders.js';

import { describeBothBackends } from '../support/backends.js';

async function findNearbyOrder(user, order, { lat, lng } = ORDER_FIELDS) {
  const { orders } = assertSuccess(await user.get('/orders', { query: { lat, lng } }));
  return orders.find(({ id }) => id === order.id);
}

await describeBothBackends((server) => {
  test('posting answers 201 with an open order', async () => {
    const recycler = await server.createRecycler();
    const { status, body } = await recycler.post('/orders', ORDER_FIELDS);
    assert.deepEqual([status, body.status, body.note], [201, 'open', ORDER_FIELDS.note]);
  });

  test('a count under 10 is refused on its field', async () => {
    const recycler = await server.createRecycler();
    const { body } = await recycler.post('/orders', { ...ORDER_FIELDS, declaredCount: 9 });
    assert.deepEqual([body.error.code, body.error.field], ['count_out_of_range', 'declaredCount']);
  });

  test('a fourth open order is refused', async () => {
    const recycler = await server.createRecycler();
    await Promise.all([postOrder(recycler), postOrder(recycler), postOrder(recycler)]);
    assertError(await recycler.post('/orders', ORDER_FIELDS), 422, 'open_order_limit');
  });

  test('the map gives rounded coordinates and no address', async () => {
    const { collector, order } = await createOpenOrder(server);
    const { lat, lng, addressText, note } = await findNearbyOrder(collector, order);
    assert.deepEqual([lat, lng, addressText, note], [44.427, 26.103, undefined, undefined]);
  });

  test('the map leaves out orders beyond 15 km', async () => {
    const { collector, order } = await createOpenOrder(server);
    assert.equal(await findNearbyOrder(collector, order, { lat: 44.57, lng: 26.1 }), undefined);
  });

  test('a cancelled order leaves the map', async () => {
    const { recycler, collector, order } = await createOpenOrder(server);
    assertSuccess(await sendOrderAction(recycler, order, 'cancel'));
    assert.equal(await findNearbyOrder(collector, order), undefined);
  });

  test('a claim reserves the cost', async () => {
    const { collector } = await createClaimedOrder(server);
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 10_00 });
  });

  test('a claim reveals the address', async () => {
    const { order } = await createClaimedOrder(server);
    assert.deepEqual([order.addressText, order.lat], [ORDER_FIELDS.addressText, ORDER_FIELDS.lat]);
  });

  test('a claim needs the funds', async () => {
    const collector = await server.createCollector({ balanceBani: 5_00 });
    const { order } = await createOpenOrder(server, { collector });
    assertError(await sendClaim(collector, order), 422, 'insufficient_funds');
  });

  test('of two claims at once, one wins', async () => {
    const { collector, order } = await createOpenOrder(server);
    const rival = await server.createCollector();
    const responses = await Promise.all([sendClaim(collector, order), sendClaim(rival, order)]);
    assert.deepEqual(countOutcomes(responses), { ok: 1, order_taken: 1 });
  });

  test('a claim with a stale version is a 409', async () => {
    const { collector, order } = await createClaimedOrder(server);
    assertSuccess(await sendOrderAction(collector, order, 'release', {}));
    assertError(await sendClaim(collector, order), 409, 'order_taken');
  });

  test('a stranger cannot read a claimed order', async () => {
    const { order } = await createClaimedOrder(server);
    const stranger = await server.createCollector();
    assertError(await stranger.get(`/orders/${order.id}`), 404, 'order_not_found');
  });

  test('a claimed order cannot be cancelled', async () => {
    const { recycler, order } = await createClaimedOrder(server);
    assertError(await sendOrderAction(recycler, order, 'cancel'), 409, 'order_changed');
  });

  test('a release frees the reserved funds', async () => {
    const { collector, order } = await createClaimedOrder(server);
    assertSuccess(await sendOrderAction(collector, order, 'release', {}));
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 0 });
  });

  test('the collector cannot confirm', async () => {
    const { collector, order } = await createPickedUpOrder(server);
    assertError(
      await sendOrderAction(collector, order, 'confirm', { count: 40 }),
      403,
      'forbidden',
    );
  });

  test('a confirmed short count settles for the bottles picked up', async () => {
    const { recycler, collector } = await createCompletedOrder(server, { actualCount: 30 });
    await assertWallet(recycler, { balanceBani: 6_00, reservedBani: 0 });
    await assertWallet(collector, { balanceBani: 92_50, reservedBani: 0 });
  });

  test('confirming a lower count disputes the order', async () => {
    const { recycler, order } = await createPickedUpOrder(server);
    const response = await sendOrderAction(recycler, order, 'confirm', { count: 39 });
    assert.equal(assertSuccess(response).status, 'disputed');
  });

  test('a dispute keeps the funds reserved', async () => {
    const { collector } = await createDisputedOrder(server);
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 10_00 });
  });

  test('the collector loses the address after completion', async () => {
    const { collector, order } = await createCompletedOrder(server);
    assert.equal((await fetchOrder(collector, order)).addressText, undefined);
  });

  test('the history holds an ended order with its timeline', async () => {
    const { recycler } = await createCompletedOrder(server);
    const { orders } = assertSuccess(await recycler.get('/orders/history?role=recycler'));
    const timelines = orders.map((order) => order.events.map((event) => event.kind));
    assert.deepEqual(timelines, [['posted', 'claimed', 'picked_up', 'confirmed']]);
  });

  test('a repeated claim with the same key answers with the claim', async () => {
    const { collector, order } = await createOpenOrder(server);
    await sendClaim(collector, order, { idempotencyKey: 'claim' });
    const replay = await sendClaim(collector, order, { idempotencyKey: 'claim' });
    assert.equal(assertSuccess(replay).status, 'claimed');
  });

  test('a claim replayed after a release has no address', async () => {
    const { collector, order } = await createOpenOrder(server);
    await sendClaim(collector, order, { idempotencyKey: 'claim' });
    await sendOrderAction(collector, order, 'release', {});
    const replay = await sendClaim(collector, order, { idempotencyKey: 'claim' });
    assert.equal(assertSuccess(replay).addressText, undefined);
  });

  test('a refusal is repeated for its key, even when its cause is gone', async () => {
    const recycler = await server.createRecycler({ activeRole: 'collector' });
    const options = { idempotencyKey: 'post' };
    await recycler.post('/orders', ORDER_FIELDS, options);
    assertSuccess(await recycler.patch('/me', { activeRole: 'recycler' }));
    assertError(
      await recycler.post('/orders', ORDER_FIELDS, options),
      422,
      'recycler_role_required',
    );
  });

  test('the same key with another body is refused', async () => {
    const recycler = await server.createRecycler();
    const options = { idempotencyKey: 'post' };
    await recycler.post('/orders', ORDER_FIELDS, options);
    const response = await recycler.post(
      '/orders',
      { ...ORDER_FIELDS, declaredCount: 41 },
      options,
    );
    assertError(response, 422, 'idempotency_key_reused');
  });
});
