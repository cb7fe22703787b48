import { RuleError } from '@naveta/rules';
import { Transaction } from 'sequelize';

import { assertInTransaction } from '../../db/transactions.js';
import { lockUsers } from '../../users/locks.js';

/** Locks an order until the transaction ends. Call it before locking any user. */
export async function lockOrder({ models }, orderId) {
  assertInTransaction('lockOrder');
  const order = await models.Order.findByPk(orderId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
  if (!order) throw new RuleError('order_not_found');
  return order;
}

/** Locks the users of a locked order, and returns `{ recycler, collector }`. */
export async function lockParties(context, { recyclerId, collectorId }) {
  const users = await lockUsers(context, [recyclerId, collectorId]);
  return { recycler: users.get(recyclerId), collector: users.get(collectorId) ?? null };
}
