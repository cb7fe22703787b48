// A route is `{ handle, present?, status?, isPublic?, getEtag? }` under a key such as
// 'POST /orders/:id/claim'. `handle(request)` acts, and returns a result or throws a RuleError.
// `present(result, request)` builds the body, and runs again when a request is replayed.

import { ERRORS, RuleError } from '@naveta/rules';

import { findUser } from './store.js';

const FIRST_RETRYABLE_STATUS = 429;

/** Returns the path parameters if `routeKey` matches the request, else null. */
export function matchRoute(routeKey, { method, path }) {
  const pattern = new RegExp(`^${routeKey.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function findRoute(routes, request) {
  const literalKey = `${request.method} ${request.path}`;
  const routeKey = routes[literalKey]
    ? literalKey
    : Object.keys(routes).find((key) => matchRoute(key, request));
  if (!routeKey) throw new RuleError('not_found');
  return { route: routes[routeKey], params: matchRoute(routeKey, request) };
}

/** `message` is the template itself: the app builds its own text from `code` and `details`. */
function toErrorResponse({ status, code, field, details }, { headers }) {
  const language = headers['accept-language']?.startsWith('ro') ? 'ro' : 'en';
  const error = { code, message: ERRORS[code][language], field, details };
  return { status, headers: {}, data: { error } };
}

/** Returns a function from `{ method, path, query, body, headers }` to `{ status, headers, data }`. */
export function createRouter(store, routes) {
  const outcomesByKey = new Map();

  function handleOnce(route, request) {
    const idempotencyKey = request.headers['idempotency-key'];
    if (request.method !== 'POST' || !request.user || !idempotencyKey) return route.handle(request);

    const key = `${request.user.id} ${idempotencyKey}`;
    const fingerprint = JSON.stringify([request.path, request.body]);
    if (!outcomesByKey.has(key)) {
      // The promise holds a refusal too, which a replay must repeat.
      const result = new Promise((resolve) => resolve(route.handle(request)));
      result.catch((error) => error.status >= FIRST_RETRYABLE_STATUS && outcomesByKey.delete(key));
      outcomesByKey.set(key, { fingerprint, result });
    }
    const outcome = outcomesByKey.get(key);
    if (outcome.fingerprint !== fingerprint) throw new RuleError('idempotency_key_reused');
    return outcome.result;
  }

  async function dispatchRequest(rawRequest) {
    const { route, params } = findRoute(routes, rawRequest);
    const token = rawRequest.headers.authorization?.replace('Bearer ', '');
    const user = findUser(store, store.userIdsByToken.get(token));
    if (!user && !route.isPublic) throw new RuleError('unauthorized');

    const request = { ...rawRequest, params, store, token, user };
    const headers = route.getEtag ? { etag: route.getEtag(request) } : {};
    if (headers.etag && headers.etag === request.headers['if-none-match']) {
      return { status: 304, headers };
    }
    const result = await handleOnce(route, request);
    const data = route.present ? route.present(result, request) : result;
    return { status: route.status ?? 200, headers, data };
  }

  return async function handleRequest(request) {
    const response = await dispatchRequest(request).catch((error) => {
      if (!(error instanceof RuleError)) throw error;
      return toErrorResponse(error, request);
    });
    // Serialization turns Dates into strings, and keeps stored records out of the caller's reach.
    return { ...response, data: JSON.parse(JSON.stringify(response.data ?? '')) };
  };
}
