import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getHomeArea } from '../../utils/mapSearch';
import { dropLaterPages } from './nearbyOrdersCache';
import { useNearbyOrders } from './useNearbyOrders';
import { useUserValue } from '../useStoredValue';

const FILTERS_RECORD = {
  name: 'mapFilters',
  version: 1,
  defaultValue: { minCount: 0, availableNow: false },
};
const LIST_VIEW_RECORD = { name: 'mapListView', version: 1, defaultValue: false };

/** The search that the map and the list share: its area, filters, results and current view. */
export function useOrderSearch(origin) {
  const queryClient = useQueryClient();
  const [filters, setFilters] = useUserValue(FILTERS_RECORD);
  const [isListView, setIsListView] = useUserValue(LIST_VIEW_RECORD);
  // While these are null, the search and the map follow `origin`.
  const [movedArea, setMovedArea] = useState(null);
  const [movedCamera, setMovedCamera] = useState(null);

  const parameters = useMemo(
    () => ({ ...(movedArea ?? getHomeArea(origin)), ...filters }),
    [movedArea, origin, filters],
  );
  const query = useNearbyOrders(parameters);

  function toggleView() {
    dropLaterPages(queryClient);
    setIsListView(!isListView);
  }

  function returnToOrigin() {
    setMovedArea(null);
    setMovedCamera(null);
  }

  return {
    parameters,
    query,
    filters,
    setFilters,
    clearFilters: () => setFilters(null),
    activeFilterCount: Object.values(filters).filter(Boolean).length,
    isListView,
    toggleView,
    isAreaMoved: movedArea !== null,
    setMovedArea,
    movedCamera,
    setMovedCamera,
    returnToOrigin,
  };
}
