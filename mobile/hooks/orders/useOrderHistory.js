import { useInfiniteQuery } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import { fetchOrderHistory } from '../../services/api/orders';
import { ORDER_HISTORY_KEY } from '../../services/queryKeys';

/** Returns the paged query of the user's ended orders in `role`. A null `status` lists them all. */
export function useOrderHistory({ role, status }) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: [...ORDER_HISTORY_KEY, role, status],
    queryFn: ({ pageParam, signal }) =>
      fetchOrderHistory(apiClient, { role, status, cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
