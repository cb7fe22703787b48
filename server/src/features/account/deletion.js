import { RuleError, assertRemainderForfeited } from '@naveta/rules';

import { selectRows } from '../../db/query.js';
import { lockCaller } from '../../users/locks.js';

// Erasure updates these orders, and every transaction locks orders before users.
const LOCK_ORDERS_SQL = `
  SELECT FROM orders WHERE recycler_id = $userId OR collector_id = $userId
  ORDER BY id FOR NO KEY UPDATE`;

/** The row itself stays, with any remainder as its balance, because the ledger refers to it. */
const ERASED_USER_FIELDS = {
  email: null,
  displayName: '',
  activeRole: null,
  iban: null,
  holderName: null,
  pushToken: null,
};

/** Returns a RuleError for each reason that makes the deletion of `user` wait. */
async function listDeletionBlockers(context, user) {
  const blockersByCode = new Map();
  for (const feature of context.features) {
    try {
      await feature.assertUserDeletable?.(context, user);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      blockersByCode.set(error.code, error);
    }
  }
  return [...blockersByCode.values()];
}

export async function getDeletionStatus(context, userId) {
  const user = await context.models.User.findByPk(userId);
  const blockers = await listDeletionBlockers(context, user);
  return {
    balanceBani: user.balanceBani,
    blockers: blockers.map(({ code, details }) => ({ code, details })),
  };
}

/**
 * Posting, claiming, depositing and withdrawing all lock the user too. So each of them either
 * commits first and blocks the deletion, or waits and then finds the account deleted.
 */
export async function deleteAccount(context, { userId, forfeitBani }) {
  await selectRows(context, LOCK_ORDERS_SQL, { userId });
  const user = await lockCaller(context, userId);
  const [blocker] = await listDeletionBlockers(context, user);
  if (blocker) throw blocker;
  assertRemainderForfeited(user, forfeitBani);

  for (const feature of context.features) await feature.eraseUserData?.(context, userId);
  await user.update({ ...ERASED_USER_FIELDS, deletedAt: context.clock.now() });
}
