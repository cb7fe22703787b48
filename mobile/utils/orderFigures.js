import {
  calculateProfit,
  calculateReward,
  calculateSettlement,
  canTransition,
} from '@naveta/rules';

/** Returns the number of bottles that `order` pays for, as far as it is known. */
export function getPayableCount({ declaredCount, actualCount, finalCount }) {
  return finalCount ?? calculateSettlement(declaredCount, actualCount ?? declaredCount).finalCount;
}

/** Returns the recycler's reward or the collector's estimated profit, in bani. */
export function calculateGain(order) {
  const count = getPayableCount(order);
  return order.role === 'recycler' ? calculateReward(count) : calculateProfit(count);
}

/** Returns the most urgent thing that `order` needs from the user, or null. */
export function getAttentionKind(order) {
  if (canTransition(order, 'confirm')) return 'confirm';
  if (order.pendingQuestion) return order.pendingQuestion;
  if (order.releaseRequested && canTransition(order, 'release')) return 'release_requested';
  return order.unreadMessageCount > 0 ? 'messages' : null;
}
