import {
  MESSAGE_TEXT_FIELD,
  RuleError,
  assertOrderParty,
  canSeeAddress,
  canSendMessages,
  getMessageText,
  getOrderRole,
  parseText,
} from '@naveta/rules';

import { getOrder, insertNotification } from '../orderRecords.js';
import { incrementRevisions } from '../store.js';
import { unwrapField } from '../validation.js';
import { areUsersBlocked } from './trust.js';

function getThread({ store, user, params }) {
  const order = getOrder(store, params.id);
  assertOrderParty(order, user.id);
  order.messagesByClaimNumber ??= {};
  const messages = (order.messagesByClaimNumber[order.claimNumber] ??= []);
  const partyIds = [order.recyclerId, order.collectorId];
  const canSend = canSendMessages(order) && !areUsersBlocked(store, partyIds);
  return { order, messages, partyIds, canSend };
}

function updateUnreadCounts(store, { order, messages, partyIds }) {
  for (const userId of partyIds) {
    const unreadMessages = messages.filter(({ senderId, read }) => senderId !== userId && !read);
    order.unreadMessageCountsByUserId[userId] = unreadMessages.length;
  }
  incrementRevisions(store, partyIds);
}

function presentMessage({ senderId, ...message }, { user }) {
  return { ...message, own: senderId === user.id, text: getMessageText(message, user.language) };
}

export const messageRoutes = {
  'GET /orders/:id/messages': {
    handle(request) {
      const { order, messages, canSend } = getThread(request);
      const role = getOrderRole(order, request.user.id);
      if (!canSeeAddress({ role, status: order.status })) throw new RuleError('forbidden');
      return { messages: messages.map((message) => presentMessage(message, request)), canSend };
    },
  },

  'POST /orders/:id/messages': {
    status: 201,
    present: presentMessage,
    handle(request) {
      const { store, user, body } = request;
      const thread = getThread(request);
      if (!thread.canSend) throw new RuleError('messages_closed');
      const message = {
        id: store.createId(),
        senderId: user.id,
        text: body.phrase ? null : unwrapField('text', parseText(body.text, MESSAGE_TEXT_FIELD)),
        phrase: body.phrase ?? null,
        read: false,
        createdAt: store.clock.now(),
      };
      thread.messages.push(message);
      updateUnreadCounts(store, thread);
      const userId = thread.partyIds.find((id) => id !== user.id);
      insertNotification(store, { userId, order: thread.order, kind: 'message' });
      return message;
    },
  },

  'POST /orders/:id/messages/read': {
    status: 204,
    handle(request) {
      const thread = getThread(request);
      const lastIndex = thread.messages.findIndex(({ id }) => id === request.body.messageId);
      for (const message of thread.messages.slice(0, lastIndex + 1)) {
        if (message.senderId !== request.user.id) message.read = true;
      }
      updateUnreadCounts(request.store, thread);
    },
  },
};
