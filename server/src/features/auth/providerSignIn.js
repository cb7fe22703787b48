// A provider sign-in takes three requests: the app starts it, the provider calls back through the
// browser, and the app redeems the result. A one-time token carries the state from each to the next.

import {
  IDENTITY_PROVIDER_NAMES,
  MINUTE_MS,
  RuleError,
  SIGN_IN_REDIRECT_URL,
  TEXT_FIELDS,
  parseEmail,
  parseText,
} from '@naveta/rules';
import { calculatePKCECodeChallenge } from 'openid-client';

import { generateToken } from '../../secrets.js';
import { issueOneTimeToken, redeemOneTimeToken } from './oneTimeTokens.js';

const STATE_TOKEN = { name: 'state', lifetimeMs: 15 * MINUTE_MS };
const PROVIDER_CODE_TOKEN = { name: 'provider-code', lifetimeMs: MINUTE_MS };

/** The `error` of a callback after the user declined: OAuth's, and Apple's own. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Returns the address of the provider's sign-in page. `codeChallenge` is the app's, in S256. */
export async function startProviderSignIn(context, { provider, codeChallenge }) {
  const identityProvider = context.identityProviders[provider];
  if (!identityProvider) throw new RuleError('not_found');

  const checks = { nonce: generateToken(), codeVerifier: generateToken() };
  const state = await issueOneTimeToken(context, STATE_TOKEN, { provider, codeChallenge, checks });
  try {
    return await identityProvider.buildAuthorizationUrl({ ...checks, state });
  } catch (error) {
    const details = { providerName: IDENTITY_PROVIDER_NAMES[provider] };
    throw new RuleError('provider_unavailable', { details, cause: error });
  }
}

/** An address or a name that our own forms would refuse is left out. */
function toIdentity(provider, { email, givenName, ...profile }) {
  const name = typeof givenName === 'string' ? givenName : '';
  return {
    ...profile,
    provider,
    email: parseEmail(String(email)).value,
    displayName: parseText(name, TEXT_FIELDS.displayName).value,
  };
}

async function issueProviderCode(context, provider, callbackParameters) {
  const { state } = callbackParameters;
  const flow = await redeemOneTimeToken(context, STATE_TOKEN, state);
  if (flow?.provider !== provider) throw new Error('state is unknown, used or expired');

  const identityProvider = context.identityProviders[provider];
  const profile = await identityProvider.exchangeCode(callbackParameters, {
    ...flow.checks,
    state,
  });
  return issueOneTimeToken(context, PROVIDER_CODE_TOKEN, {
    codeChallenge: flow.codeChallenge,
    identity: toIdentity(provider, profile),
  });
}

/** Returns the deep link that takes the browser back to the app, with a code or with an error. */
export async function handleProviderCallback(context, provider, callbackParameters) {
  if (CANCELLATION_ERRORS.includes(callbackParameters.error)) {
    return `${SIGN_IN_REDIRECT_URL}?error=cancelled`;
  }
  try {
    const providerCode = await issueProviderCode(context, provider, callbackParameters);
    return `${SIGN_IN_REDIRECT_URL}?providerCode=${providerCode}`;
  } catch (error) {
    context.logger.warn({ error, provider, oauthError: error.error }, 'provider sign-in failed');
    return `${SIGN_IN_REDIRECT_URL}?error=failed`;
  }
}

/** Returns the identity behind `providerCode`. A wrong `codeVerifier` uses the code up too. */
export async function redeemProviderCode(context, { providerCode, codeVerifier }) {
  const grant = await redeemOneTimeToken(context, PROVIDER_CODE_TOKEN, providerCode);
  if (grant?.codeChallenge !== (await calculatePKCECodeChallenge(codeVerifier))) {
    throw new RuleError('provider_sign_in_failed');
  }
  return grant.identity;
}
