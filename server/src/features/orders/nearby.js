import { NEARBY_PAGE_SIZE, calculateDistanceKm, getLocalTime, toPublicOrder } from '@naveta/rules';

import { markPrepared } from '../../db/preparedStatements.js';
import { formatIsoTimeSql, selectRows } from '../../db/query.js';
import { slicePage } from '../../http/cursor.js';
import { buildMapFilter } from './mapFilter.js';
import { calculateMercatorRange, projectPoint } from './mercator.js';

/** Rows read beyond the page, since Mercator order differs slightly from true order. */
const CANDIDATE_MARGIN = 12;
const CANDIDATE_GROWTH_FACTOR = 4;

// The radius is tested outside the subquery: inside, it would replace the nearest-first index scan
// with a scan and sort of the whole circle. The exact coordinates are never read.
function buildNearestSql({ filterSql, hasCursor, limit }) {
  const cursorSql = hasCursor ? 'AND map_point <-> point($x, $y) >= $minDistance' : '';
  return markPrepared(`
    SELECT id, status, version,
      declared_count AS "declaredCount",
      area_text AS "areaText",
      public_lat AS lat,
      public_lng AS lng,
      ${formatIsoTimeSql('created_at')} AS "createdAt",
      pickup_hours AS "pickupHours",
      mostly_glass AS "mostlyGlass",
      stairs_without_lift AS "stairsWithoutLift",
      reliable_recycler AS "reliableRecycler"
    FROM (
      SELECT *, map_point <-> point($x, $y) AS mercator_distance FROM orders
      WHERE ${filterSql} ${cursorSql}
      ORDER BY mercator_distance LIMIT ${limit}
    ) AS nearest
    WHERE mercator_distance <= $maxDistance`);
}

/** Orders in one rounding cell tie on distance, and are then sorted by their random ids. */
function compareMatches(first, second) {
  if (first.distanceKm !== second.distanceKm) return first.distanceKm - second.distanceKm;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

function selectMatches(rows, { origin, radiusKm, cursor }) {
  return rows
    .map((row) => ({ id: row.id, distanceKm: calculateDistanceKm(origin, row), row }))
    .filter((match) => match.distanceKm <= radiusKm)
    .filter((match) => !cursor || compareMatches(match, cursor) > 0)
    .sort(compareMatches);
}

/** Reads more candidates until no unread order can be among the nearest `matchCount`. */
async function findNearestMatches(context, search, { localTime, matchCount }) {
  const { origin, radiusKm, cursor } = search;
  const filter = buildMapFilter(search, localTime);
  const bind = {
    ...filter.bind,
    ...projectPoint(origin),
    minDistance: cursor ? calculateMercatorRange(origin, cursor.distanceKm).min : null,
    maxDistance: calculateMercatorRange(origin, radiusKm).max,
  };

  for (let limit = matchCount + CANDIDATE_MARGIN; ; limit *= CANDIDATE_GROWTH_FACTOR) {
    const sql = buildNearestSql({ filterSql: filter.sql, hasCursor: Boolean(cursor), limit });
    const rows = await selectRows(context, sql, bind);
    const matches = selectMatches(rows, search);
    if (rows.length < limit) return matches;
    if (matches.length < matchCount) continue;
    const reach = calculateMercatorRange(origin, matches[matchCount - 1].distanceKm).max;
    if (calculateMercatorRange(origin, matches.at(-1).distanceKm).min > reach) return matches;
  }
}

/**
 * A page of other users' open orders, nearest first, in public form.
 *
 * `search` holds `userId`, `origin` and `radiusKm`, and optionally `minCount`,
 * `availableNow`, `pageSize` and a decoded `cursor`.
 */
export async function listNearbyOrders(context, { pageSize = NEARBY_PAGE_SIZE, ...search }) {
  const localTime = getLocalTime(context.clock.now());
  const matches = await findNearestMatches(context, search, {
    localTime,
    matchCount: pageSize + 1,
  });
  const { page, nextCursor } = slicePage(matches, pageSize, ({ distanceKm, id }) => ({
    distanceKm,
    id,
  }));
  const orders = page.map(({ row, distanceKm }) => toPublicOrder(row, { localTime, distanceKm }));
  return { orders, nextCursor };
}
