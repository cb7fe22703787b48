import { calculateDistanceKm } from '../geo.js';
import { MAX_CLAIMED_ORDERS } from '../limits.js';
import { calculateCost, calculateProfit } from '../money/rates.js';

/** How many of the nearest orders a suggestion considers. It bounds the search at 208,920 paths. */
export const RUN_CANDIDATE_COUNT = 60;
export const MAX_SKIPPED_ORDERS = 20;
/** A shorter run counts as this long. Otherwise ten bottles next door would beat any real run. */
const MIN_RUN_DISTANCE_KM = 1;

function calculateProfitPerKm({ profitBani, distanceKm }) {
  return profitBani / Math.max(distanceKm, MIN_RUN_DISTANCE_KM);
}

function isBetterPath(path, otherPath) {
  const difference = calculateProfitPerKm(path) - calculateProfitPerKm(otherPath);
  return difference === 0 ? path.distanceKm < otherPath.distanceKm : difference > 0;
}

/** Each node holds its distances to all nodes, so that the search measures each pair once. */
function buildNodes(claims, candidates) {
  const orders = [...claims, ...candidates];
  return orders.map((order, index) => ({
    order,
    index,
    isClaimed: index < claims.length,
    profitBani: calculateProfit(order.declaredCount),
    costBani: index < claims.length ? 0 : calculateCost(order.declaredCount),
    distancesKm: orders.map((otherOrder) => calculateDistanceKm(order, otherOrder)),
  }));
}

/**
 * Chooses the `candidates` that give the most profit per kilometre when visited from `origin`
 * together with the collector's `claims`. They fit the free claim slots and `availableBani`.
 *
 * @returns the chosen candidates in visiting order; none only if no candidate fits.
 */
export function suggestOrders({ origin, claims, candidates, availableBani }) {
  const nodes = buildNodes(claims, candidates);
  const maxStopProfitBani = Math.max(...nodes.map((node) => node.profitBani));
  const visitedNodes = [];
  let best = { profitBani: 0, distanceKm: Infinity, nodes: [] };

  // Depth-first search with a bound: further stops add at most the largest profit, and no distance.
  function extendPath(path) {
    const lastNode = visitedNodes.at(-1);
    const remainingStopCount = MAX_CLAIMED_ORDERS - visitedNodes.length - 1;
    for (const node of nodes) {
      const legKm = lastNode?.distancesKm[node.index] ?? calculateDistanceKm(origin, node.order);
      const distanceKm = path.distanceKm + legKm;
      const profitBani = path.profitBani + node.profitBani;
      const costBani = path.costBani + node.costBani;
      const unvisitedClaimCount = path.unvisitedClaimCount - Number(node.isClaimed);
      const isFeasible = costBani <= availableBani && unvisitedClaimCount <= remainingStopCount;
      const bound = { distanceKm, profitBani: profitBani + remainingStopCount * maxStopProfitBani };
      if (!isFeasible || !isBetterPath(bound, best) || visitedNodes.includes(node)) continue;

      const nextPath = { distanceKm, profitBani, costBani, unvisitedClaimCount };
      visitedNodes.push(node);
      const isComplete = unvisitedClaimCount === 0 && visitedNodes.length > claims.length;
      if (isComplete && isBetterPath(nextPath, best)) {
        best = { profitBani, distanceKm, nodes: [...visitedNodes] };
      }
      if (remainingStopCount > 0) extendPath(nextPath);
      visitedNodes.pop();
    }
  }

  extendPath({ distanceKm: 0, profitBani: 0, costBani: 0, unvisitedClaimCount: claims.length });
  return best.nodes.filter((node) => !node.isClaimed).map((node) => node.order);
}
