import { MINUTE_MS } from '@naveta/rules';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiClient } from '../../context/ServicesContext';
import { fetchNearbyPage } from '../../services/api/openOrders';
import { buildPlaceholderData } from './nearbyOrdersCache';
import { NEARBY_ORDERS_KEY } from '../../services/queryKeys';

export const NEARBY_REFRESH_INTERVAL_MS = 15_000;

const TRANSIENT_OPTIONS = { gcTime: MINUTE_MS, meta: { persist: false } };

/**
 * Returns the infinite query of open orders for `search`, which is
 * `{ lat, lng, radiusKm, minCount, availableNow }` and must keep its identity, or null for no query.
 * It refreshes on focus and on a timer. With `isTransient` the result is not stored.
 */
export function useNearbyOrders(search, { isTransient = false } = {}) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const getPlaceholderData = useCallback(
    () => (search ? buildPlaceholderData(queryClient, search) : undefined),
    [queryClient, search],
  );
  return useInfiniteQuery({
    queryKey: [...NEARBY_ORDERS_KEY, search],
    queryFn: ({ pageParam, signal }) =>
      fetchNearbyPage(apiClient, { search, cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: getPlaceholderData,
    enabled: isFocused && search !== null,
    staleTime: 0,
    // A refresh fetches every loaded page, so this keeps the request rate constant.
    refetchInterval: ({ state }) => NEARBY_REFRESH_INTERVAL_MS * (state.data?.pages.length ?? 1),
    ...(isTransient && TRANSIENT_OPTIONS),
  });
}
