import { executeStatement } from '../db/query.js';

/** Makes the next poll of each user answer in full. Lock the users first if there are several. */
export function incrementRevisions(context, userIds) {
  const sql = 'UPDATE users SET revision = revision + 1 WHERE id = ANY($userIds)';
  return executeStatement(context, sql, { userIds });
}
