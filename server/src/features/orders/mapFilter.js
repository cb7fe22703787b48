import { getWeekHour } from '@naveta/rules';

import { BLOCKED_USER_IDS_SQL } from './blockedUsers.js';

/** The sizes that have a partial map index. The planner needs one as a literal to use its index. */
const INDEXED_MIN_COUNTS = [200, 100];

/**
 * Returns the `sql` condition and `bind` values that select the orders for a user's map. An order
 * with no hours is always available.
 */
export function buildMapFilter({ userId, minCount, availableNow }, localTime) {
  const conditions = [
    "status = 'open'",
    'recycler_id <> $userId',
    `recycler_id <> ALL(${BLOCKED_USER_IDS_SQL})`,
  ];
  if (minCount !== undefined) conditions.push('declared_count >= $minCount::int');
  const indexedMinCount = INDEXED_MIN_COUNTS.find((count) => minCount >= count);
  if (indexedMinCount) conditions.push(`declared_count >= ${indexedMinCount}`);
  if (availableNow) conditions.push('(pickup_hours IS NULL OR $weekHour = ANY(pickup_week_hours))');
  return {
    sql: conditions.join(' AND '),
    bind: { userId, minCount, weekHour: getWeekHour(localTime) },
  };
}
