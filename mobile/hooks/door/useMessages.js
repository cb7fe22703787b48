import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiClient } from '../../context/ServicesContext';
import { fetchMessages, markMessagesRead, sendMessage } from '../../services/api/messages';
import { useApiMutation } from '../useApiMutation';
import { useIsOnline } from '../useIsOnline';
import { MESSAGES_KEY, MY_ORDERS_KEY } from '../../services/queryKeys';

// The order poll refetches these queries on each new revision, and drops them when a claim ends.
const getMessagesKey = (orderId) => [...MESSAGES_KEY, orderId];

/** Returns the query of `{ messages, canSend }`. */
export function useMessages(orderId, { enabled = true } = {}) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getMessagesKey(orderId),
    queryFn: ({ signal }) => fetchMessages(apiClient, { orderId, signal }),
    enabled,
  });
}

/** Loads unread messages while there is signal, so that they can still be opened without it. */
export function usePrefetchUnreadMessages(order) {
  useMessages(order.id, { enabled: order.unreadMessageCount > 0 });
}

function appendMessage(thread, message) {
  if (!thread || thread.messages.some(({ id }) => id === message.id)) return thread;
  return { ...thread, messages: [...thread.messages, message] };
}

/** Returns the mutation that sends `{ orderId, text }` or `{ orderId, phrase }`. */
export function useSendMessage() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: sendMessage,
    gcTime: 0,
    onSuccess(message, { orderId }) {
      queryClient.setQueryData(getMessagesKey(orderId), (thread) => appendMessage(thread, message));
    },
    onSettled(_message, _error, { orderId }) {
      queryClient.invalidateQueries({ queryKey: getMessagesKey(orderId) });
    },
  });
}

/** Marks the received `messages` as read while the calling screen is in view. */
export function useMarkMessagesRead(orderId, messages = []) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useApiMutation({ request: markMessagesRead, invalidates: [MY_ORDERS_KEY] });
  const messageId = messages.findLast(({ own, read }) => !own && !read)?.id;

  useEffect(() => {
    if (messageId && isFocused && isOnline) mutate({ orderId, messageId });
  }, [orderId, messageId, isFocused, isOnline, mutate]);
}
