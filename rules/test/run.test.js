import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { calculateDistanceKm, measureRoute, planRoute, suggestOrders } from '../src/index.js';

const ORIGIN = { lat: 44.43, lng: 26.1 };
const KM_PER_DEGREE = 111.195;
const TOLERANCE = 1e-9;

function createOrder(id, northKm, declaredCount) {
  return { id, declaredCount, lat: ORIGIN.lat + northKm / KM_PER_DEGREE, lng: ORIGIN.lng };
}

function suggestIds(search) {
  const defaults = { origin: ORIGIN, claims: [], availableBani: 1000_00 };
  return suggestOrders({ ...defaults, ...search }).map((order) => order.id);
}

function listSequences(orders, maxLength) {
  if (maxLength === 0) return [[]];
  const longerSequences = orders.flatMap((first) => {
    const others = orders.filter((order) => order !== first);
    return listSequences(others, maxLength - 1).map((rest) => [first, ...rest]);
  });
  return [[], ...longerSequences];
}

const countBottles = (orders) => orders.reduce((sum, order) => sum + order.declaredCount, 0);

function measurePathKm(orders) {
  const points = [ORIGIN, ...orders];
  return orders.reduce((sum, order, index) => sum + calculateDistanceKm(points[index], order), 0);
}

/** The best bani per kilometre of any affordable path through all claims and a candidate, or 0. */
function findBestScore({ claims, candidates, availableBani }) {
  const scores = listSequences([...claims, ...candidates], 3)
    .filter((path) => path.length > claims.length && claims.every((claim) => path.includes(claim)))
    .filter((path) => (countBottles(path) - countBottles(claims)) * 25 <= availableBani)
    .map((path) => (countBottles(path) * 25) / Math.max(measurePathKm(path), 1));
  return Math.max(0, ...scores);
}

/** Orders on the public grid, from one city block to a whole city around the origin. */
const cityArbitrary = fc.constantFrom(1, 8, 30, 120).chain((cellCount) => {
  const offset = fc.noBias(fc.integer({ min: -cellCount, max: cellCount }));
  const order = fc.record({
    lat: offset.map((cells) => ORIGIN.lat + cells / 1000),
    lng: offset.map((cells) => ORIGIN.lng + cells / 1000),
    declaredCount: fc.integer({ min: 10, max: 500 }),
  });
  return fc.record({
    claims: fc.array(order, { maxLength: 3 }),
    candidates: fc.array(order, { maxLength: 12, size: 'max' }),
    availableBani: fc.integer({ min: 0, max: 400_00 }),
  });
});

describe('planRoute', () => {
  it('is as short as the shortest sequence, in seeded random cities', () => {
    const property = fc.property(cityArbitrary, ({ claims }) => {
      const fullPaths = listSequences(claims, 3).filter((path) => path.length === claims.length);
      assert.equal(planRoute(ORIGIN, claims).distanceKm, Math.min(...fullPaths.map(measurePathKm)));
    });
    fc.assert(property, { seed: 7, numRuns: 200 });
  });

  it('does not start with the nearest stop when that is longer', () => {
    const orders = [
      createOrder('near', 1, 40),
      createOrder('far', 5, 40),
      createOrder('south', -1.5, 40),
    ];
    const stopIds = planRoute(ORIGIN, orders).stops.map((stop) => stop.order.id);
    assert.deepEqual(stopIds, ['south', 'near', 'far']);
  });

  it('has no first leg when the origin is unknown', () => {
    const { stops } = planRoute(null, [createOrder('a', 1, 40), createOrder('b', 3, 40)]);
    assert.deepEqual([stops[0].legKm, stops[1].legKm.toFixed(2)], [null, '2.00']);
  });

  it('totals the bottles and the expected profit', () => {
    const route = measureRoute(ORIGIN, [createOrder('a', 1, 40), createOrder('b', 2, 60)]);
    assert.deepEqual([route.bottleCount, route.profitBani], [100, 25_00]);
  });
});

describe('suggestOrders', () => {
  it('equals brute force over its candidates, in seeded random cities', () => {
    const property = fc.property(cityArbitrary, (city) => {
      const orders = suggestOrders({ origin: ORIGIN, ...city });
      const { profitBani, distanceKm } = planRoute(ORIGIN, [...city.claims, ...orders]);
      const score = orders.length === 0 ? 0 : profitBani / Math.max(distanceKm, 1);
      assert.ok(Math.abs(score - findBestScore(city)) < TOLERANCE);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });

  it('stays within the funds and the free slots, in seeded random cities', () => {
    const property = fc.property(cityArbitrary, (city) => {
      const orders = suggestOrders({ origin: ORIGIN, ...city });
      assert.ok(countBottles(orders) * 25 <= city.availableBani);
      assert.ok(orders.length + city.claims.length <= 3);
    });
    fc.assert(property, { seed: 8, numRuns: 500 });
  });

  it('prefers a real load nearby to ten bottles at zero distance', () => {
    const claims = [createOrder('first', 0, 10), createOrder('second', 0, 10)];
    const candidates = [createOrder('next door', 0, 10), createOrder('load', 0.8, 200)];
    assert.deepEqual(suggestIds({ claims, candidates }), ['load']);
  });

  it('takes the three largest when every order is at the origin', () => {
    const candidates = [20, 90, 10, 70, 80].map((count) => createOrder(count, 0, count));
    assert.deepEqual(suggestIds({ candidates }).sort(), [70, 80, 90]);
  });

  it('takes the nearer of two equal orders within the minimum distance', () => {
    const candidates = [createOrder('farther', 0.9, 40), createOrder('nearer', 0.2, 40)];
    assert.deepEqual(suggestIds({ candidates, availableBani: 10_00 }), ['nearer']);
  });

  it('prefers an order on the way to a claim over a nearer one behind the collector', () => {
    const claims = [createOrder('first', 4, 40), createOrder('second', 5, 40)];
    const candidates = [createOrder('behind', -1, 40), createOrder('on the way', 3, 40)];
    assert.deepEqual(suggestIds({ claims, candidates }), ['on the way']);
  });

  it('leaves a slot free rather than add a long detour', () => {
    const candidates = [createOrder('near', 0.5, 100), createOrder('far', 12, 20)];
    assert.deepEqual(suggestIds({ candidates }), ['near']);
  });
});
