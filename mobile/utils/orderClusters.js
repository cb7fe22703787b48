import Supercluster from 'supercluster';
import { calculateViewBounds, TILE_SIZE } from './mapCamera';

/** A sparse map merges only pins that would overlap; a dense one also needs space between them. */
const CLUSTER_RADIUS_POINTS = { sparse: 46, dense: 62 };
const MAX_SPARSE_ORDER_COUNT = 100;
/** Public coordinates are about 100 m apart, so only orders that share them cluster at this zoom. */
const MAX_CLUSTER_ZOOM = 17;
/** Groups just outside the viewport are included, so that a short drag reveals no gap. */
const OVERSCAN = 1.5;

/** Indexes a page's `orders` together with the server's `clusters`, which count the remainder. */
export function createClusterIndex({ orders, clusters }) {
  const toFeature = ({ lat, lng }, properties) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  });
  return new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_POINTS[orders.length > MAX_SPARSE_ORDER_COUNT ? 'dense' : 'sparse'],
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ count, capped, orders: groupOrders }) => ({ count, capped, orders: groupOrders }),
    reduce(total, part) {
      total.count += part.count;
      total.capped ||= part.capped;
      total.orders = [...total.orders, ...part.orders];
    },
  }).load([
    ...orders.map((order) => toFeature(order, { count: 1, capped: false, orders: [order] })),
    ...clusters.map(({ count, capped, ...point }) =>
      toFeature(point, { count, capped, orders: [] }),
    ),
  ]);
}

/**
 * Returns at most `maxCount` groups around the viewport, each `{ lat, lng, count, capped, orders }`.
 * `count` includes the orders that only the server has counted; `capped` means "or more".
 */
export function listOrderGroups(index, { camera, size }, maxCount) {
  const paddedSize = { width: size.width * OVERSCAN, height: size.height * OVERSCAN };
  const { south, west, north, east } = calculateViewBounds(camera, paddedSize);
  let zoom = Math.round(camera.zoom);
  let features;
  do {
    features = index.getClusters([west, south, east, north], zoom);
    zoom -= 1;
  } while (features.length > maxCount);
  return features.map(({ geometry, properties: { count, capped, orders } }) => {
    const [lng, lat] = geometry.coordinates;
    return { lat, lng, count, capped, orders };
  });
}

/** Tells whether all of a group's orders are loaded and at one point, so that no zoom splits it. */
export function isIndivisible({ count, orders }) {
  const [first] = orders;
  return (
    orders.length === count &&
    orders.every(({ lat, lng }) => lat === first.lat && lng === first.lng)
  );
}
