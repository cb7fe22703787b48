import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import { fetchOrder } from '../../services/api/orders';
import { removeNearbyOrder } from '../map/nearbyOrdersCache';
import { isOrderUnavailable } from './useClaimOrder';
import { useMyOrders } from './useMyOrders';
import { NEARBY_ORDERS_KEY, ORDER_DETAIL_KEY, ORDER_HISTORY_KEY } from '../../services/queryKeys';

const ORDER_LIST_KEYS = [NEARBY_ORDERS_KEY, ORDER_HISTORY_KEY];

/** Returns the newest `{ order, updatedAt }` among the cached map and history lists, if any. */
function findListedOrder(queryClient, orderId) {
  return ORDER_LIST_KEYS.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .map(({ state: { data, dataUpdatedAt } }) => ({
      order: data?.pages?.flatMap((page) => page.orders).find(({ id }) => id === orderId),
      updatedAt: dataUpdatedAt,
    }))
    .filter(({ order }) => order)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/**
 * Returns the query of one order. The poll supplies the user's current orders. Any other order
 * starts from the list that showed it, so that it opens at once and offline.
 * `isUnavailable` is true once the server has answered that the user cannot see the order.
 */
export function useOrder(orderId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const pollQuery = useMyOrders();
  const polledOrder = pollQuery.data?.orders.find(({ id }) => id === orderId);

  const detailQuery = useQuery({
    queryKey: [...ORDER_DETAIL_KEY, orderId],
    async queryFn({ signal }) {
      try {
        return await fetchOrder(apiClient, { orderId, signal });
      } catch (error) {
        if (isOrderUnavailable(error)) removeNearbyOrder(queryClient, orderId);
        throw error;
      }
    },
    enabled: !polledOrder,
    initialData: () => findListedOrder(queryClient, orderId)?.order,
    initialDataUpdatedAt: () => findListedOrder(queryClient, orderId)?.updatedAt,
  });

  const { data, dataUpdatedAt, error, isError, refetch } = polledOrder ? pollQuery : detailQuery;
  const isUnavailable = isOrderUnavailable(error) && detailQuery.isFetchedAfterMount;
  return { data: polledOrder ?? data, dataUpdatedAt, error, isError, isUnavailable, refetch };
}
