import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { fetchNotifications, markNotificationsRead } from '../services/api/notifications';
import { useApiMutation } from './useApiMutation';

const NOTIFICATIONS_KEY = ['notifications'];

export function useNotifications(options) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam, signal }) => fetchNotifications(apiClient, { cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

const selectUnreadCount = (data) => data.pages[0].unreadCount;

export function useUnreadCount() {
  return useNotifications({ select: selectUnreadCount }).data ?? 0;
}

function markPageRead(page, id, unreadCount) {
  const notifications = page.notifications.map((notification) =>
    id === undefined || notification.id === id ? { ...notification, read: true } : notification,
  );
  return { ...page, notifications, unreadCount };
}

/** Returns the mutation that marks `{ id }` as read, or every notification when given `{}`. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: markNotificationsRead,
    invalidates: [NOTIFICATIONS_KEY],
    onSuccess({ unreadCount }, { id }) {
      queryClient.setQueryData(
        NOTIFICATIONS_KEY,
        (data) =>
          data && { ...data, pages: data.pages.map((page) => markPageRead(page, id, unreadCount)) },
      );
    },
  });
}
