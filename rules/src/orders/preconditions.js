import { RuleError } from '../errors/RuleError.js';
import { MAX_CLAIMED_ORDERS, MAX_OPEN_ORDERS, MAX_RELEASES, RELEASE_WINDOW_MS } from '../limits.js';
import { calculateAvailable, calculateCost } from '../money/rates.js';

export function assertCanPost({ user, openOrderCount }) {
  if (user.activeRole !== 'recycler') throw new RuleError('recycler_role_required');
  if (openOrderCount >= MAX_OPEN_ORDERS) {
    throw new RuleError('open_order_limit', { details: { max: MAX_OPEN_ORDERS } });
  }
}

/** Checks the order's side of a claim. `version` is the one that the collector last saw. */
export function assertOrderClaimable({ order, userId, version }) {
  if (order.recyclerId === userId) throw new RuleError('own_order');
  if (order.status !== 'open' || order.version !== version) throw new RuleError('order_taken');
}

/** Checks the collector's side of a claim. `releaseTimes` are Dates, newest first. */
export function assertCanClaim({ order, user, claimedOrderCount, releaseTimes, now }) {
  if (user.activeRole !== 'collector') throw new RuleError('collector_role_required');

  if (releaseTimes.length >= MAX_RELEASES) {
    const until = new Date(releaseTimes[MAX_RELEASES - 1].getTime() + RELEASE_WINDOW_MS);
    if (until > now) {
      throw new RuleError('release_limit', {
        details: { max: MAX_RELEASES, until: until.toISOString() },
      });
    }
  }

  if (claimedOrderCount >= MAX_CLAIMED_ORDERS) {
    throw new RuleError('claim_limit', { details: { max: MAX_CLAIMED_ORDERS } });
  }
  assertFundsAvailable(user, calculateCost(order.declaredCount));
}

export function assertFundsAvailable(wallet, neededBani) {
  const availableBani = calculateAvailable(wallet);
  if (availableBani < neededBani) {
    throw new RuleError('insufficient_funds', { details: { neededBani, availableBani } });
  }
}
