// A camera is `{ lat, lng, zoom }`, a size is `{ width, height }` in points, and bounds are
// `{ south, west, north, east }`. At zoom 0 the world is one tile wide.
import { EARTH_RADIUS_KM, toRadians } from '@naveta/rules';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 16;

const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

function getKmPerLngDegree(lat) {
  return KM_PER_DEGREE * Math.cos(toRadians(lat));
}

function getKmPerPoint({ lat, zoom }) {
  return (360 * getKmPerLngDegree(lat)) / (TILE_SIZE * 2 ** zoom);
}

/** Returns the zoom at which `distanceKm` spans `length` points. Infinity for a distance of 0. */
export function calculateZoom({ lat, distanceKm, length }) {
  return Math.log2((getKmPerPoint({ lat, zoom: 0 }) * length) / distanceKm);
}

/** Returns the distance from the centre of the viewport to its corners. */
export function calculateViewRadiusKm(camera, { width, height }) {
  return (getKmPerPoint(camera) * Math.hypot(width, height)) / 2;
}

export function calculateViewBounds(camera, { width, height }) {
  const { lat, lng } = camera;
  const latOffset = (getKmPerPoint(camera) * height) / 2 / KM_PER_DEGREE;
  const lngOffset = (getKmPerPoint(camera) * width) / 2 / getKmPerLngDegree(lat);
  return {
    south: lat - latOffset,
    west: lng - lngOffset,
    north: lat + latOffset,
    east: lng + lngOffset,
  };
}

export function isInBounds({ lat, lng }, { south, west, north, east }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function measureRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the closest camera, up to `maxZoom`, that shows all `points` within `size`. */
export function fitCamera(points, { width, height }, maxZoom) {
  const { middle: lat, span: latSpan } = measureRange(points.map((point) => point.lat));
  const { middle: lng, span: lngSpan } = measureRange(points.map((point) => point.lng));
  const zoom = Math.min(
    calculateZoom({ lat, distanceKm: latSpan * KM_PER_DEGREE, length: height }),
    calculateZoom({ lat, distanceKm: lngSpan * getKmPerLngDegree(lat), length: width }),
    maxZoom,
  );
  return { lat, lng, zoom: Math.max(zoom, MIN_ZOOM) };
}
