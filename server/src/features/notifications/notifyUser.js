import { assertInTransaction } from '../../db/transactions.js';
import { incrementRevisions } from '../../users/revision.js';
import { enqueueMail } from '../mail/outbox.js';

/**
 * Writes a notification for `user`, a locked User, in the event's transaction. Its text is the
 * translation `notices.<kind>.text`. `params` must hold no address and no other person's data.
 *
 * `mail` is 'never', 'optional' (the user can switch it off) or 'always' (security and money).
 */
export async function notifyUser(
  context,
  user,
  { kind, params = {}, orderId = null, mail = 'never' },
) {
  assertInTransaction('notifyUser');
  if (user.deletedAt) return;

  const userId = user.id;
  const createdAt = context.clock.now();
  await context.models.Notification.create({ userId, orderId, kind, params, createdAt });
  await incrementRevisions(context, [userId]);
  if (mail === 'always' || (mail === 'optional' && user.orderMailEnabled)) {
    await enqueueMail(context, { userId, kind, params });
  }
}
