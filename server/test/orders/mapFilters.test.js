import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess } from '../support/assertions.js';
import { createClaimedOrder, createOpenOrder, sendOrderAction } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const collector = await server.createCollector();

// Each test uses a town of its own, so that it sees only its own orders.

async function fetchOrders(query, user = collector) {
  return assertSuccess(await user.get('/orders', { query })).orders;
}

async function fetchValues(query, fieldName) {
  return (await fetchOrders(query)).map((order) => order[fieldName]).sort();
}

describe('two orders at opposite corners of one rounding cell', async () => {
  await createOpenOrder(server, { lat: 45.74951, lng: 21.22951 });
  await createOpenOrder(server, { lat: 45.75049, lng: 21.23049 });
  const south = { lat: 45.74, lng: 21.23 };
  const north = { lat: 45.76, lng: 21.23 };

  it('have the same distance', async () => {
    assert.deepEqual(await fetchValues(south, 'distanceKm'), [1.112, 1.112]);
  });

  it('come in the same order from either side', async () => {
    assert.equal((await fetchOrders(south))[0].id, (await fetchOrders(north))[0].id);
  });

  it('enter the radius together', async () => {
    assert.equal((await fetchOrders({ ...south, radiusKm: 1.111 })).length, 0);
    assert.equal((await fetchOrders({ ...south, radiusKm: 1.113 })).length, 2);
  });
});

it("leaves out the caller's own orders", async () => {
  const iasi = { lat: 47.16, lng: 27.59 };
  const { recycler } = await createOpenOrder(server, iasi);
  assert.deepEqual(await fetchOrders(iasi, recycler), []);
});

it('leaves out claimed and cancelled orders', async () => {
  const sibiu = { lat: 45.8, lng: 24.15 };
  await createClaimedOrder(server, sibiu);
  const { recycler, order } = await createOpenOrder(server, sibiu);
  await sendOrderAction(recycler, order, 'cancel');
  assert.deepEqual(await fetchOrders(sibiu), []);
});

it('minCount keeps orders of that size or more', async () => {
  const oradea = { lat: 47.05, lng: 21.92 };
  for (const declaredCount of [149, 150, 250])
    await createOpenOrder(server, { ...oradea, declaredCount });
  assert.deepEqual(await fetchValues({ ...oradea, minCount: 150 }, 'declaredCount'), [150, 250]);
});

it('availableNow keeps orders within their hours and orders with none', async () => {
  const galati = { lat: 45.44, lng: 28.03 };
  server.clock.setTime('2026-01-05T10:30+02:00');
  await createOpenOrder(server, {
    ...galati,
    pickupHours: { days: [1], fromHour: 10, toHour: 11 },
  });
  await createOpenOrder(server, {
    ...galati,
    pickupHours: { days: [1], fromHour: 11, toHour: 12 },
  });
  await createOpenOrder(server, galati);
  assert.deepEqual(await fetchValues({ ...galati, availableNow: true }, 'availability'), [
    'now',
    null,
  ]);
});

for (const query of [
  'lat=44',
  'lat=&lng=26',
  'lat=44&lng=26&radiusKm=51',
  'lat=44&lng=26&cursor=x',
]) {
  it(`refuses ${query}`, async () => {
    assertError(await collector.get(`/orders?${query}`), 400, 'invalid_field');
  });
}
