import assert from 'node:assert/strict';
import { it } from 'node:test';

import { addFunds } from '@naveta/dev/backend/funds.js';

import { runIdempotently } from '../../src/http/idempotency.js';
import { assertError, assertSuccess, assertWallet } from '../support/assertions.js';
import { ORDER_FIELDS, createOpenOrder, sendClaim } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const KEY_OPTIONS = { idempotencyKey: 'key-1' };

async function postWithKey(recycler) {
  return assertSuccess(await recycler.post('/orders', ORDER_FIELDS, KEY_OPTIONS));
}

it('twenty copies of a request that arrive together act once', async () => {
  const recycler = await server.createRecycler();
  const orders = await Promise.all(Array.from({ length: 20 }, () => postWithKey(recycler)));
  assert.equal(new Set(orders.map((order) => order.id)).size, 1);
  assert.equal((await recycler.get('/orders/mine')).body.orders.length, 1);
});

it('a retried claim shows the claim and reserves once', async () => {
  const { collector, order } = await createOpenOrder(server);
  const firstAnswer = assertSuccess(await sendClaim(collector, order, KEY_OPTIONS));
  assert.deepEqual(assertSuccess(await sendClaim(collector, order, KEY_OPTIONS)), firstAnswer);
  await assertWallet(collector, { balanceBani: 100_00, reservedBani: 10_00 });
});

it('a late copy of a refused request is refused again', async () => {
  const collector = await server.createCollector({ balanceBani: 0 });
  const { order } = await createOpenOrder(server, { collector });
  await sendClaim(collector, order, KEY_OPTIONS);
  await addFunds(server.context, collector.id, 20_00);
  assertError(await sendClaim(collector, order, KEY_OPTIONS), 422, 'insufficient_funds');
});

it('the same key with another body is refused', async () => {
  const recycler = await server.createRecycler();
  await postWithKey(recycler);
  const response = await recycler.post(
    '/orders',
    { ...ORDER_FIELDS, declaredCount: 41 },
    KEY_OPTIONS,
  );
  assertError(response, 422, 'idempotency_key_reused');
});

it('the same key on another order is refused', async () => {
  const { collector, order } = await createOpenOrder(server);
  const { order: otherOrder } = await createOpenOrder(server, { collector });
  await sendClaim(collector, order, KEY_OPTIONS);
  assertError(await sendClaim(collector, otherOrder, KEY_OPTIONS), 422, 'idempotency_key_reused');
});

it('two users can use the same key', async () => {
  const firstOrder = await postWithKey(await server.createRecycler());
  const secondOrder = await postWithKey(await server.createRecycler());
  assert.notEqual(firstOrder.id, secondOrder.id);
});

it('a key of 256 characters is refused', async () => {
  const recycler = await server.createRecycler();
  assertError(
    await recycler.post('/orders', ORDER_FIELDS, { idempotencyKey: 'k'.repeat(256) }),
    400,
    'invalid_field',
  );
});

it('an unexpected failure leaves the key free for the retry', async () => {
  const scope = { userId: (await server.createRecycler()).id, key: 'key-1', request: [] };
  await assert.rejects(
    runIdempotently(server.context, scope, () => Promise.reject(new Error('Write failed'))),
  );
  assert.deepEqual(await runIdempotently(server.context, scope, () => 'id'), {
    result: 'id',
    isReplay: false,
  });
});
