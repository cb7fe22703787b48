import { canTransition } from '@naveta/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import { fetchMyOrders } from '../../services/api/orders';
import { applyPollChange } from './orderCache';
import { MY_ORDERS_KEY } from '../../services/queryKeys';

export const POLL_INTERVAL_MS = 10_000;

/**
 * Returns the query of `{ orders, revision }`: the user's live and recently ended orders in both
 * roles. It polls while the calling screen is focused and the app is in the foreground.
 */
export function useMyOrders() {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: MY_ORDERS_KEY,
    async queryFn({ client: queryClient, signal }) {
      const cachedBody = queryClient.getQueryData(MY_ORDERS_KEY);
      const body = await fetchMyOrders(apiClient, { cachedBody, signal });
      if (body !== cachedBody) applyPollChange(queryClient, body.orders);
      return body;
    },
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** The polled `orders` that the user has yet to pick up, the earliest deadline first. */
export function selectClaims(orders = []) {
  return orders
    .filter((order) => canTransition(order, 'pickup'))
    .sort((first, second) => Date.parse(first.deadlineAt) - Date.parse(second.deadlineAt));
}
