import { DAY_MS, RuleError } from '@naveta/rules';

import { executeStatement, selectRow } from '../db/query.js';
import { runInTransaction } from '../db/transactions.js';
import { computeHmac } from '../secrets.js';

export const IDEMPOTENCY_KEY_PATTERN = /^[ -~]{1,255}$/;
export const IDEMPOTENCY_KEY_RETENTION_MS = 7 * DAY_MS;

// While the first request runs, a second insert of its key waits for that transaction to end.
const INSERT_KEY_SQL = `
  INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
  VALUES ($userId, $key, $requestHash, $now)
  ON CONFLICT DO NOTHING`;
const SELECT_KEY_SQL = `
  SELECT request_hash AS "requestHash", outcome FROM idempotency_keys
  WHERE user_id = $userId AND key = $key`;
const SAVE_OUTCOME_SQL = `
  UPDATE idempotency_keys SET outcome = $outcome WHERE user_id = $userId AND key = $key`;

export function acceptsIdempotencyKey(route) {
  return route.method === 'post' && Boolean(route.write) && !route.isPublic;
}

/** A refusal is an outcome too: its writes roll back to a savepoint and the key is kept. */
async function captureOutcome(context, write) {
  try {
    return { result: await runInTransaction(context, write) };
  } catch (error) {
    const isFinalRefusal = error instanceof RuleError && error.status < 429;
    if (!isFinalRefusal) throw error;
    return { refusal: { code: error.code, field: error.field, details: error.details } };
  }
}

/**
 * Runs `write` at most once for each user and key. The key commits together with the write, so a
 * crash cannot separate them. `request` is whatever makes two requests the same.
 */
export async function runIdempotently(context, { userId, key, request }, write) {
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    const field = 'Idempotency-Key';
    throw new RuleError('invalid_field', { field, details: { field } });
  }
  const requestHash = computeHmac(context.settings.APP_SECRET, 'idempotency', request);

  const { result, refusal, isReplay } = await runInTransaction(context, async () => {
    const now = context.clock.now();
    const rowCount = await executeStatement(context, INSERT_KEY_SQL, {
      userId,
      key,
      requestHash,
      now,
    });
    if (rowCount === 0) {
      const saved = await selectRow(context, SELECT_KEY_SQL, { userId, key });
      if (saved.requestHash !== requestHash) throw new RuleError('idempotency_key_reused');
      return { ...saved.outcome, isReplay: true };
    }
    const outcome = await captureOutcome(context, write);
    await executeStatement(context, SAVE_OUTCOME_SQL, {
      userId,
      key,
      outcome: JSON.stringify(outcome),
    });
    return { ...outcome, isReplay: false };
  });

  if (refusal) throw new RuleError(refusal.code, refusal);
  return { result, isReplay };
}
