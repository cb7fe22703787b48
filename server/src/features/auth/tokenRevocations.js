import { DAY_MS } from '@naveta/rules';

import { executeStatement, selectRows } from '../../db/query.js';
import { decryptValue } from './encryption.js';

/** A revocation that still fails after this time is dropped. */
export const REVOCATION_RETENTION_MS = 30 * DAY_MS;
const BATCH_SIZE = 20;

const ENQUEUE_SQL = `
  INSERT INTO token_revocations (provider, encrypted_refresh_token, next_attempt_at, created_at)
  SELECT provider, encrypted_refresh_token, $now, $now FROM identities
  WHERE user_id = $userId AND encrypted_refresh_token IS NOT NULL`;

// The next attempt is scheduled before this one starts, so no lock is held during the call. The
// delay equals the row's age, which doubles it each time.
const LEASE_BATCH_SQL = `
  UPDATE token_revocations
  SET next_attempt_at = $now::timestamptz
    + least(greatest($now::timestamptz - created_at, interval '1 minute'), interval '1 day')
  WHERE id = ANY(ARRAY(
    SELECT id FROM token_revocations WHERE next_attempt_at <= $now
    ORDER BY next_attempt_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
  ))
  RETURNING id, provider, encrypted_refresh_token AS "encryptedRefreshToken"`;

export async function enqueueTokenRevocations(context, userId) {
  await executeStatement(context, ENQUEUE_SQL, { userId, now: context.clock.now() });
}

async function attemptRevocation(context, { id, provider, encryptedRefreshToken }) {
  try {
    const refreshToken = await decryptValue(context, encryptedRefreshToken);
    await context.identityProviders[provider].revokeRefreshToken(refreshToken);
    await executeStatement(context, 'DELETE FROM token_revocations WHERE id = $id', { id });
  } catch (error) {
    context.logger.warn({ error, provider, revocationId: id }, 'token revocation failed');
  }
}

export const revokeTokensJob = {
  name: 'revoke provider tokens',
  intervalMs: 5000,
  async run(context) {
    const batch = await selectRows(context, LEASE_BATCH_SQL, { now: context.clock.now() });
    await Promise.all(batch.map((revocation) => attemptRevocation(context, revocation)));
    return batch.length === BATCH_SIZE;
  },
};
