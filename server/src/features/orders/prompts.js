// Requests and answers between the parties that change no status.

import { RuleError, assertOrderAccess } from '@naveta/rules';

import { incrementRevisions } from '../../users/revision.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { fileReport } from '../trust/reports.js';
import { lockOrder, lockParties } from './locks.js';
import { calculateReminderTime } from './reminders.js';

/** The recycler asks the collector to release the claim. The collector is told once. */
export async function requestRelease(context, { orderId, userId }) {
  const order = await lockOrder(context, orderId);
  assertOrderAccess(order, userId, { actor: 'recycler', from: 'claimed' });
  if (order.releaseRequested) return;

  const { collector } = await lockParties(context, order);
  const kind = 'release_requested';
  await order.update({ releaseRequested: true });
  await context.models.OrderEvent.create({
    orderId,
    kind,
    actorRole: 'recycler',
    actorId: userId,
    collectorId: collector.id,
    createdAt: context.clock.now(),
  });
  await incrementRevisions(context, [userId]);
  const params = { declaredCount: order.declaredCount };
  await notifyUser(context, collector, { kind, params, orderId, mail: 'optional' });
}

/** The recycler answers the order's `pendingQuestion`. */
export async function answerQuestion(context, { orderId, userId, question, answer }) {
  const order = await lockOrder(context, orderId);
  assertOrderAccess(order, userId, { actor: 'recycler', from: order.status });
  if (order.pendingQuestion !== question) throw new RuleError('order_changed');

  const reminderAt =
    order.status === 'open' ? calculateReminderTime(order, context.clock.now()) : order.reminderAt;
  await order.update({ pendingQuestion: null, reminderAt });
  await incrementRevisions(context, [userId]);
  if (question === 'bottles_taken' && answer) {
    const reportedId = order.previousCollectorId;
    await fileReport(context, { orderId, reporterId: userId, reportedId, kind: question });
  }
}
