import { markPrepared } from '../../../db/preparedStatements.js';
import { selectRow, selectRows } from '../../../db/query.js';

const MAX_COMPLETION_COUNT = 8;

/** Selects the row aliased `locality` as one object. */
export const LOCALITY_SQL = `
  json_build_object(
    'id', locality.id, 'name', locality.name, 'county', locality.county,
    'population', locality.population, 'radiusKm', locality.radius_km,
    'lat', locality.lat, 'lng', locality.lng
  ) AS locality`;

/**
 * Matches any of the space-separated `$keys`. The subquery hides them from the planner, which would
 * otherwise estimate each of the hundreds of spellings that a typo search tries.
 */
export const ANY_KEY_SQL = "ANY((SELECT string_to_array($keys, ' '))::text[])";

const FIND_BY_KEY_SQL = `
  SELECT key, false AS "isCompletion", ${LOCALITY_SQL}
  FROM places.locality_names
  JOIN places.localities AS locality ON locality.id = locality_id
  WHERE key = ${ANY_KEY_SQL}`;

// The order of completions approximates search/ranking.js, which then ranks them exactly.
// The subquery hides the number of prefixes, so that PostgreSQL reuses one plan.
const FIND_BY_KEY_OR_PREFIX_SQL = `
  ${FIND_BY_KEY_SQL}
  UNION ALL
  SELECT prefix, true, completion.locality
  FROM unnest((SELECT $prefixes::text[])) AS prefix,
  LATERAL (
    SELECT ${LOCALITY_SQL}
    FROM places.localities AS locality
    WHERE id = ANY(ARRAY(
      SELECT locality_id FROM places.locality_names
      WHERE key > prefix AND key < prefix || '~' AND (NOT is_alias OR length(prefix) > 4)
    ))
    ORDER BY greatest(population, 10000)::float8 ^ 1.5
      / (3 + coalesce(places.estimate_distance_km(lat, lng, $lat, $lng), 0)) DESC, population DESC
    LIMIT ${MAX_COMPLETION_COUNT}
  ) AS completion`;

/**
 * Finds the localities named by one of `keys`, and the best that start with one of `prefixes`.
 * Returns rows `{ key, isCompletion, locality }`, where `key` is the key or prefix that matched.
 */
export async function findLocalitiesByName(context, { keys, prefixes, position }) {
  if (keys.length === 0) return [];
  const { lat = null, lng = null } = position ?? {};
  const sql = prefixes.length > 0 ? FIND_BY_KEY_OR_PREFIX_SQL : FIND_BY_KEY_SQL;
  return selectRows(context, markPrepared(sql), { keys: keys.join(' '), prefixes, lat, lng });
}

/** Returns the locality that a point most likely belongs to, however far away. */
export async function findLocalityAt(context, { lat, lng }) {
  const sql = `SELECT ${LOCALITY_SQL} FROM places.find_locality($lat, $lng) AS locality`;
  return (await selectRow(context, sql, { lat, lng })).locality;
}
