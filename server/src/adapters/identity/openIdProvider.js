import * as openId from 'openid-client';

import { isLoopbackUrl } from '../../config/addresses.js';

/** Shorter than the app's own 10 s limit, so that a sign-in can report a dead provider. */
const REQUEST_TIMEOUT_SECONDS = 8;

/**
 * A client for the OpenID Connect code flow. The provider is discovered at first use, so one that
 * is down does not affect the server's start.
 *
 * `readProfile(tokens, callbackParameters)` returns
 * `{ email, isEmailTrusted, givenName, refreshToken }`, any of which can be undefined.
 */
export function createOpenIdProvider({
  issuer,
  clientId,
  clientAuthentication,
  callbackUrl,
  authorizationParameters,
  usesPkce,
  readProfile,
}) {
  let configuration;

  async function getConfiguration() {
    configuration ??= await openId.discovery(new URL(issuer), clientId, {}, clientAuthentication, {
      timeout: REQUEST_TIMEOUT_SECONDS,
      execute: [
        openId.enableNonRepudiationChecks,
        ...(isLoopbackUrl(issuer) ? [openId.allowInsecureRequests] : []),
      ],
    });
    return configuration;
  }

  return {
    /** `checks` is `{ state, nonce, codeVerifier }`, and must be passed to `exchangeCode` too. */
    async buildAuthorizationUrl(checks) {
      const pkceParameters = usesPkce && {
        code_challenge: await openId.calculatePKCECodeChallenge(checks.codeVerifier),
        code_challenge_method: 'S256',
      };
      return openId.buildAuthorizationUrl(await getConfiguration(), {
        ...authorizationParameters,
        ...pkceParameters,
        redirect_uri: callbackUrl,
        state: checks.state,
        nonce: checks.nonce,
      }).href;
    },

    /** Validates the provider's callback, and returns the profile with `issuer` and `subject`. */
    async exchangeCode(callbackParameters, checks) {
      const url = new URL(`${callbackUrl}?${new URLSearchParams(callbackParameters)}`);
      const tokens = await openId.authorizationCodeGrant(await getConfiguration(), url, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: usesPkce ? checks.codeVerifier : undefined,
      });
      const { iss, sub } = tokens.claims();
      return { issuer: iss, subject: sub, ...readProfile(tokens, callbackParameters) };
    },

    async revokeRefreshToken(refreshToken) {
      await openId.tokenRevocation(await getConfiguration(), refreshToken, {
        token_type_hint: 'refresh_token',
      });
    },
  };
}
