// An area is `{ lat, lng, radiusKm }`. A viewport is `{ camera, size }`.
import {
  calculateDistanceKm,
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  roundCoordinate,
} from '@naveta/rules';
import { calculateViewRadiusKm, calculateZoom } from './mapCamera';

const FRAMED_ORDER_COUNT = 12;
const HOME_ZOOM = { min: 9, withoutOrders: 12, max: 15 };
/** Keeps a framed marker clear of the edges and the controls, in points. */
const FRAME_MARGIN = { width: 80, height: 170 };

const MIN_AREA_MOVE_KM = 2;
const MIN_RADIUS_GROWTH = 1.5;

// A detail area is snapped to a grid, so that small movements reuse one query. Its radius has a
// margin that covers the snapping.
const DETAIL_RADIUS_MARGIN = 1.25;
const DETAIL_GRID_DEGREES_PER_KM = 0.002;
const DETAIL_RADII_KM = [0.5, 1, 1.5, 2, 3, 4, 6, 8, 10, 12, 17, 24, 34];

export function getHomeArea({ lat, lng }) {
  return { lat, lng, radiusKm: DEFAULT_RADIUS_KM };
}

/** Returns a camera that is centred on `origin` and shows the nearest of the sorted `orders`. */
export function getHomeCamera({ lat, lng }, orders, size) {
  const farthestOrder = orders.slice(0, FRAMED_ORDER_COUNT).at(-1);
  if (!farthestOrder) return { lat, lng, zoom: HOME_ZOOM.withoutOrders };
  const zoom = calculateZoom({
    lat,
    distanceKm: 2 * calculateDistanceKm({ lat, lng }, farthestOrder),
    length: Math.max(
      Math.min(size.width - FRAME_MARGIN.width, size.height - FRAME_MARGIN.height),
      1,
    ),
  });
  return { lat, lng, zoom: Math.min(Math.max(zoom, HOME_ZOOM.min), HOME_ZOOM.max) };
}

/** Returns the area that "Search this area" would load, or null if it is much like `area`. */
export function proposeArea(area, { camera, size }) {
  const viewRadiusKm = calculateViewRadiusKm(camera, size);
  const radiusKm = Math.min(Math.max(Math.ceil(viewRadiusKm), DEFAULT_RADIUS_KM), MAX_RADIUS_KM);
  const minMoveKm = Math.max(Math.min(viewRadiusKm, radiusKm) / 3, MIN_AREA_MOVE_KM);
  const hasMoved = calculateDistanceKm(area, camera) > minMoveKm;
  if (!hasMoved && radiusKm < area.radiusKm * MIN_RADIUS_GROWTH) return null;
  return { lat: roundCoordinate(camera.lat), lng: roundCoordinate(camera.lng), radiusKm };
}

/**
 * Returns a smaller area to load when the user has zoomed in on orders that the first `page` of
 * `area` holds only as counts. Otherwise returns null.
 */
export function getDetailArea(area, page, { camera, size }) {
  if (!page?.nextCursor) return null;
  const viewRadiusKm = calculateViewRadiusKm(camera, size);
  const offsetKm = calculateDistanceKm(area, camera);
  const loadedRadiusKm = page.orders.at(-1).distanceKm;
  if (offsetKm + viewRadiusKm < loadedRadiusKm || offsetKm > area.radiusKm) return null;

  const radiusKm = DETAIL_RADII_KM.find((radius) => radius >= viewRadiusKm * DETAIL_RADIUS_MARGIN);
  if (!radiusKm || radiusKm >= area.radiusKm) return null;
  const gridStep = radiusKm * DETAIL_GRID_DEGREES_PER_KM;
  const snapToGrid = (degrees) => roundCoordinate(Math.round(degrees / gridStep) * gridStep);
  return { lat: snapToGrid(camera.lat), lng: snapToGrid(camera.lng), radiusKm };
}
