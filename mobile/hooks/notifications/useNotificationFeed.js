import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApiClient } from '../../context/ServicesContext';
import { fetchNotifications, markNotificationsRead } from '../../services/api/notifications';
import { keepFirstPages } from '../../services/storage/queryCache';
import { useApiMutation } from '../useApiMutation';
import { NOTIFICATIONS_KEY } from '../../services/queryKeys';

export const ACCOUNT_KINDS = [
  'account_reinstated',
  'account_suspended',
  'iban_changed',
  'provider_linked',
];

function useNotificationsQuery(options) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam, signal }) =>
      fetchNotifications(apiClient, { cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

export function useNotificationFeed() {
  const queryClient = useQueryClient();
  useEffect(() => {
    // The bell shares this query, and would refetch every page that the list once loaded.
    return function dropLaterPages() {
      const { data, dataUpdatedAt } = queryClient.getQueryState(NOTIFICATIONS_KEY) ?? {};
      queryClient.setQueryData(NOTIFICATIONS_KEY, keepFirstPages(data), {
        updatedAt: dataUpdatedAt,
      });
    };
  }, [queryClient]);
  return useNotificationsQuery();
}

const selectUnreadCount = (data) => data.pages[0].unreadCount;

export function useUnreadCount() {
  return useNotificationsQuery({ select: selectUnreadCount }).data ?? 0;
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

export function getDestination({ kind, orderId }) {
  if (orderId) return { name: kind === 'message' ? 'Messages' : 'Order', params: { orderId } };
  return { name: 'Tabs', params: { screen: ACCOUNT_KINDS.includes(kind) ? 'Profile' : 'Wallet' } };
}

/** Returns a function that marks a notification as read and opens the screen that it concerns. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();
  return useCallback(
    (notification) => {
      const { name, params } = getDestination(notification);
      if (!notification.read) markRead({ id: notification.id });
      navigation.navigate(name, params, { pop: name === 'Tabs' });
    },
    [markRead, navigation],
  );
}
