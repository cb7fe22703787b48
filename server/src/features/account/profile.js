import { getIbanEnding } from '@naveta/rules';

import { lockCaller, lockUsers } from '../../users/locks.js';
import { incrementRevisions } from '../../users/revision.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { assertCanLeaveRole, listCounterpartyIds } from '../orders/userData.js';

/** Sends the security mail if `iban` differs from that of `user`, who is locked. Null removes it. */
export async function notifyIbanChange(context, user, iban) {
  if (iban === user.iban) return;
  const params = iban ? { ibanEnding: getIbanEnding(iban) } : { variant: 'removed' };
  await notifyUser(context, user, { kind: 'iban_changed', params, mail: 'always' });
}

/** `changes` is the validated body of PATCH /me. */
export async function updateProfile(context, userId, changes) {
  const { displayName, activeRole, iban } = changes;
  // Listed once, since locking a counterparty after the caller could deadlock. One whose claim
  // commits meanwhile sees the new name with the order's next change.
  const counterpartyIds = displayName ? await listCounterpartyIds(context, userId) : [];
  const affectedUserIds = [userId, ...counterpartyIds];

  await lockUsers(context, affectedUserIds);
  const user = await lockCaller(context, userId);
  if (activeRole && activeRole !== user.activeRole) await assertCanLeaveRole(context, user);
  if (iban !== undefined) await notifyIbanChange(context, user, iban);
  await user.update(changes);
  await incrementRevisions(context, affectedUserIds);
}
