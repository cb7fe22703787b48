export function requestSignInCode(client, { email }) {
  return client.post('/auth/code', { email });
}

/** `credentials` is `{ email, code, linkToken? }` or `{ providerCode, codeVerifier }`. */
export function createSession(client, credentials) {
  return client.post('/auth/session', credentials);
}

export function startProviderSignIn(client, { provider, codeChallenge }) {
  return client.post(`/auth/providers/${provider}/start`, { codeChallenge });
}

export function revokeAllSessions(client) {
  return client.delete('/auth/sessions');
}
