import { calculateDistanceKm, DEFAULT_RADIUS_KM } from '@naveta/rules';

import { selectRow } from '../../db/query.js';

const NEAREST_SQL = `
  SELECT name, kind, lat, lng FROM places.return_points
  ORDER BY places.project_point(lat, lng) <-> places.project_point($lat, $lng)
  LIMIT 1`;

/**
 * Returns the nearest `{ name, kind, lat, lng }` within the map's default radius, or null. The kind
 * is 'machine' for a mapped return machine and 'supermarket' for a likely return point.
 */
export async function findNearestReturnPoint(context, { lat, lng }) {
  const returnPoint = await selectRow(context, NEAREST_SQL, { lat, lng });
  const isInRange =
    returnPoint && calculateDistanceKm(returnPoint, { lat, lng }) <= DEFAULT_RADIUS_KM;
  return isInRange ? returnPoint : null;
}
