import { TIME_ZONE, getLocalDay, getProgressStartDay, summarizeProgress } from '@naveta/rules';

import { selectRow } from '../../db/query.js';

function createRoleSql(userColumn) {
  const completedOrders = `orders WHERE ${userColumn} = $userId AND status = 'completed'`;
  return `
    SELECT json_build_object(
      'bottles', coalesce(sum(final_count), 0),
      'completedOrderCount', count(*),
      'bottlesByDay', (
        SELECT coalesce(json_object_agg(day, bottles), '{}')
        FROM (
          SELECT (completed_at AT TIME ZONE $timeZone)::date AS day, sum(final_count) AS bottles
          FROM ${completedOrders} AND completed_at >= $startDay::timestamp AT TIME ZONE $timeZone
          GROUP BY day
        ) AS days
      )
    )
    FROM ${completedOrders}`;
}

const PROGRESS_SQL = `
  SELECT (${createRoleSql('recycler_id')}) AS recycler,
         (${createRoleSql('collector_id')}) AS collector`;

export async function getProgress(context, userId) {
  const today = getLocalDay(context.clock.now());
  const startDay = getProgressStartDay(today);
  const roles = await selectRow(context, PROGRESS_SQL, { userId, startDay, timeZone: TIME_ZONE });
  return summarizeProgress(roles, today);
}
