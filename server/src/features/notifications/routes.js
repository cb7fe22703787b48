import { z } from 'zod';

import { createCursorSchema } from '../../http/cursor.js';
import { idSchema, timeSchema } from '../../http/schemas.js';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './service.js';

const notificationSchema = z
  .strictObject({
    id: idSchema,
    userId: idSchema,
    orderId: idSchema.nullable(),
    kind: z.string(),
    text: z.string(),
    read: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Notification' });

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    query: z.object({ cursor: createCursorSchema(z.int().positive()) }),
    response: z.strictObject({
      notifications: z.array(notificationSchema),
      unreadCount: z.int(),
      nextCursor: z.string().nullable(),
    }),
    respond: (context, { caller, language, query }) =>
      listNotifications(context, { userId: caller.id, language, cursor: query.cursor }),
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Marks one notification as read or, with no id, all of them',
    body: z.object({ id: idSchema.optional() }),
    response: z.strictObject({ unreadCount: z.int() }),
    write: (context, { caller, body }) =>
      markNotificationsRead(context, { userId: caller.id, id: body.id }),
    respond: async (context, { caller }) => ({
      unreadCount: await countUnreadNotifications(context, caller.id),
    }),
  },
];
