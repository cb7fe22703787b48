import { DAY_MS, HOUR_MS } from '@naveta/rules';

import { notifyUser } from '../notifications/notifyUser.js';
import { lockParties } from './locks.js';

const UNCLAIMED_REMINDER_DELAY_MS = 3 * DAY_MS;

/** Who is reminded in each status, and how long before its deadline. */
const REMINDERS = {
  open: { kind: 'still_available', role: 'recycler' },
  claimed: { kind: 'pickup_reminder', role: 'collector', leadTimeMs: 4 * HOUR_MS },
  picked_up: { kind: 'confirmation_reminder', role: 'recycler', leadTimeMs: 12 * HOUR_MS },
};

export function calculateReminderTime({ status, deadlineAt }, now) {
  if (status === 'open') return new Date(now.getTime() + UNCLAIMED_REMINDER_DELAY_MS);
  return deadlineAt && new Date(deadlineAt.getTime() - REMINDERS[status].leadTimeMs);
}

/** `order` is locked and its reminder is due. */
export async function sendReminder(context, order) {
  const pendingQuestion = order.status === 'open' ? 'still_available' : order.pendingQuestion;
  await order.update({ reminderAt: null, pendingQuestion });
  const isPastDeadline = order.deadlineAt && order.deadlineAt <= context.clock.now();
  if (isPastDeadline) return;

  const { kind, role } = REMINDERS[order.status];
  const { declaredCount, actualCount, deadlineAt } = order;
  const parties = await lockParties(context, order);
  await notifyUser(context, parties[role], {
    kind,
    params: { declaredCount, actualCount, deadlineAt },
    orderId: order.id,
    mail: 'optional',
  });
}
