import { calculateDistanceKm, DAY_MS, planRoute, roundCoordinate } from '@naveta/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiClient } from '../../context/ServicesContext';
import { fetchReturnPoint, fetchRunSuggestion } from '../../services/api/runs';
import { isOrderUnavailable, useClaimOrder } from '../orders/useClaimOrder';

/** Returns the return point nearest to `order`, or null while there is none to show. */
export function useReturnPoint(order) {
  const apiClient = useApiClient();
  // Rounded, because this query's key is stored and outlives the claim.
  const point = order && { lat: roundCoordinate(order.lat), lng: roundCoordinate(order.lng) };
  const { data } = useQuery({
    queryKey: ['run', 'returnPoint', point],
    queryFn: ({ signal }) => fetchReturnPoint(apiClient, { ...point, signal }),
    enabled: Boolean(point),
    staleTime: DAY_MS,
  });
  return data?.returnPoint ?? null;
}

/**
 * Plans the shortest route through `orders` on the device, so that it works offline. `returnLeg` is
 * null, or the `{ returnPoint, legKm }` after the last stop, which `distanceKm` then includes.
 */
export function useRunPlan(origin, orders) {
  const route = planRoute(origin, orders);
  const lastOrder = route.stops.at(-1)?.order;
  const returnPoint = useReturnPoint(lastOrder);
  if (!returnPoint) return { ...route, origin, returnLeg: null };

  const legKm = calculateDistanceKm(lastOrder, returnPoint);
  return {
    ...route,
    origin,
    distanceKm: route.distanceKm + legKm,
    returnLeg: { returnPoint, legKm },
  };
}

/** Returns the query of `{ orders, emptyReason }`. A shown suggestion never changes unasked. */
export function useRunSuggestion({ origin, skippedIds, attemptNumber }) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['run', 'suggestion', origin, skippedIds, attemptNumber],
    queryFn: ({ signal }) => fetchRunSuggestion(apiClient, { origin, skippedIds, signal }),
    meta: { persist: false },
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

/**
 * Returns the mutation that claims a list of public orders one by one, with the `lostOrders` that
 * were no longer available. Any other failure stops it, and keeps the claims made so far.
 */
export function useClaimRun() {
  const { mutateAsync: claimOrder } = useClaimOrder();
  const [lostOrders, setLostOrders] = useState([]);

  const mutation = useMutation({
    async mutationFn(orders) {
      for (const order of orders) {
        try {
          await claimOrder({ orderId: order.id, version: order.version });
        } catch (error) {
          if (!isOrderUnavailable(error)) throw error;
          setLostOrders((current) => (current.includes(order) ? current : [...current, order]));
        }
      }
    },
  });

  return { ...mutation, lostOrders };
}
