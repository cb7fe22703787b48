import { RuleError } from '@naveta/rules';
import { Transaction } from 'sequelize';

import { assertInTransaction } from '../db/transactions.js';

/**
 * Locks users until the transaction ends, and returns a Map from id to user. Null ids are skipped.
 *
 * Every transaction locks its order, deposit or withdrawal first, and then all of its users in one
 * call, which sorts them by id. FOR UPDATE would deadlock against foreign key checks.
 */
export async function lockUsers({ models }, userIds) {
  assertInTransaction('lockUsers');
  const users = await models.User.findAll({
    where: { id: userIds.filter(Boolean) },
    order: ['id'],
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  return new Map(users.map((user) => [user.id, user]));
}

export async function lockUser(context, userId) {
  return (await lockUsers(context, [userId])).get(userId);
}

/** Locks the caller. Throws if the account was deleted while the request was in flight. */
export async function lockCaller(context, userId) {
  const user = await lockUser(context, userId);
  if (user.deletedAt) throw new RuleError('unauthorized');
  return user;
}

/** A suspended user can finish current orders, but cannot start an order or move money. */
export function assertUserActive(user) {
  if (user.deletedAt) throw new RuleError('unauthorized');
  if (user.suspendedAt) throw new RuleError('account_suspended');
}
