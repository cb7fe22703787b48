import { AxiosError, CanceledError } from 'axios';

import { matchRoute } from './router.js';

function toRequest(config) {
  const url = new URL(config.url, 'http://localhost');
  const parameters = [...url.searchParams, ...Object.entries(config.params ?? {})];
  const headers = Object.entries(config.headers.toJSON());
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(
      parameters
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, String(value)]),
    ),
    body: config.data ? JSON.parse(config.data) : {},
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
  };
}

function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function waitForAbort(config) {
  return new Promise((_resolve, reject) => {
    config.signal?.addEventListener('abort', () => reject(new CanceledError(undefined, config)));
  });
}

/** Wraps `handleRequest` in an axios adapter, with switches for the faults of a mobile network. */
export function createNetwork(handleRequest) {
  const requests = [];
  const droppedRouteKeys = [];
  let isOffline = false;
  let isHanging = false;

  async function sendRequest(config) {
    if (isOffline) throw createNetworkError(config);
    const request = toRequest(config);
    requests.push(request);
    if (isHanging) return waitForAbort(config);

    const response = { ...(await handleRequest(request)), config };
    const droppedIndex = droppedRouteKeys.findIndex((key) => matchRoute(key, request));
    if (droppedIndex !== -1) {
      droppedRouteKeys.splice(droppedIndex, 1);
      throw createNetworkError(config);
    }
    if (config.validateStatus && !config.validateStatus(response.status)) {
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
    }
    return response;
  }

  return {
    adapter: sendRequest,
    /** Every request that reached the backend, as `{ method, path, query, body, headers }`. */
    requests,
    /** While true, requests fail before they reach the backend. */
    setOffline(value) {
      isOffline = value;
    },
    /** While true, requests are recorded but never handled, and end only when aborted. */
    setHanging(value) {
      isHanging = value;
    },
    /** The next request to `routeKey` takes effect, and its response is lost. */
    dropNextReply(routeKey) {
      droppedRouteKeys.push(routeKey);
    },
  };
}
