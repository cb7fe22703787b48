import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { SAMPLE_RETURN_MACHINE, importSampleExtract } from '@naveta/dev/places/sampleExtract.js';
import { getLocalTime } from '@naveta/rules';

import { assertError, assertSuccess } from '../support/assertions.js';
import { createClaimedOrder, postOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { blockThroughOrder, releaseOrder } from './support.js';

const server = await startTestServer();
let townCount = 0;

/** A collector in an empty town, out of reach of every other test's orders. */
async function createTown({ balanceBani = 100_00 } = {}) {
  const origin = { lat: 46, lng: 21 + 0.5 * townCount++ };
  const collector = await server.createCollector({ balanceBani });
  return {
    origin,
    collector,
    /** Posts an order `cellCount` steps of 111 m north of the origin. */
    async addOrder(cellCount, fields) {
      const position = { ...origin, lat: origin.lat + cellCount / 1000 };
      return postOrder(await server.createRecycler(), { ...position, ...fields });
    },
    async fetchSuggestion(query) {
      return assertSuccess(
        await collector.get('/runs/suggestion', { query: { ...origin, ...query } }),
      );
    },
  };
}

const listIds = (orders) => orders.map((order) => order.id);

describe('GET /runs/suggestion', () => {
  it('gives the best three orders in visiting order', async () => {
    const town = await createTown();
    await town.addOrder(-1, { declaredCount: 10 });
    const expectedOrders = [await town.addOrder(3), await town.addOrder(6), await town.addOrder(9)];
    assert.deepEqual(listIds((await town.fetchSuggestion()).orders), listIds(expectedOrders));
  });

  it('gives the same public form as the map', async () => {
    const town = await createTown();
    await town.addOrder(3.4);
    const { orders } = assertSuccess(await town.collector.get('/orders', { query: town.origin }));
    assert.deepEqual((await town.fetchSuggestion()).orders, orders);
  });

  it('does not tell which of two homes in one rounding cell is nearer', async () => {
    const town = await createTown({ balanceBani: 10_00 });
    await town.addOrder(4.6);
    await town.addOrder(5.4);
    const fromSouth = await town.fetchSuggestion();
    const fromNorth = await town.fetchSuggestion({ lat: 46.01 });
    assert.deepEqual(listIds(fromNorth.orders), listIds(fromSouth.orders));
  });

  it('leaves out the funds that claims hold', async () => {
    const town = await createTown({ balanceBani: 15_00 });
    await createClaimedOrder(server, { collector: town.collector, ...town.origin });
    await town.addOrder(1, { declaredCount: 40 });
    const affordableOrder = await town.addOrder(2, { declaredCount: 20 });
    assert.deepEqual(listIds((await town.fetchSuggestion()).orders), [affordableOrder.id]);
  });

  it('leaves out an order whose hours are on another day', async () => {
    const town = await createTown();
    const otherDay = ((getLocalTime(server.clock.now()).day + 2) % 7) + 1;
    await town.addOrder(1, { pickupHours: { days: [otherDay], fromHour: 0, toHour: 24 } });
    assert.equal((await town.fetchSuggestion()).emptyReason, 'no_orders');
  });

  it('leaves out an order that the collector just released', async () => {
    const { collector, origin, fetchSuggestion } = await createTown();
    const { order } = await createClaimedOrder(server, { collector, ...origin });
    await releaseOrder(collector, order);
    assert.equal((await fetchSuggestion()).emptyReason, 'no_orders');
  });

  it("leaves out a blocked recycler's orders", async () => {
    const { collector, origin, fetchSuggestion } = await createTown();
    const { recycler, order } = await createClaimedOrder(server, { collector, ...origin });
    await blockThroughOrder(recycler, order);
    await postOrder(recycler, origin);
    assert.equal((await fetchSuggestion()).emptyReason, 'no_orders');
  });

  it('leaves out skipped orders', async () => {
    const town = await createTown();
    const [first, second, third] = [
      await town.addOrder(1),
      await town.addOrder(2),
      await town.addOrder(3),
    ];
    const { orders } = await town.fetchSuggestion({ skip: `${first.id},${third.id}` });
    assert.deepEqual(listIds(orders), [second.id]);
  });

  it('says when the funds cover no order', async () => {
    const town = await createTown({ balanceBani: 5_00 });
    await town.addOrder(1);
    assert.deepEqual(await town.fetchSuggestion(), {
      orders: [],
      emptyReason: 'insufficient_funds',
    });
  });

  it('says when all three slots are taken', async () => {
    const { collector, origin, fetchSuggestion } = await createTown();
    for (let index = 0; index < 3; index += 1) {
      await createClaimedOrder(server, { collector, ...origin });
    }
    assert.equal((await fetchSuggestion()).emptyReason, 'no_free_slots');
  });

  it('refuses a skip list that is not ids', async () => {
    const { collector, origin } = await createTown();
    const response = await collector.get('/runs/suggestion', { query: { ...origin, skip: '1,2' } });
    assertError(response, 400, 'invalid_field');
  });
});

describe('GET /runs/return-point', () => {
  async function fetchReturnPoint(query) {
    const collector = await server.createCollector();
    return assertSuccess(await collector.get('/runs/return-point', { query })).returnPoint;
  }

  it('gives the nearest imported machine', async () => {
    await importSampleExtract(server.context);
    const { kind, lat } = await fetchReturnPoint({ lat: 44.427, lng: 26.103 });
    assert.deepEqual([kind, lat.toFixed(4)], ['machine', SAMPLE_RETURN_MACHINE.lat.toFixed(4)]);
  });

  it('gives null where no place is imported', async () => {
    assert.equal(await fetchReturnPoint({ lat: 47.16, lng: 27.6 }), null);
  });
});
