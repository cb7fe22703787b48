// The map index holds Mercator points in radians. Mercator stretches a true distance by
// 1 / cos(latitude), so the latitudes within reach of the origin bound the stretch from both sides.

import { EARTH_RADIUS_KM, toRadians } from '@naveta/rules';

/** Absorbs floating-point differences between PostgreSQL and Node. It is about 5 mm. */
const TOLERANCE = 1e-9;

/** Matches the expression of the `orders.map_point` column. */
export function projectPoint({ lat, lng }) {
  return { x: toRadians(lng), y: Math.asinh(Math.tan(toRadians(lat))) };
}

/** Returns the `{ min, max }` Mercator distance of any point `distanceKm` away from `origin`. */
export function calculateMercatorRange(origin, distanceKm) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const latitude = Math.abs(toRadians(origin.lat));
  return {
    min: angle / Math.cos(Math.max(0, latitude - angle)) - TOLERANCE,
    max: angle / Math.cos(latitude + angle) + TOLERANCE,
  };
}
