import { defineNotificationModels } from './model.js';
import { notificationRoutes } from './routes.js';
import { exportNotifications } from './service.js';

export const notificationsFeature = {
  defineModels: defineNotificationModels,
  routes: notificationRoutes,
  exportUserData: exportNotifications,
  eraseUserData: ({ models }, userId) => models.Notification.destroy({ where: { userId } }),
};
