import { RuleError } from '../errors/RuleError.js';
import { getOrderRole } from '../orders/transitions.js';

/** Throws unless `userId` is the order's recycler or its current collector. */
export function assertOrderParty(order, userId) {
  if (getOrderRole(order, userId) !== 'stranger') return;
  throw new RuleError(order.status === 'open' ? 'forbidden' : 'order_not_found');
}
