import { FEATURES } from '../../src/features/index.js';
import { listRoutes } from '../../src/http/createApp.js';
import { errorSchema } from '../../src/http/openApi.js';

function findRoute(method, pathname) {
  const routes = listRoutes(FEATURES).filter((route) => route.method === method.toLowerCase());
  const matchesPattern = (route) =>
    new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname);
  return routes.find((route) => route.path === pathname) ?? routes.find(matchesPattern);
}

/** Every JSON answer in every test is checked against the schema that the OpenAPI file shows. */
function assertMatchesSchema(method, url, response, body) {
  const schema = response.ok ? findRoute(method, url.pathname).response : errorSchema;
  schema.parse(body);
}

/**
 * Each call resolves to `{ status, headers, body }`. Options are `query`, `headers`,
 * `idempotencyKey`, and `rawBody` to send bytes as they are. Redirects are not followed.
 */
export function createHttpClient(baseUrl, token) {
  async function sendRequest(
    method,
    path,
    { body, rawBody, query = {}, headers, idempotencyKey } = {},
  ) {
    const url = new URL(path, baseUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, value);
    }
    const response = await fetch(url, {
      method,
      redirect: 'manual',
      body: rawBody ?? JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const responseBody = isJson ? await response.json() : await response.text();
    if (isJson) assertMatchesSchema(method, url, response, responseBody);
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    sendRequest,
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, body, options) => sendRequest('POST', path, { ...options, body }),
    patch: (path, body, options) => sendRequest('PATCH', path, { ...options, body }),
    delete: (path, options) => sendRequest('DELETE', path, options),
  };
}
