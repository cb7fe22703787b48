import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { assertSuccess } from '../support/assertions.js';
import { createHttpClient } from '../support/httpClient.js';

export function createEmail(domain = 'example.com') {
  return `user-${randomUUID()}@${domain}`;
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Asks for a code, and returns the one that was mailed. */
export async function requestCode(server, email) {
  assertSuccess(await server.anonymous.post('/auth/code', { email }));
  return server.mailbox.findSignInCode(email);
}

/** Returns the user and `token`, with an HTTP client's methods. */
export async function signInByEmail(server, email, extraFields) {
  const code = await requestCode(server, email);
  const response = await server.anonymous.post('/auth/session', { email, code, ...extraFields });
  const { token, user } = assertSuccess(response);
  return { ...user, token, ...createHttpClient(server.url, token) };
}

export async function startProviderFlow(server, provider) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const response = await server.anonymous.post(`/auth/providers/${provider}/start`, {
    codeChallenge,
  });
  return { codeVerifier, authorizationUrl: new URL(assertSuccess(response).authorizationUrl) };
}

/** Returns a `fetch` that keeps cookies and follows no redirect. */
function createCookieFetch() {
  const cookies = new Map();
  return async (url, options) => {
    const headers = { Cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { ...options, headers, redirect: 'manual' });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    return response;
  };
}

/** Reads the callback out of a redirect, or out of the page that posts it as a form. */
async function readCallback(response) {
  if (response.headers.has('location')) {
    const { pathname, searchParams } = new URL(response.headers.get('location'));
    return { method: 'GET', path: pathname, parameters: Object.fromEntries(searchParams) };
  }
  const html = await response.text();
  const inputs = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  return {
    method: 'POST',
    path: new URL(/action="([^"]+)"/.exec(html)[1]).pathname,
    parameters: Object.fromEntries(
      inputs.map(([, name, value]) => [name, value.replaceAll('&quot;', '"')]),
    ),
  };
}

/** Submits the provider's login page. Returns the callback that a browser would then send. */
export async function logInAtProvider(authorizationUrl, form) {
  const fetchWithCookies = createCookieFetch();
  const authorization = await fetchWithCookies(authorizationUrl);
  const login = await fetchWithCookies(authorization.headers.get('location'), {
    method: 'POST',
    body: new URLSearchParams({ isEmailVerified: true, ...form }),
  });
  return readCallback(await fetchWithCookies(login.headers.get('location')));
}

/** Returns the query parameters of the deep link that the backend redirects to. */
export async function sendCallback(server, { method, path, parameters }) {
  const formOptions = {
    rawBody: String(new URLSearchParams(parameters)),
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  };
  const options = method === 'GET' ? { query: parameters } : formOptions;
  const response = await server.anonymous.sendRequest(method, path, options);
  return Object.fromEntries(new URL(response.headers.get('location')).searchParams);
}

/** Runs a provider sign-in up to its last request, and returns that request's body. */
export async function getProviderCredentials(server, provider, form) {
  const { authorizationUrl, codeVerifier } = await startProviderFlow(server, provider);
  const { providerCode } = await sendCallback(
    server,
    await logInAtProvider(authorizationUrl, form),
  );
  return { providerCode, codeVerifier };
}

/** Returns the response of POST /auth/session, whatever its status. */
export async function signInByProvider(server, provider, form) {
  return server.anonymous.post(
    '/auth/session',
    await getProviderCredentials(server, provider, form),
  );
}
