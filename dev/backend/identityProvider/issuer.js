import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express from 'express';
import Provider, { interactionPolicy } from 'oidc-provider';

import { renderLoginPage } from './loginPage.js';
import { MapAdapter } from './MapAdapter.js';

const LIFETIME_SECONDS = 3600;
const EXPIRING_MODELS = [
  'AccessToken',
  'Grant',
  'IdToken',
  'Interaction',
  'RefreshToken',
  'Session',
];

const { privateKey: signingKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createPolicy() {
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }));
  return policy;
}

/** The page has no field for `subject` or `hostedDomain`; tests post them. */
function readAccount(form) {
  return {
    subject: form.subject ?? `subject-of-${form.email}`,
    email: form.email || undefined,
    isEmailVerified: form.isEmailVerified === 'true',
    givenName: form.givenName || undefined,
    hostedDomain: form.hostedDomain,
  };
}

/** An oidc-provider with one `client`, whose login page accepts any account that is typed in. */
export function createIssuer({ title, issuerUrl, client, getClaims, configuration }) {
  const accounts = new Map();
  const provider = new Provider(issuerUrl, {
    adapter: MapAdapter,
    clients: [{ ...client, token_endpoint_auth_method: 'client_secret_post' }],
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    // The browser never sends the session cookie back, so every sign-in asks for an account.
    cookies: { keys: [randomUUID()], long: { path: '/unused', sameSite: 'lax' } },
    conformIdTokenClaims: false,
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    interactions: {
      policy: createPolicy(),
      url: (context, { uid }) => `${issuerUrl}/login/${uid}`,
    },
    ttl: Object.fromEntries(EXPIRING_MODELS.map((name) => [name, LIFETIME_SECONDS])),
    findAccount: (context, subject) => ({
      accountId: subject,
      claims: () => ({ sub: subject, ...getClaims(accounts.get(subject)) }),
    }),
    ...configuration,
  });

  async function approveLogin(request, response) {
    const { params } = await provider.interactionDetails(request, response);
    const account = readAccount(request.body);
    accounts.set(account.subject, account);
    const grant = new provider.Grant({ accountId: account.subject, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    return {
      select_account: {},
      login: { accountId: account.subject },
      consent: { grantId: await grant.save() },
    };
  }

  async function finishLogin(request, response) {
    const isCancelled = request.body.action === 'cancel';
    const result = isCancelled ? { error: 'access_denied' } : await approveLogin(request, response);
    await provider.interactionFinished(request, response, result);
  }

  const router = express
    .Router()
    .get('/login/:uid', (request, response) => response.send(renderLoginPage(title)))
    .post('/login/:uid', express.urlencoded(), finishLogin)
    .use(provider.callback());
  return { provider, accounts, router };
}
