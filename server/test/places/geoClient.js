import assert from 'node:assert/strict';

import { calculateDistanceKm } from '@naveta/rules';

import { assertSuccess } from '../support/assertions.js';

export const BUCHAREST = { lat: 44.4268, lng: 26.1025 };
export const CLUJ = { lat: 46.7712, lng: 23.5899 };

/** Returns functions that call /geo as a signed-in user and unwrap the answers. */
export async function createGeoClient(server) {
  const user = await server.createUser();
  const searchPlaces = async (q, query) =>
    assertSuccess(await user.get('/geo/search', { query: { q, ...query } })).places;
  return {
    user,
    searchPlaces,
    findFirstPlace: async (q, query) => (await searchPlaces(q, query))[0],
    listLabels: async (q, query) => (await searchPlaces(q, query)).map((place) => place.label),
    findPlaceAt: async (query) => assertSuccess(await user.get('/geo/reverse', { query })).place,
    fetchAreaText: async (addressText, pin = BUCHAREST) =>
      assertSuccess(await user.post('/geo/area', { addressText, ...pin })).areaText,
  };
}

/** Asserts that `place` is within 5 m of `[lat, lng]`. */
export function assertAtPoint(place, [lat, lng]) {
  const distanceKm = calculateDistanceKm(place, { lat, lng });
  assert.ok(distanceKm < 0.005, `${place.label} is ${distanceKm} km from ${lat}, ${lng}`);
}
