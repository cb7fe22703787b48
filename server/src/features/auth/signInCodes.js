import { randomInt } from 'node:crypto';

import { MINUTE_MS, RuleError, SIGN_IN_CODE_LENGTH } from '@naveta/rules';

import { executeStatement, selectRow } from '../../db/query.js';
import { computeHmac } from '../../secrets.js';
import { sendMail } from '../mail/sendMail.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

const SAVE_CODE_SQL = `
  INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
  VALUES ($emailHash, $codeHash, $expiresAt)
  ON CONFLICT (email_hash)
  DO UPDATE SET code_hash = $codeHash, expires_at = $expiresAt, attempt_count = 0`;
const COUNT_ATTEMPT_SQL = `
  UPDATE sign_in_codes SET attempt_count = attempt_count + 1
  WHERE email_hash = $emailHash AND expires_at > $now AND attempt_count < ${MAX_ATTEMPTS_PER_CODE}
  RETURNING code_hash = $codeHash AS "isMatch"`;
const DELETE_CODE_SQL =
  'DELETE FROM sign_in_codes WHERE email_hash = $emailHash AND code_hash = $codeHash';

function computeHashes({ settings }, email, code) {
  return {
    emailHash: computeHmac(settings.APP_SECRET, 'email', email),
    codeHash: computeHmac(settings.APP_SECRET, 'sign-in-code', email, code),
  };
}

export async function sendSignInCode(context, { email, language }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(context.clock.now().getTime() + CODE_LIFETIME_MS);
  await executeStatement(context, SAVE_CODE_SQL, {
    ...computeHashes(context, email, code),
    expiresAt,
  });
  try {
    await sendMail(context, { to: email, language, kind: 'sign_in_code', params: { code } });
  } catch (error) {
    throw new RuleError('mail_unavailable', { cause: error });
  }
}

/** Runs outside a transaction, so that a wrong attempt stays counted. */
export async function redeemSignInCode(context, { email, code }) {
  const hashes = computeHashes(context, email, code);
  const attempt = await selectRow(context, COUNT_ATTEMPT_SQL, {
    ...hashes,
    now: context.clock.now(),
  });
  const isRedeemed =
    attempt?.isMatch && (await executeStatement(context, DELETE_CODE_SQL, hashes)) === 1;
  if (!isRedeemed) throw new RuleError('code_invalid', { field: 'code' });
}
