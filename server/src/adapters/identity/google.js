import { ClientSecretPost } from 'openid-client';

import { createOpenIdProvider } from './openIdProvider.js';

/** Google is authoritative only for the mailboxes that it hosts. Any other may have changed hands. */
function isEmailTrusted({ email, email_verified: isVerified, hd: hostedDomain }) {
  return isVerified === true && (Boolean(hostedDomain) || /@gmail\.com$/i.test(email));
}

function readProfile(tokens) {
  const claims = tokens.claims();
  return {
    email: claims.email,
    isEmailTrusted: isEmailTrusted(claims),
    givenName: claims.given_name,
  };
}

export function createGoogleProvider(settings) {
  return createOpenIdProvider({
    issuer: settings.GOOGLE_ISSUER,
    clientId: settings.GOOGLE_CLIENT_ID,
    clientAuthentication: ClientSecretPost(settings.GOOGLE_CLIENT_SECRET),
    callbackUrl: `${settings.PUBLIC_URL}/auth/providers/google/callback`,
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    usesPkce: true,
    readProfile,
  });
}
