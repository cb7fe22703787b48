import { selectRow } from '../../db/query.js';

/** An array of the users who blocked `$userId` or whom `$userId` blocked. */
export const BLOCKED_USER_IDS_SQL = `ARRAY(
  SELECT blocked_id FROM blocks WHERE blocker_id = $userId
  UNION ALL
  SELECT blocker_id FROM blocks WHERE blocked_id = $userId
)`;

export async function areUsersBlocked(context, userId, otherUserId) {
  const sql = `SELECT $otherUserId = ANY(${BLOCKED_USER_IDS_SQL}) AS "isBlocked"`;
  return (await selectRow(context, sql, { userId, otherUserId })).isBlocked;
}
