import assert from 'node:assert/strict';
import { it } from 'node:test';

import { CONFIRMATION_TIMEOUT_MS } from '@naveta/rules';

import { deadlineJob } from '../../src/features/orders/jobs.js';
import { assertSuccess, assertWallet, countOutcomes } from '../support/assertions.js';
import {
  ORDER_FIELDS,
  createPickedUpOrder,
  postOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function runConcurrently(count, createPromise) {
  return Promise.all(Array.from({ length: count }, () => createPromise()));
}

async function claimTenOrdersAtOnce(collector) {
  const orders = await runConcurrently(10, async () => postOrder(await server.createRecycler()));
  return countOutcomes(await Promise.all(orders.map((order) => sendClaim(collector, order))));
}

it('100 claims on one order give one winner', async () => {
  const order = await postOrder(await server.createRecycler());
  const collectors = await runConcurrently(100, server.createCollector);
  const responses = await Promise.all(collectors.map((collector) => sendClaim(collector, order)));
  assert.deepEqual(countOutcomes(responses), { ok: 1, order_taken: 99 });
});

it("ten claims at once respect the collector's funds", async () => {
  const collector = await server.createCollector({ balanceBani: 25_00 });
  assert.deepEqual(await claimTenOrdersAtOnce(collector), { ok: 2, insufficient_funds: 8 });
  await assertWallet(collector, { balanceBani: 25_00, reservedBani: 20_00 });
});

it('ten claims at once respect the limit of three', async () => {
  const collector = await server.createCollector();
  assert.deepEqual(await claimTenOrdersAtOnce(collector), { ok: 3, claim_limit: 7 });
});

it('ten posts at once respect the limit of three', async () => {
  const recycler = await server.createRecycler();
  const responses = await runConcurrently(10, () => recycler.post('/orders', ORDER_FIELDS));
  assert.deepEqual(countOutcomes(responses), { ok: 3, open_order_limit: 7 });
});

/** Returns two `{ user, order }`, each order picked up by the other user. */
async function createMutualPickups() {
  const sides = await runConcurrently(2, async () => {
    const user = await server.createRecycler({ balanceBani: 20_00 });
    const order = await postOrder(user);
    assertSuccess(await user.patch('/me', { activeRole: 'collector' }));
    return { user, order };
  });
  for (const [{ user }, { order }] of [sides, sides.toReversed()]) {
    assertSuccess(await sendClaim(user, order));
    assertSuccess(await sendOrderAction(user, order, 'pickup', { actualCount: 40 }));
  }
  return sides;
}

it("two people confirming each other's orders do not deadlock", async () => {
  for (let round = 0; round < 10; round += 1) {
    const sides = await createMutualPickups();
    const responses = await Promise.all(
      sides.map(({ user, order }) => sendOrderAction(user, order, 'confirm', { count: 40 })),
    );
    assert.deepEqual(countOutcomes(responses), { ok: 2 });
  }
});

it('a confirmation that races two workers past the deadline settles once', async () => {
  const pickups = await runConcurrently(8, () => createPickedUpOrder(server));
  server.clock.advance(CONFIRMATION_TIMEOUT_MS);

  await Promise.all([
    ...pickups.map(({ recycler, order }) =>
      sendOrderAction(recycler, order, 'confirm', { count: 40 }),
    ),
    runConcurrently(2, () => deadlineJob.run(server.context)),
  ]);

  for (const { recycler, collector } of pickups) {
    await assertWallet(recycler, { balanceBani: 8_00, reservedBani: 0 });
    await assertWallet(collector, { balanceBani: 90_00, reservedBani: 0 });
  }
});
