import { calculateCost, calculateReward, planTransition } from '@naveta/rules';

import { postLedgerEvent } from '../../ledger/ledger.js';
import { incrementRevisions } from '../../users/revision.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { lockParties } from './locks.js';
import { calculateReminderTime } from './reminders.js';

function buildNotice(order, eventKind, role) {
  const { declaredCount, actualCount, finalCount, deadlineAt } = order;
  const isShortPickup = eventKind === 'picked_up' && actualCount < declaredCount;
  const billedCount = finalCount ?? declaredCount;
  return {
    kind: eventKind,
    orderId: order.id,
    mail: 'optional',
    params: {
      variant: isShortPickup ? 'short' : role,
      declaredCount,
      actualCount,
      finalCount,
      deadlineAt,
      amountBani: role === 'recycler' ? calculateReward(billedCount) : calculateCost(billedCount),
    },
  };
}

/**
 * Makes one move of the transition table on a locked order: its new state, its event, its money
 * and its notifications. Users, deadlines and operator decisions all go through here.
 *
 * `details` holds the optional `actorId`, `actorRole`, `count` and `reason` of the event.
 */
export async function applyTransition(context, order, action, details = {}) {
  const { models, clock } = context;
  const now = clock.now();
  const { changes, event, ledgerEvent, recipients } = planTransition(order.get(), action, {
    ...details,
    now,
  });
  const { recyclerId } = order;
  const { collectorId } = event;
  const parties = await lockParties(context, { recyclerId, collectorId });

  await order.update({ ...changes, reminderAt: calculateReminderTime(changes, now) });
  await models.OrderEvent.create({ ...event, orderId: order.id });
  if (ledgerEvent) await postLedgerEvent(context, { ...ledgerEvent, orderId: order.id });
  if (order.status === 'completed') {
    await models.User.increment('completedPickupCount', {
      where: { id: [recyclerId, collectorId] },
    });
  }
  await incrementRevisions(context, [recyclerId, collectorId]);
  for (const { role } of recipients) {
    await notifyUser(context, parties[role], buildNotice(order, event.kind, role));
  }

  // The order of a suspended recycler does not return to the map.
  if (order.status === 'open' && parties.recycler.suspendedAt) {
    await applyTransition(context, order, 'cancel', { actorRole: 'operator' });
  }
}
