import {
  DEFAULT_RADIUS_KM,
  MAX_CLAIMED_ORDERS,
  RELEASE_WINDOW_MS,
  RUN_CANDIDATE_COUNT,
  TRANSITIONS,
  calculateAvailable,
  suggestOrders,
} from '@naveta/rules';
import { Op } from 'sequelize';

import { listNearbyOrders } from '../orders/nearby.js';

/** The collector's claims, at their public positions. */
async function listClaims({ models }, collectorId) {
  const orders = await models.Order.findAll({
    attributes: ['declaredCount', 'publicLat', 'publicLng'],
    where: { collectorId, endedAt: null, status: 'claimed' },
    raw: true,
  });
  return orders.map(({ declaredCount, publicLat, publicLng }) => ({
    declaredCount,
    lat: publicLat,
    lng: publicLng,
  }));
}

/** A collector who just found nobody home must not be sent back to the same door. */
async function listReleasedOrderIds({ models, clock }, collectorId) {
  const events = await models.OrderEvent.findAll({
    attributes: ['orderId'],
    where: {
      collectorId,
      kind: TRANSITIONS.release.event,
      createdAt: { [Op.gt]: new Date(clock.now().getTime() - RELEASE_WINDOW_MS) },
    },
    raw: true,
  });
  return events.map((event) => event.orderId);
}

// Funds are no filter here: for a collector who can afford few orders, it would scan the whole map.
async function listCandidates(context, { excludedIds, ...search }) {
  const { orders } = await listNearbyOrders(context, {
    ...search,
    radiusKm: DEFAULT_RADIUS_KM,
    availableNow: true,
    pageSize: RUN_CANDIDATE_COUNT + excludedIds.length,
  });
  return orders.filter((order) => !excludedIds.includes(order.id)).slice(0, RUN_CANDIDATE_COUNT);
}

/** Returns `{ orders, emptyReason }`: public orders to claim, or why there are none. */
export async function suggestRun(context, { userId, origin, skippedIds }) {
  const claims = await listClaims(context, userId);
  if (claims.length >= MAX_CLAIMED_ORDERS) return { orders: [], emptyReason: 'no_free_slots' };

  const availableBani = calculateAvailable(await context.models.User.findByPk(userId));
  const excludedIds = [...skippedIds, ...(await listReleasedOrderIds(context, userId))];
  const candidates = await listCandidates(context, { userId, origin, excludedIds });
  if (candidates.length === 0) return { orders: [], emptyReason: 'no_orders' };

  const orders = suggestOrders({ origin, claims, candidates, availableBani });
  return { orders, emptyReason: orders.length === 0 ? 'insufficient_funds' : null };
}
