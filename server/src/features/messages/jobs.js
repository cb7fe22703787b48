import { DAY_MS } from '@naveta/rules';
import { Op } from 'sequelize';

import { createPurgeJob, createRowJob } from '../../worker/jobFactories.js';
import { enqueueMail } from '../mail/outbox.js';
import { NOTICE_KIND } from './service.js';
import { isThreadOpen } from './threads.js';

/** Longer than the report window, since messages are the operator's evidence. */
export const MESSAGE_RETENTION_MS = 90 * DAY_MS;

async function mailUnreadMessage(context, message) {
  const { Order, User } = context.models;
  await message.update({ mailDueAt: null });
  const order = await Order.findByPk(message.orderId, { raw: true });
  if (order.claimNumber !== message.claimNumber || !(await isThreadOpen(context, order))) return;

  const recipient = await User.findByPk(message.recipientId, { raw: true });
  if (!recipient.orderMailEnabled) return;
  const params = { declaredCount: order.declaredCount };
  await enqueueMail(context, { userId: recipient.id, kind: NOTICE_KIND, params });
}

export const messageJobs = [
  createRowJob({
    name: 'mail unread messages',
    modelName: 'Message',
    getDueFilter: (now) => ({ mailDueAt: { [Op.lte]: now } }),
    sortAttribute: 'mailDueAt',
    processRow: mailUnreadMessage,
  }),
  createPurgeJob({ table: 'messages', column: 'created_at', retentionMs: MESSAGE_RETENTION_MS }),
];
