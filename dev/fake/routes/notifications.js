import { incrementRevisions, selectPage } from '../store.js';

const NOTIFICATION_PAGE_SIZE = 30;

function listNotifications({ store, user }) {
  return store.notifications.filter(({ userId }) => userId === user.id).reverse();
}

function countUnread(notifications) {
  return notifications.filter((notification) => !notification.read).length;
}

export const notificationRoutes = {
  'GET /notifications': {
    handle(request) {
      const notifications = listNotifications(request);
      const { page, nextCursor } = selectPage(
        notifications,
        request.query.cursor,
        NOTIFICATION_PAGE_SIZE,
      );
      return {
        notifications: page,
        unreadCount: countUnread(notifications),
        nextCursor,
      };
    },
  },

  'POST /notifications/read': {
    handle(request) {
      const { store, user, body } = request;
      const notifications = listNotifications(request);
      for (const notification of notifications) {
        if (!body.id || notification.id === body.id) notification.read = true;
      }
      incrementRevisions(store, [user.id]);
      return { unreadCount: countUnread(notifications) };
    },
  },
};
