import { Op } from 'sequelize';

import { slicePage } from '../../http/cursor.js';
import { translate } from '../../localization/translate.js';
import { incrementRevisions } from '../../users/revision.js';

const PAGE_SIZE = 30;
const NEWEST_FIRST = [['sequence', 'DESC']];

function toNotificationView({ id, userId, orderId, kind, params, read, createdAt }, language) {
  const text = translate(language, `notices.${kind}.text`, params);
  return { id, userId, orderId, kind, text, read, createdAt };
}

export function countUnreadNotifications({ models }, userId) {
  return models.Notification.count({ where: { userId, read: false } });
}

export async function listNotifications(context, { userId, language, cursor }) {
  const rows = await context.models.Notification.findAll({
    where: { userId, ...(cursor && { sequence: { [Op.lt]: cursor } }) },
    order: NEWEST_FIRST,
    limit: PAGE_SIZE + 1,
    raw: true,
  });
  const { page, nextCursor } = slicePage(rows, PAGE_SIZE, (row) => row.sequence);
  return {
    notifications: page.map((row) => toNotificationView(row, language)),
    unreadCount: await countUnreadNotifications(context, userId),
    nextCursor,
  };
}

/** Marks the notification `id` as read or, with no `id`, all of the user's. */
export async function markNotificationsRead(context, { userId, id }) {
  await incrementRevisions(context, [userId]);
  await context.models.Notification.update(
    { read: true },
    { where: { userId, read: false, ...(id && { id }) } },
  );
}

export async function exportNotifications({ models }, userId) {
  const { language } = await models.User.findByPk(userId);
  const rows = await models.Notification.findAll({
    where: { userId },
    order: NEWEST_FIRST,
    raw: true,
  });
  return { notifications: rows.map((row) => toNotificationView(row, language)) };
}
