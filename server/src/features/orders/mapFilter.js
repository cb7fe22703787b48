import { getWeekHour } from '@naveta/rules';

import { BLOCKED_USER_IDS_SQL } from './blockedUsers.js';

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
  if (availableNow) conditions.push('(pickup_hours IS NULL OR $weekHour = ANY(pickup_week_hours))');
  return {
    sql: conditions.join(' AND '),
    bind: { userId, minCount, weekHour: getWeekHour(localTime) },
  };
}
