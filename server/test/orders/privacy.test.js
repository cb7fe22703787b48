import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { CLAIM_TIMEOUT_MS } from '@naveta/rules';

import { assertError, assertSuccess } from '../support/assertions.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createOpenOrder,
  createPickedUpOrder,
  fetchOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const PRIVATE_FIELDS = {
  doorDetails: { intercom: 'K77X', phone: '0712 345 678' },
  pickupHours: { days: [1], fromHour: 8, toHour: 9 },
  bagsOutside: true,
};
const PRIVATE_TEXT =
  /Zorelelor 17|bl\. Q4|Ring twice|44\.4268|26\.1025|K77X|712345678|fromHour|bagsOutside/;
const READ_PATHS = [
  '/orders?lat=44.43&lng=26.1',
  '/orders/clusters?lat=44.43&lng=26.1',
  '/orders/mine',
  '/orders/history',
  '/notifications',
];

async function assertSeesNothingPrivate(user, { recycler, order }) {
  for (const path of [...READ_PATHS, `/orders/${order.id}`]) {
    const text = JSON.stringify((await user.get(path)).body);
    assert.doesNotMatch(text, PRIVATE_TEXT, path);
    assert.doesNotMatch(text, new RegExp(`${recycler.id}|${recycler.displayName}`), path);
  }
}

describe('the public form', () => {
  it('has exactly the allowed fields', async () => {
    const { collector, order } = await createOpenOrder(server, PRIVATE_FIELDS);
    assert.deepEqual(Object.keys(await fetchOrder(collector, order)).sort(), [
      'areaText',
      'availability',
      'createdAt',
      'declaredCount',
      'distanceKm',
      'id',
      'lat',
      'lng',
      'mostlyGlass',
      'reliableRecycler',
      'stairsWithoutLift',
      'status',
      'version',
    ]);
  });

  it('measures distance to the rounded position', async () => {
    const { collector, order } = await createOpenOrder(server);
    const { body } = await collector.get(`/orders/${order.id}?lat=44.427&lng=26.103`);
    assert.deepEqual([body.lat, body.lng, body.distanceKm], [44.427, 26.103, 0]);
  });
});

describe('a stranger', () => {
  it('sees nothing private of an open order', async () => {
    const scenario = await createOpenOrder(server, PRIVATE_FIELDS);
    await assertSeesNothingPrivate(scenario.collector, scenario);
  });

  it('gets 404 for a claimed order', async () => {
    const { order } = await createClaimedOrder(server);
    const stranger = await server.createCollector();
    assertError(await stranger.get(`/orders/${order.id}`), 404, 'order_not_found');
  });
});

describe('the collector', () => {
  for (const createOrder of [createClaimedOrder, createPickedUpOrder, createDisputedOrder]) {
    it(`sees the address, position and note after ${createOrder.name}`, async () => {
      const { collector, order } = await createOrder(server);
      const { declaredCount, addressText, lat, lng, note } = await fetchOrder(collector, order);
      assert.deepEqual({ declaredCount, addressText, lat, lng, note }, ORDER_FIELDS);
    });
  }

  it('sees nothing private after completion', async () => {
    const scenario = await createCompletedOrder(server, PRIVATE_FIELDS);
    await assertSeesNothingPrivate(scenario.collector, scenario);
  });

  it('sees nothing private after a release', async () => {
    const scenario = await createClaimedOrder(server, PRIVATE_FIELDS);
    const released = assertSuccess(
      await sendOrderAction(scenario.collector, scenario.order, 'release'),
    );
    assert.doesNotMatch(JSON.stringify(released), PRIVATE_TEXT);
    await assertSeesNothingPrivate(scenario.collector, scenario);
  });

  it('sees nothing private after an expiry', async () => {
    const scenario = await createClaimedOrder(server, PRIVATE_FIELDS);
    await server.runJobsAfter(CLAIM_TIMEOUT_MS);
    await assertSeesNothingPrivate(scenario.collector, scenario);
  });

  it('cannot read the address again by replaying an ended claim', async () => {
    const { collector, order } = await createOpenOrder(server, PRIVATE_FIELDS);
    assertSuccess(await sendClaim(collector, order, { idempotencyKey: 'claim' }));
    assertSuccess(await sendOrderAction(collector, order, 'release'));
    const replay = assertSuccess(await sendClaim(collector, order, { idempotencyKey: 'claim' }));
    assert.doesNotMatch(JSON.stringify(replay), PRIVATE_TEXT);
  });

  it("sees no event of an earlier collector's claim", async () => {
    const { collector, order } = await createClaimedOrder(server);
    const reopened = assertSuccess(
      await sendOrderAction(collector, order, 'release', { reason: 'nobody_home' }),
    );
    const { events } = assertSuccess(await sendClaim(await server.createCollector(), reopened));
    assert.deepEqual(
      events.map((event) => event.kind),
      ['posted', 'claimed'],
    );
  });
});

it('no mail holds anything private', async () => {
  const { recycler } = await createCompletedOrder(server, PRIVATE_FIELDS);
  await server.runJobs();
  assert.equal(server.mailbox.listMessages(recycler.email).length, 3);
  assert.doesNotMatch(JSON.stringify(server.mailbox.messages), PRIVATE_TEXT);
});
