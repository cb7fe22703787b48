import { calculateDistanceKm } from '@naveta/rules';
import { keepFirstPages } from '../../services/storage/queryCache';
import { NEARBY_ORDERS_KEY } from '../../services/queryKeys';

function listCachedQueries(queryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: NEARBY_ORDERS_KEY, predicate: (query) => query.state.data !== undefined });
}

/** Edits every cached search, and keeps the age that the Offline banner shows. */
function updateCachedSearches(queryClient, updateData) {
  for (const { queryKey, state } of listCachedQueries(queryClient)) {
    queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
  }
}

/** Removes an order from the map and the list without waiting for the next refresh. */
export function removeNearbyOrder(queryClient, orderId) {
  updateCachedSearches(queryClient, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      orders: page.orders.filter((order) => order.id !== orderId),
    })),
  }));
}

/** A refresh fetches every cached page again, and the map needs only the first. */
export function dropLaterPages(queryClient) {
  updateCachedSearches(queryClient, (data) => keepFirstPages(data, 1));
}

function matchesFilters(order, { minCount, availableNow }) {
  const isAvailable = order.availability === null || order.availability === 'now';
  return order.declaredCount >= minCount && (isAvailable || !availableNow);
}

/**
 * Builds placeholder data for `search` from the newest cached search that overlaps it, so that a
 * collector who moves or changes a filter without a signal still sees orders.
 */
export function buildPlaceholderData(queryClient, search) {
  const isInRange = (point) => calculateDistanceKm(search, point) <= search.radiusKm;
  return listCachedQueries(queryClient)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ state }) => {
      const [{ orders, clusters }] = state.data.pages;
      const page = {
        orders: orders.filter((order) => isInRange(order) && matchesFilters(order, search)),
        clusters: clusters.filter(isInRange),
        nextCursor: null,
      };
      return { pages: [page], pageParams: [null], updatedAt: state.dataUpdatedAt };
    })
    .find(({ pages: [page] }) => page.orders.length > 0 || page.clusters.length > 0);
}
