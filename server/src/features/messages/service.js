import { MAX_SENT_MESSAGES, MINUTE_MS, RuleError, assertOrderParty } from '@naveta/rules';
import { Op } from 'sequelize';

import { lockUsers } from '../../users/locks.js';
import { incrementRevisions } from '../../users/revision.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { lockOrder, lockParties } from '../orders/locks.js';
import { getReadableOrder, getThreadFilter, isThreadOpen } from './threads.js';

export const NOTICE_KIND = 'message';
const UNREAD_MAIL_DELAY_MS = 5 * MINUTE_MS;

function calculateMailTime(now) {
  return new Date(now.getTime() + UNREAD_MAIL_DELAY_MS);
}

function getUnreadFilter(order, recipientId) {
  return { ...getThreadFilter(order), recipientId, readAt: null };
}

async function assertCanSend(context, order, userId) {
  assertOrderParty(order, userId);
  if (!(await isThreadOpen(context, order))) throw new RuleError('messages_closed');

  const sentCount = await context.models.Message.count({
    where: { ...getThreadFilter(order), senderId: userId },
  });
  if (sentCount >= MAX_SENT_MESSAGES) {
    throw new RuleError('message_limit', { details: { max: MAX_SENT_MESSAGES } });
  }
}

/** An order keeps one such notification for each party, which moves to the top of their list. */
async function replaceNotification(context, order, recipient) {
  await context.models.Notification.destroy({
    where: { orderId: order.id, kind: NOTICE_KIND, userId: recipient.id },
  });
  const params = { declaredCount: order.declaredCount };
  await notifyUser(context, recipient, { kind: NOTICE_KIND, orderId: order.id, params });
}

/** Sends either `text` or `phrase` to the other party. Returns `{ id, createdAt }`. */
export async function sendMessage(context, { orderId, userId, text, phrase }) {
  const { Message } = context.models;
  const order = await lockOrder(context, orderId);
  await assertCanSend(context, order, userId);
  const { recycler, collector } = await lockParties(context, order);
  const recipient = recycler.id === userId ? collector : recycler;

  const createdAt = context.clock.now();
  const unreadCount = await Message.count({ where: getUnreadFilter(order, recipient.id) });
  const { id } = await Message.create({
    ...getThreadFilter(order),
    senderId: userId,
    recipientId: recipient.id,
    text,
    phrase,
    createdAt,
    mailDueAt: unreadCount === 0 ? calculateMailTime(createdAt) : null,
  });
  await incrementRevisions(context, [userId]);
  await replaceNotification(context, order, recipient);
  return { id, createdAt };
}

/** Marks the user's received messages as read, up to and including `messageId`. */
export async function markMessagesRead(context, { orderId, userId, messageId }) {
  const { Message, Notification } = context.models;
  const order = await getReadableOrder(context, { orderId, userId });
  const unreadFilter = getUnreadFilter(order, userId);
  const lastReadMessage = await Message.findOne({ where: { ...unreadFilter, id: messageId } });
  if (!lastReadMessage) return;

  const partyIds = [userId, lastReadMessage.senderId];
  await lockUsers(context, partyIds);
  await incrementRevisions(context, partyIds);
  const now = context.clock.now();
  await Message.update(
    { readAt: now, mailDueAt: null },
    { where: { ...unreadFilter, sequence: { [Op.lte]: lastReadMessage.sequence } } },
  );

  const firstUnreadMessage = await Message.findOne({ where: unreadFilter, order: ['sequence'] });
  if (firstUnreadMessage) {
    await firstUnreadMessage.update({ mailDueAt: calculateMailTime(now) });
  } else {
    await Notification.update({ read: true }, { where: { orderId, kind: NOTICE_KIND, userId } });
  }
}
