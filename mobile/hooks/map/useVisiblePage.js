import { useMemo } from 'react';
import { getDetailArea } from '../../utils/mapSearch';
import { useNearbyOrders } from './useNearbyOrders';

const EMPTY_PAGE = { orders: [], clusters: [] };

/**
 * Returns the `{ orders, clusters }` to draw: `areaPage`, which is the first page of `search`, or a
 * search of the viewport once the user zooms in on orders that `areaPage` only counts.
 */
export function useVisiblePage(search, areaPage, viewport) {
  const { lat, lng, radiusKm } = getDetailArea(search, areaPage, viewport) ?? {};
  const detailSearch = useMemo(
    () => (radiusKm ? { ...search, lat, lng, radiusKm } : null),
    [search, lat, lng, radiusKm],
  );
  const detailQuery = useNearbyOrders(detailSearch, { isTransient: true });
  return detailQuery.data?.pages[0] ?? areaPage ?? EMPTY_PAGE;
}
