import { calculateAvailable, calculateCost } from '@naveta/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { createClusterIndex, listOrderGroups } from '../../utils/orderClusters';
import { selectClaims, useMyOrders } from '../orders/useMyOrders';

/** More custom markers than this can stall Google Maps on Android. */
const MAX_MARKER_COUNT = 100;

function describeOrder({ id, lat, lng, declaredCount, areaText }, kind, t) {
  const titleKey = kind === 'claim' ? 'map:markers.claim' : 'map:markers.order';
  return {
    id,
    lat,
    lng,
    kind,
    label: String(declaredCount),
    title: t(titleKey, { declaredCount, areaText }),
  };
}

function describeGroup({ lat, lng, count, capped, orders }, availableBani, t) {
  if (count === 1 && orders.length === 1) {
    const isAffordable = calculateCost(orders[0].declaredCount) <= availableBani;
    return describeOrder(orders[0], isAffordable ? 'order' : 'unaffordable', t);
  }
  return {
    id: `cluster:${lat}:${lng}`,
    lat,
    lng,
    kind: 'cluster',
    label: capped ? `${count}+` : String(count),
    title: capped ? t('map:markers.cappedCluster', { count }) : t('map:markers.cluster', { count }),
  };
}

/**
 * Returns the `markers` for a `page` of open orders, the collector's claims and the device
 * position. `findGroup(markerId)` returns the open orders behind a marker, or undefined for a claim.
 */
export function useMapMarkers({ page, viewport, origin, selectedOrder }) {
  const { t } = useTranslation();
  const availableBani = calculateAvailable(useSession().user);
  const myOrders = useMyOrders().data?.orders;

  const { index, claims } = useMemo(() => {
    const heldOrders = myOrders?.filter((order) => order.role === 'collector') ?? [];
    const orders = page.orders.filter(({ id }) => !heldOrders.some((order) => order.id === id));
    return {
      index: createClusterIndex({ orders, clusters: page.clusters }),
      claims: selectClaims(heldOrders),
    };
  }, [page, myOrders]);

  const markers = claims.map((order) => describeOrder(order, 'claim', t));
  if (!origin.cityName)
    markers.push({ id: 'origin', kind: 'origin', lat: origin.lat, lng: origin.lng });

  const groupsById = new Map();
  for (const group of listOrderGroups(index, viewport, MAX_MARKER_COUNT - markers.length)) {
    const marker = group.orders.includes(selectedOrder)
      ? describeOrder(selectedOrder, 'selected', t)
      : describeGroup(group, availableBani, t);
    markers.push(marker);
    groupsById.set(marker.id, group);
  }
  return { markers, findGroup: (markerId) => groupsById.get(markerId) };
}
