import { calculateDistanceKm } from '../geo.js';
import { calculateProfit } from '../money/rates.js';

function listPermutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((first) =>
    listPermutations(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
  );
}

/**
 * Measures a visit to `orders` in the given sequence. Each stop is `{ order, legKm }`, where `legKm`
 * is the straight line from the point before. With a null `origin`, the first `legKm` is null.
 */
export function measureRoute(origin, orders) {
  const stops = orders.map((order, index) => {
    const previousPoint = index === 0 ? origin : orders[index - 1];
    return { order, legKm: previousPoint && calculateDistanceKm(previousPoint, order) };
  });
  const distanceKm = stops.reduce((sum, { legKm }) => sum + (legKm ?? 0), 0);
  const bottleCount = orders.reduce((sum, order) => sum + order.declaredCount, 0);
  return { stops, distanceKm, bottleCount, profitBani: calculateProfit(bottleCount) };
}

/** The shortest route through `orders`. It tries every sequence, as a collector holds three at most. */
export function planRoute(origin, orders) {
  return listPermutations(orders)
    .map((sequence) => measureRoute(origin, sequence))
    .reduce((shortest, route) => (route.distanceKm < shortest.distanceKm ? route : shortest));
}
