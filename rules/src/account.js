import { RuleError } from './errors/RuleError.js';
import { MINUTE_MS } from './limits.js';

export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_SECONDS = 60;

export const IDENTITY_PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };
/** The deep link at which a provider sign-in returns to the app. */
export const SIGN_IN_REDIRECT_URL = 'naveta://welcome';

/** Consent names the amount, so it cannot cover money that arrived after it was given. */
export function assertRemainderForfeited({ balanceBani }, forfeitBani) {
  if (balanceBani > 0 && forfeitBani !== balanceBani) {
    throw new RuleError('deletion_needs_consent', { details: { balanceBani } });
  }
}
