import { DAY_MS } from '@naveta/rules';

import { markPrepared } from '../db/preparedStatements.js';
import { selectRow } from '../db/query.js';
import { generateToken, hashToken } from '../secrets.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Recording every use would turn each poll into a write. */
const LAST_USED_RESOLUTION_MS = DAY_MS;

const FIND_CALLER_SQL = markPrepared(`
  SELECT users.id, users.language, users.revision, sessions.last_used_at AS "lastUsedAt"
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.token_hash = $tokenHash AND users.deleted_at IS NULL`);

/** Returns a new bearer token. Only its hash is stored. */
export async function createSession({ models, clock }, userId) {
  const token = generateToken();
  const now = clock.now();
  await models.Session.create({
    tokenHash: hashToken(token),
    userId,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** Returns `{ id, language, revision, tokenHash }` for a live token, else null. */
export async function findCaller(context, token) {
  const tokenHash = hashToken(token);
  const row = await selectRow(context, FIND_CALLER_SQL, { tokenHash });
  if (!row) return null;

  const now = context.clock.now();
  const idleMs = now - row.lastUsedAt;
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await context.models.Session.update({ lastUsedAt: now }, { where: { tokenHash } });
  }
  return { id: row.id, language: row.language, revision: row.revision, tokenHash };
}
