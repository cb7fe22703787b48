import axios from 'axios';
import { ApiError, isOfflineError, OFFLINE_CODE } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

const UNAVAILABLE_STATUSES = [502, 503, 504];
const NO_RESPONSE = { status: 0 };

/** Returns the ApiError that `response` stands for, or null if the request succeeded. */
function parseError({ status, data }) {
  if (status >= 200 && status < 400) return null;
  const body = data?.error;
  // A 503 with a more specific code reports one feature as unavailable, not the whole backend.
  const isBackendDown =
    UNAVAILABLE_STATUSES.includes(status) && (!body?.code || body.code === 'unavailable');
  if (status === 0 || isBackendDown) return new ApiError({ status, code: OFFLINE_CODE });
  return new ApiError({ code: 'unexpected_response', ...body, status });
}

/**
 * Resolves with the response, or with NO_RESPONSE after a network failure or `timeoutMs`.
 * The timer is ours because the `timeout` option of axios can fail to fire on Android.
 */
async function sendWithTimeout(http, { signal, timeoutMs = REQUEST_TIMEOUT_MS, ...config }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await http.request({ ...config, signal: controller.signal });
  } catch (error) {
    if (signal?.aborted || !axios.isAxiosError(error)) throw error;
    return NO_RESPONSE;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function createMethods(sendRequest, defaultOptions) {
  const send = (options) => sendRequest({ ...defaultOptions, ...options });
  const fetchBody = async (options) => (await send(options)).data;
  return {
    get: (url, options) => fetchBody({ ...options, method: 'get', url }),
    post: (url, data, options) => fetchBody({ ...options, method: 'post', url, data }),
    put: (url, data, options) => fetchBody({ ...options, method: 'put', url, data }),
    patch: (url, data, options) => fetchBody({ ...options, method: 'patch', url, data }),
    delete: (url, options) => fetchBody({ ...options, method: 'delete', url }),

    /** Conditional GET. Resolves with the body plus its `etag`, or with `cachedBody` on a 304. */
    async getIfChanged(url, cachedBody, options) {
      const headers = { 'If-None-Match': cachedBody?.etag };
      const response = await send({ ...options, method: 'get', url, headers });
      if (response.status === 304) return cachedBody;
      return { ...response.data, etag: response.headers.etag };
    },
  };
}

/**
 * Creates the app's only HTTP client. Its methods take `{ params, signal, timeoutMs }` as options,
 * resolve with the response body and reject with an ApiError.
 */
export function createApiClient({ baseUrl, adapter }) {
  const http = axios.create({ baseURL: baseUrl, adapter, validateStatus: null });
  const listeners = new Set();
  let sessionToken = null;
  let language;

  async function sendRequest({ token = sessionToken, idempotencyKey, headers, ...config }) {
    const response = await sendWithTimeout(http, {
      ...config,
      headers: {
        ...headers,
        'Accept-Language': language,
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': config.method === 'post' ? idempotencyKey : undefined,
      },
    });
    const error = parseError(response);
    // A late 401 for an earlier session's token must not end the current session.
    const isSessionRejected =
      error?.code === 'unauthorized' && token !== null && token === sessionToken;
    for (const listener of listeners) {
      listener.onReachability?.(!isOfflineError(error));
      if (isSessionRejected) listener.onUnauthorized?.();
    }
    if (error) throw error;
    return response;
  }

  return {
    ...createMethods(sendRequest),
    baseUrl,
    /** Returns the request methods with `options` (`token`, `idempotencyKey`) preset. */
    withOptions: (options) => createMethods(sendRequest, options),
    setToken(token) {
      sessionToken = token;
    },
    setLanguage(languageCode) {
      language = languageCode;
    },
    /** Adds a `{ onReachability?, onUnauthorized? }` listener and returns its remover. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
