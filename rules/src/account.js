import { RuleError } from './errors/RuleError.js';
import { MINUTE_MS, WITHDRAWAL_RANGE } from './limits.js';
import { WITHDRAWAL_FEE_BANI } from './money/rates.js';

export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_SECONDS = 60;

export const IDENTITY_PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };
/** The deep link at which a provider sign-in returns to the app. */
export const SIGN_IN_REDIRECT_URL = 'naveta://welcome';

/** A smaller balance cannot cover the smallest withdrawal and its fee. */
export const MIN_WITHDRAWABLE_BALANCE_BANI = WITHDRAWAL_RANGE.minBani + WITHDRAWAL_FEE_BANI;

export function assertNothingToWithdraw({ balanceBani }) {
  if (balanceBani >= MIN_WITHDRAWABLE_BALANCE_BANI) {
    throw new RuleError('deletion_blocked_by_balance', { details: { balanceBani } });
  }
}

/** Consent names the amount, so it cannot cover money that arrived after it was given. */
export function assertRemainderForfeited({ balanceBani }, forfeitBani) {
  if (balanceBani > 0 && forfeitBani !== balanceBani) {
    throw new RuleError('deletion_needs_consent', { details: { balanceBani } });
  }
}
