import { getWeekHour } from '@naveta/rules';

import { BLOCKED_USER_IDS_SQL } from './blockedUsers.js';

/** The orders that may appear on a user's map. An order with no hours is always available. */
export const MAP_FILTER_SQL = `
  status = 'open'
  AND recycler_id <> $userId
  AND recycler_id <> ALL(${BLOCKED_USER_IDS_SQL})
  AND ($minCount::int IS NULL OR declared_count >= $minCount)
  AND ($maxCount::int IS NULL OR declared_count <= $maxCount)
  AND ($weekHour::smallint IS NULL OR pickup_hours IS NULL OR $weekHour = ANY(pickup_week_hours))`;

/** The values for MAP_FILTER_SQL. */
export function bindMapFilter(
  { userId, minCount = null, maxCount = null, availableNow },
  localTime,
) {
  return { userId, minCount, maxCount, weekHour: availableNow ? getWeekHour(localTime) : null };
}
