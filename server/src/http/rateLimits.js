import { MINUTE_MS, RuleError } from '@naveta/rules';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { isInTransaction } from '../db/transactions.js';
import { computeHmac } from '../secrets.js';

// A limit is `{ name, points, durationSeconds, perProcess }`. Counters live in PostgreSQL, where
// all processes share them. `perProcess` ones only shed floods, and keep reads free of writes.
export const READ_LIMIT = { name: 'read', points: 1200, durationSeconds: 60, perProcess: true };
export const PUBLIC_LIMIT = {
  name: 'public',
  points: 12_000,
  durationSeconds: 60,
  perProcess: true,
};
export const WRITE_LIMIT = { name: 'write', points: 300, durationSeconds: 60 };

export function createRateLimitError(now, waitMs) {
  // The message shows whole minutes, so the time is rounded up.
  const retryAt = new Date(Math.ceil((now.getTime() + waitMs) / MINUTE_MS) * MINUTE_MS);
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new RuleError('rate_limited', {
    details: { retryAfterSeconds, retryAt: retryAt.toISOString() },
  });
}

export function createRateLimiter({ sequelize, settings, clock }) {
  const limitersByName = new Map();

  function createLimiter({ name, points, durationSeconds, perProcess }) {
    const options = { keyPrefix: name, points, duration: durationSeconds };
    if (perProcess) return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: sequelize,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  async function callLimiter(method, limit, key) {
    // The limiter takes a connection of its own, which could exhaust the pool under a transaction.
    if (isInTransaction()) throw new Error(`Rate limit "${limit.name}" was used in a transaction`);
    if (!limitersByName.has(limit.name)) limitersByName.set(limit.name, createLimiter(limit));
    // Keys include e-mail and IP addresses, which must not be stored as they are.
    const storedKey = limit.perProcess ? key : computeHmac(settings.APP_SECRET, 'rate-limit', key);
    try {
      await limitersByName.get(limit.name)[method](storedKey);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        throw createRateLimitError(clock.now(), rejection.msBeforeNext);
      }
      throw new RuleError('unavailable', { cause: rejection });
    }
  }

  return {
    /** Counts one use of `limit` by `key`, and throws `rate_limited` past it. */
    consume: (limit, key) => callLimiter('consume', limit, key),
    /** Takes one use back. */
    refund: (limit, key) => callLimiter('reward', limit, key),
    reset: (limit, key) => callLimiter('delete', limit, key),
  };
}
