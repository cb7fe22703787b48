export const OFFLINE_CODE = 'offline';

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, field, details }) {
    super(message ?? `Request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.details = details;
    this.serverMessage = message;
  }
}

export function isOfflineError(error) {
  return error?.code === OFFLINE_CODE;
}

/** Returns true if the server refused the request, which proves that it had no effect. */
export function isClientError(error) {
  return error?.status >= 400 && error.status < 500;
}

/**
 * Returns true if repeating the request would be refused too. A 429 is not final: the server sends
 * it before it looks up the Idempotency-Key, so it says nothing about an earlier attempt.
 */
export function isFinalRefusal(error) {
  return isClientError(error) && error.status !== 429;
}
