import { RuleError } from './errors/RuleError.js';

export const EARTH_RADIUS_KM = 6371.0088;

export const ROMANIA_BOUNDS = { south: 43.6, west: 20.25, north: 48.27, east: 29.75 };

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function isInRomania({ lat, lng }) {
  const { south, west, north, east } = ROMANIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function assertInRomania(point) {
  if (!isInRomania(point)) throw new RuleError('outside_romania', { field: 'lat' });
}

/** Rounds to the 3 decimals, about 100 m, that anyone may see before a claim. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 1000) / 1000;
}

/** Haversine distance between two `{ lat, lng }` points. */
export function calculateDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
