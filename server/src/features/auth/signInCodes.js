// Both functions run outside a transaction, so that a refused request stays counted.

import { randomInt } from 'node:crypto';

import { MINUTE_MS, RuleError, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@naveta/rules';

import { executeStatement, selectRow } from '../../db/query.js';
import { computeHmac } from '../../secrets.js';
import { sendMail } from '../mail/sendMail.js';
import {
  DAILY_ATTEMPT_LIMIT,
  HOURLY_SEND_LIMIT,
  MAX_ATTEMPTS_PER_CODE,
  RESEND_LIMIT,
} from './limits.js';

const BAD_ADDRESS_REPLY_CODES = [501, 550, 551, 553, 556];
const POLICY_REPLY = /\b5\.7\.\d| relay/i;

const SAVE_CODE_SQL = `
  INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
  VALUES ($emailHash, $codeHash, $expiresAt)
  ON CONFLICT (email_hash)
  DO UPDATE SET code_hash = $codeHash, expires_at = $expiresAt, attempt_count = 0`;
const COUNT_ATTEMPT_SQL = `
  UPDATE sign_in_codes SET attempt_count = attempt_count + 1
  WHERE email_hash = $emailHash AND expires_at > $now
  RETURNING attempt_count AS "attemptCount"`;
const DELETE_CODE_SQL =
  'DELETE FROM sign_in_codes WHERE email_hash = $emailHash AND code_hash = $codeHash';

function computeHashes({ settings }, email, code) {
  return {
    emailHash: computeHmac(settings.APP_SECRET, 'email', email),
    codeHash: computeHmac(settings.APP_SECRET, 'sign-in-code', email, code),
  };
}

async function consumeSendLimits({ rateLimiter }, email) {
  try {
    await rateLimiter.consume(RESEND_LIMIT, email);
  } catch (error) {
    if (error.code !== 'rate_limited') throw error;
    throw new RuleError('code_recently_sent', { details: error.details });
  }
  try {
    await rateLimiter.consume(HOURLY_SEND_LIMIT, email);
  } catch (error) {
    // Nothing was sent, so the next request must not be answered with code_recently_sent.
    await rateLimiter.reset(RESEND_LIMIT, email);
    throw error;
  }
}

/** A reply that cites policy (5.7.x, or relaying) points to our SMTP settings, not the address. */
function isMailboxUnknown({ command, responseCode, response }) {
  const isRefused = command === 'RCPT TO' && BAD_ADDRESS_REPLY_CODES.includes(responseCode);
  return isRefused && !POLICY_REPLY.test(response);
}

/** A send that fails uses up no limit, and leaves the previous code valid. */
export async function sendSignInCode(context, { email, language }) {
  await consumeSendLimits(context, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const params = { code, lifetimeMinutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS };
  try {
    await sendMail(context, { to: email, language, kind: 'sign_in_code', params });
  } catch (error) {
    await context.rateLimiter.refund(HOURLY_SEND_LIMIT, email);
    await context.rateLimiter.reset(RESEND_LIMIT, email);
    if (isMailboxUnknown(error)) throw new RuleError('email_refused', { field: 'email' });
    throw new RuleError('mail_unavailable', { cause: error });
  }
  await executeStatement(context, SAVE_CODE_SQL, {
    ...computeHashes(context, email, code),
    expiresAt: new Date(context.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MS),
  });
}

/** Throws unless `code` is the live code of `email`. A success clears the address's limits. */
export async function redeemSignInCode(context, { email, code }) {
  const { emailHash, codeHash } = computeHashes(context, email, code);
  const liveCode = await selectRow(context, COUNT_ATTEMPT_SQL, {
    emailHash,
    now: context.clock.now(),
  });
  if (!liveCode) throw new RuleError('code_invalid', { field: 'code' });
  if (liveCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new RuleError('code_attempts_exhausted', { field: 'code' });
  }
  await context.rateLimiter.consume(DAILY_ATTEMPT_LIMIT, email);

  const deletedCount = await executeStatement(context, DELETE_CODE_SQL, { emailHash, codeHash });
  if (deletedCount === 0) throw new RuleError('code_invalid', { field: 'code' });
  for (const limit of [RESEND_LIMIT, HOURLY_SEND_LIMIT, DAILY_ATTEMPT_LIMIT]) {
    await context.rateLimiter.reset(limit, email);
  }
}
