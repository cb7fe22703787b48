import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';
import { ClientSecretPost } from 'openid-client';

import { createOpenIdProvider } from './openIdProvider.js';

function signClientSecret(settings) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID)
    .setSubject(settings.APPLE_CLIENT_ID)
    .setAudience(settings.APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(settings.APPLE_PRIVATE_KEY));
}

/** `userJson` comes only with the first consent. It is unsigned, so only the name is read from it. */
function readGivenName(userJson) {
  try {
    return JSON.parse(userJson).name.firstName;
  } catch {
    return undefined;
  }
}

function readProfile(tokens, callbackParameters) {
  const claims = tokens.claims();
  return {
    email: claims.email,
    // Apple sends either a boolean or a string, and the string "false" is truthy.
    isEmailTrusted: String(claims.email_verified) === 'true',
    givenName: readGivenName(callbackParameters.user),
    refreshToken: tokens.refresh_token,
  };
}

export function createAppleProvider(settings) {
  async function authenticateClient(...requestParts) {
    const addClientSecret = ClientSecretPost(await signClientSecret(settings));
    addClientSecret(...requestParts);
  }

  return createOpenIdProvider({
    issuer: settings.APPLE_ISSUER,
    clientId: settings.APPLE_CLIENT_ID,
    clientAuthentication: authenticateClient,
    callbackUrl: `${settings.PUBLIC_URL}/auth/providers/apple/callback`,
    authorizationParameters: { scope: 'openid email name', response_mode: 'form_post' },
    usesPkce: false,
    readProfile,
  });
}
