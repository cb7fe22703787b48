import { Op, Transaction } from 'sequelize';

import { lockUser } from '../../users/locks.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { applyTransition } from '../orders/applyTransition.js';

async function setSuspensionTime(context, userId, suspendedAt) {
  const user = await lockUser(context, userId);
  await user.update({ suspendedAt });
  const kind = suspendedAt ? 'account_suspended' : 'account_reinstated';
  await notifyUser(context, user, { kind, mail: 'always' });
}

/**
 * Makes the next step of a suspension: marks the user, or cancels one open order, or releases one
 * unfetched claim. Each step needs its own transaction, because an order is always locked before
 * its users. Returns true once no step is left.
 */
export async function advanceSuspension(context, userId) {
  const { Order, User } = context.models;
  const { suspendedAt } = await User.findByPk(userId);
  if (!suspendedAt) {
    await setSuspensionTime(context, userId, context.clock.now());
    return false;
  }

  const order = await Order.findOne({
    where: {
      endedAt: null,
      [Op.or]: [
        { recyclerId: userId, status: 'open' },
        { collectorId: userId, status: 'claimed' },
      ],
    },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!order) return true;
  const action = order.status === 'open' ? 'cancel' : 'release';
  await applyTransition(context, order, action, { actorRole: 'operator' });
  return false;
}

export function reinstateUser(context, userId) {
  return setSuspensionTime(context, userId, null);
}
