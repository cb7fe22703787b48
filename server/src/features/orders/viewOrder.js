import { RuleError, calculateDistanceKm, getLocalTime, toPublicOrder } from '@naveta/rules';

import { areUsersBlocked } from './blockedUsers.js';
import { findPartyOrder } from './partyQueries.js';

function buildPublicView({ clock }, order, origin) {
  const publicPoint = { lat: order.publicLat, lng: order.publicLng };
  const distanceKm = origin ? calculateDistanceKm(origin, publicPoint) : null;
  return toPublicOrder(order, { localTime: getLocalTime(clock.now()), distanceKm });
}

/** A party gets their own form. A stranger gets the public form, and only while it is open. */
export async function getVisibleOrder(context, { orderId, userId, origin }) {
  const partyOrder = await findPartyOrder(context, { orderId, userId });
  if (partyOrder) return partyOrder;

  const order = await context.models.Order.findByPk(orderId, { raw: true });
  if (order?.status !== 'open' || (await areUsersBlocked(context, userId, order.recyclerId))) {
    throw new RuleError('order_not_found');
  }
  return buildPublicView(context, order, origin);
}

/**
 * The answer to an action that succeeded, now or before a replay. A collector whose claim has since
 * ended gets the public form, whatever the status.
 */
export async function getOrderAfterAction(context, { orderId, userId }) {
  const partyOrder = await findPartyOrder(context, { orderId, userId });
  if (partyOrder) return partyOrder;
  return buildPublicView(context, await context.models.Order.findByPk(orderId, { raw: true }));
}
