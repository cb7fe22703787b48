import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { ROMANIA_BOUNDS, calculateDistanceKm, roundCoordinate } from '@naveta/rules';
import fc from 'fast-check';

import { assertSuccess } from '../support/assertions.js';
import { countQueries } from '../support/queryCount.js';
import { startTestServer } from '../support/testServer.js';

const BUCHAREST_BOUNDS = { south: 44.33, west: 25.95, north: 44.55, east: 26.25 };
const BUCHAREST_CENTER = { lat: 44.43, lng: 26.1 };
const CROWDED_CELL = { lat: 46.77, lng: 23.59 };

function samplePoints({ south, west, north, east }, pointCount, seed) {
  const fractions = fc.noBias(fc.nat(1e6)).map((value) => value / 1e6);
  const points = fc.record({
    lat: fractions.map((fraction) => south + fraction * (north - south)),
    lng: fractions.map((fraction) => west + fraction * (east - west)),
  });
  return fc.sample(points, { numRuns: pointCount, seed });
}

const server = await startTestServer();
const recycler = await server.createRecycler();
const collector = await server.createCollector();
const storedOrders = await server.context.models.Order.bulkCreate(
  [
    ...samplePoints(ROMANIA_BOUNDS, 8000, 1),
    ...samplePoints(BUCHAREST_BOUNDS, 1500, 2),
    ...Array(450).fill(CROWDED_CELL),
  ].map((point) => ({
    ...point,
    publicLat: roundCoordinate(point.lat),
    publicLng: roundCoordinate(point.lng),
    recyclerId: recycler.id,
    declaredCount: 40,
    addressText: 'Address',
    areaText: 'Area',
    createdAt: new Date(),
  })),
);
const publicPoints = storedOrders.map((order) => ({
  id: order.id,
  lat: order.publicLat,
  lng: order.publicLng,
}));
await server.selectRows('ANALYZE orders');

function searchByBruteForce({ radiusKm = 15, ...origin }) {
  return publicPoints
    .map((point) => ({ id: point.id, distanceKm: calculateDistanceKm(origin, point) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort(
      (first, second) => first.distanceKm - second.distanceKm || (first.id < second.id ? -1 : 1),
    )
    .map(({ id }) => id);
}

async function fetchPage(query) {
  const { orders, nextCursor } = assertSuccess(await collector.get('/orders', { query }));
  return { ids: orders.map((order) => order.id), nextCursor };
}

async function fetchAllPages(query) {
  const { ids, nextCursor } = await fetchPage(query);
  return nextCursor ? [...ids, ...(await fetchAllPages({ ...query, cursor: nextCursor }))] : ids;
}

async function fetchClusters(query) {
  return assertSuccess(await collector.get('/orders/clusters', { query })).clusters;
}

describe('GET /orders', () => {
  for (const radiusKm of [15, 50]) {
    it(`equals brute force within ${radiusKm} km of random points in Romania`, async () => {
      for (const origin of [
        ...samplePoints(ROMANIA_BOUNDS, 100, 3),
        ...samplePoints(BUCHAREST_BOUNDS, 25, 4),
      ]) {
        const query = { ...origin, radiusKm };
        assert.deepEqual((await fetchPage(query)).ids, searchByBruteForce(query).slice(0, 200));
      }
    });
  }

  it('reaches every order within 15 km by paging', async () => {
    const expectedIds = searchByBruteForce(BUCHAREST_CENTER);
    assert.ok(expectedIds.length > 1000);
    assert.deepEqual(await fetchAllPages(BUCHAREST_CENTER), expectedIds);
  });

  it('pages through a rounding cell that holds more than two pages', async () => {
    assert.deepEqual(await fetchAllPages(CROWDED_CELL), searchByBruteForce(CROWDED_CELL));
  });

  it('is empty abroad', async () => {
    assert.deepEqual(await fetchPage({ lat: -85, lng: 180 }), { ids: [], nextCursor: null });
  });

  it('costs two queries', async () => {
    assert.equal(await countQueries(server, () => fetchPage(BUCHAREST_CENTER)), 2);
  });
});

describe('GET /orders/clusters', () => {
  it('counts exactly the orders beyond the first page', async () => {
    const query = { lat: 44.4312, lng: 26.1034, radiusKm: 8 };
    const { nextCursor } = await fetchPage(query);
    const clusters = await fetchClusters({ ...query, cursor: nextCursor });
    const totalCount = clusters.reduce((sum, cluster) => sum + cluster.count, 0);
    assert.equal(totalCount, searchByBruteForce(query).length - 200);
  });

  it('caps the count of a crowded cell', async () => {
    assert.deepEqual(await fetchClusters({ ...CROWDED_CELL, radiusKm: 0.05 }), [
      { ...CROWDED_CELL, count: 50, capped: true },
    ]);
  });
});
