import { createPublicKey } from 'node:crypto';

import express from 'express';
import { jwtVerify } from 'jose';

import { createIssuer } from './issuer.js';

function createGoogleIssuer({ publicUrl, settings }) {
  return createIssuer({
    title: 'Google',
    issuerUrl: settings.GOOGLE_ISSUER,
    client: {
      client_id: settings.GOOGLE_CLIENT_ID,
      client_secret: settings.GOOGLE_CLIENT_SECRET,
      redirect_uris: [`${publicUrl}/auth/providers/google/callback`],
    },
    getClaims: (account) => ({
      email: account.email,
      email_verified: account.isEmailVerified,
      hd: account.hostedDomain,
      given_name: account.givenName,
    }),
    configuration: {
      claims: { email: ['email', 'email_verified', 'hd'], profile: ['given_name'] },
    },
  });
}

async function isAppleSecretValid(settings, clientSecret) {
  const verification = await jwtVerify(clientSecret, createPublicKey(settings.APPLE_PRIVATE_KEY), {
    algorithms: ['ES256'],
    issuer: settings.APPLE_TEAM_ID,
    subject: settings.APPLE_CLIENT_ID,
    audience: settings.APPLE_ISSUER,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return verification?.protectedHeader.kid === settings.APPLE_KEY_ID;
}

/** Apple's differences: a signed secret, no PKCE, string booleans, and the name only once. */
function createAppleIssuer({ publicUrl, settings, revokedSubjects }) {
  const issuer = createIssuer({
    title: 'Apple',
    issuerUrl: settings.APPLE_ISSUER,
    client: {
      client_id: settings.APPLE_CLIENT_ID,
      client_secret: 'unused: compareClientSecret verifies a signature',
      grant_types: ['authorization_code', 'refresh_token'],
      redirect_uris: [`${publicUrl}/auth/providers/apple/callback`],
    },
    getClaims: (account) => ({
      email: account.email,
      email_verified: String(account.isEmailVerified),
    }),
    configuration: {
      scopes: ['openid', 'name'],
      claims: { email: ['email', 'email_verified'] },
      pkce: { required: () => false },
      issueRefreshToken: () => true,
    },
  });
  const { provider, accounts } = issuer;
  const consentedSubjects = new Set();

  provider.Client.prototype.compareClientSecret = (secret) => isAppleSecretValid(settings, secret);
  provider.on('authorization.success', ({ oidc }, callbackParameters) => {
    const subject = oidc.session.accountId;
    if (consentedSubjects.has(subject)) return;
    consentedSubjects.add(subject);
    const { givenName, email } = accounts.get(subject);
    callbackParameters.user = JSON.stringify({ name: { firstName: givenName }, email });
  });
  provider.on('refresh_token.destroyed', ({ accountId }) => {
    consentedSubjects.delete(accountId);
    revokedSubjects.push(accountId);
  });
  return issuer;
}

export function createProviderApp(options) {
  return express()
    .use('/google', createGoogleIssuer(options).router)
    .use('/apple', createAppleIssuer(options).router);
}
