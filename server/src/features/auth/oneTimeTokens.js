// A token's `kind` is `{ name, lifetimeMs }`. A token of one kind is never valid as another.

import { executeStatement, selectRow } from '../../db/query.js';
import { computeHmac, generateToken } from '../../secrets.js';
import { decryptValue, encryptValue } from './encryption.js';

const INSERT_TOKEN_SQL = `
  INSERT INTO one_time_tokens (token_hash, encrypted_payload, expires_at)
  VALUES ($tokenHash, $encryptedPayload, $expiresAt)`;
const DELETE_TOKEN_SQL = `
  DELETE FROM one_time_tokens WHERE token_hash = $tokenHash AND expires_at > $now
  RETURNING encrypted_payload AS "encryptedPayload"`;

function computeTokenHash({ settings }, kind, token) {
  return computeHmac(settings.APP_SECRET, 'one-time-token', kind.name, token);
}

/** Stores `payload` encrypted, and returns the token that redeems it. */
export async function issueOneTimeToken(context, kind, payload) {
  const token = generateToken();
  await executeStatement(context, INSERT_TOKEN_SQL, {
    tokenHash: computeTokenHash(context, kind, token),
    encryptedPayload: await encryptValue(context, payload),
    expiresAt: new Date(context.clock.now().getTime() + kind.lifetimeMs),
  });
  return token;
}

/** Returns the payload of `token`, or null if the token is unknown, used or expired. */
export async function redeemOneTimeToken(context, kind, token) {
  const row = await selectRow(context, DELETE_TOKEN_SQL, {
    tokenHash: computeTokenHash(context, kind, token),
    now: context.clock.now(),
  });
  return row && decryptValue(context, row.encryptedPayload);
}
