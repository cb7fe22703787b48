// A thread is the messages of an order's latest claim. Whoever may see the address may read it.

import {
  RuleError,
  assertOrderParty,
  canSeeAddress,
  canSendMessages,
  getMessageText,
  getOrderRole,
} from '@naveta/rules';

import { areUsersBlocked } from '../orders/blockedUsers.js';

export function getThreadFilter(order) {
  return { orderId: order.id, claimNumber: order.claimNumber };
}

function canReadThread(order, userId) {
  return canSeeAddress({ role: getOrderRole(order, userId), status: order.status });
}

/** Returns the order, or throws unless `userId` may read its thread. */
export async function getReadableOrder({ models }, { orderId, userId }) {
  const order = await models.Order.findByPk(orderId, { raw: true });
  if (!order) throw new RuleError('order_not_found');
  assertOrderParty(order, userId);
  if (!canReadThread(order, userId)) throw new RuleError('forbidden');
  return order;
}

/** A block closes the thread for both parties, and looks the same as any other closed thread. */
export async function isThreadOpen(context, order) {
  if (!canSendMessages(order)) return false;
  return !(await areUsersBlocked(context, order.recyclerId, order.collectorId));
}

export function toMessageView(message, { userId, language }) {
  return {
    id: message.id,
    own: message.senderId === userId,
    text: getMessageText(message, language),
    phrase: message.phrase,
    read: message.readAt !== null,
    createdAt: message.createdAt,
  };
}

export async function getThread(context, { orderId, userId, language }) {
  const order = await getReadableOrder(context, { orderId, userId });
  const messages = await context.models.Message.findAll({
    where: getThreadFilter(order),
    order: ['sequence'],
    raw: true,
  });
  return {
    messages: messages.map((message) => toMessageView(message, { userId, language })),
    canSend: await isThreadOpen(context, order),
  };
}

/**
 * The answer to a send that succeeded, now or before a replay. It has no text once the sender may
 * no longer read the message, or the message was erased.
 */
export async function getSentMessage({ models }, { id, createdAt, orderId, userId, language }) {
  const order = await models.Order.findByPk(orderId, { raw: true });
  const message =
    canReadThread(order, userId) &&
    (await models.Message.findOne({ where: { id, ...getThreadFilter(order) }, raw: true }));
  if (message) return toMessageView(message, { userId, language });
  return { id, own: true, text: '', phrase: null, read: false, createdAt };
}
