import { markPrepared } from '../../../db/preparedStatements.js';
import { selectRows } from '../../../db/query.js';
import { ANY_KEY_SQL, LOCALITY_SQL } from '../localities/queries.js';
import { isGivenName } from '../text/givenNames.js';
import { toPrefixKey } from '../text/normalize.js';
import { listSingleEdits } from '../text/typos.js';
import { isMinorWord } from '../text/vocabulary.js';
import { listNumbersToFetch } from './houses.js';
import { isPrefixToken } from './matchName.js';

const MAX_CANDIDATE_COUNT = 24;
const MAX_CORRECTED_WORD_COUNT = 5;
const MIN_LONE_PREFIX_LENGTH = 3;

// The order approximates the ranking: a longer name has more words that were not typed, and each
// character costs as much as a kilometre.
// `passesPosition` allows about 300 m around the street's bounding box.
const FIND_STREETS_SQL = `
  SELECT request.ordinality::integer - 1 AS "requestIndex",
    street.id, street.name, street.lat, street.lng, ${LOCALITY_SQL},
    street.bounds <-> point($lng, $lat) < 0.003 AS "passesPosition",
    (
      SELECT json_agg(house) FROM places.houses AS house
      WHERE street_id = street.id AND number = ANY(request.numbers::smallint[])
    ) AS houses
  FROM unnest($queries::tsquery[], $numberLists::text[]) WITH ORDINALITY AS request (query, numbers),
  LATERAL (
    SELECT id, locality_id, name, lat, lng, bounds FROM places.streets
    WHERE terms @@ request.query
    ORDER BY places.estimate_distance_km(lat, lng, $lat, $lng) + octet_length(name),
      population DESC, octet_length(name)
    LIMIT ${MAX_CANDIDATE_COUNT}
  ) AS street
  JOIN places.localities AS locality ON locality.id = street.locality_id`;

const FIND_KEYS_SQL = `SELECT key FROM places.street_keys WHERE key = ${ANY_KEY_SQL}`;

/** Returns a map from the key of each of `tokens` to the known keys that are one typo away. */
export async function findCorrections(context, tokens) {
  const majorTokens = new Set(tokens.filter((token) => !isMinorWord(token)));
  const editsByKey = [...majorTokens]
    .slice(0, MAX_CORRECTED_WORD_COUNT)
    .map((token) => [token.key, listSingleEdits([token])]);
  const rows = await selectRows(context, FIND_KEYS_SQL, {
    keys: editsByKey.flatMap(([, edits]) => edits).join(' '),
  });
  const knownKeys = new Set(rows.map((row) => row.key));
  return new Map(
    editsByKey.map(([key, edits]) => [key, edits.filter((edit) => knownKeys.has(edit))]),
  );
}

/** Returns the words that a street's name must have. The others only affect its score. */
function selectRequiredTokens(tokens, isFuzzy) {
  const majorTokens = tokens.filter((token) => !isMinorWord(token));
  const surnameTokens = majorTokens.filter((token) => !isGivenName(token));
  if (isFuzzy && surnameTokens.length > 0) return surnameTokens;
  return majorTokens.length > 0 ? majorTokens : tokens;
}

/** Keys hold only letters and digits, so they need no escaping within the quotes. */
function createTextQuery({ tokens, localityMatches }, { isFuzzy, corrections }) {
  const requiredTokens = selectRequiredTokens(tokens, isFuzzy);
  const clauses = requiredTokens.map((token) => {
    const terms = [token.key, ...(corrections.get(token.key) ?? [])].map((key) => `'${key}'`);
    const prefixKey = toPrefixKey(token.text);
    const isSelective = requiredTokens.length > 1 || prefixKey.length >= MIN_LONE_PREFIX_LENGTH;
    return isPrefixToken(token) && isSelective ? [...terms, `'${prefixKey}':*`] : terms;
  });
  if (localityMatches) clauses.push(localityMatches.map(({ locality }) => `'#${locality.id}'`));
  return clauses.map((terms) => `(${terms.join(' | ')})`).join(' & ');
}

/** Returns the nearest candidates for each of `requests`, with `requestIndex` and `houses`. */
export function findStreetCandidates(context, requests, { position, ...options }) {
  const { lat = null, lng = null } = position ?? {};
  const queries = requests.map((request) => createTextQuery(request, options));
  const numberLists = requests.map(({ parse }) => `{${listNumbersToFetch(parse).join()}}`);
  return selectRows(context, markPrepared(FIND_STREETS_SQL), { queries, numberLists, lat, lng });
}
