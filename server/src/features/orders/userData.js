// What a change to an account means for its orders.

import { MIDDLE_STATUSES, RuleError } from '@naveta/rules';
import { Op } from 'sequelize';

import { executeStatement } from '../../db/query.js';
import { listAllOrders } from './partyQueries.js';

// Counts and times stay, since the ledger and the collector's receipts refer to them. The position
// is coarsened to about 10 km, and the area is cut to its locality.
const ERASE_ADDRESSES_SQL = `
  UPDATE orders
  SET address_text = '', area_text = regexp_replace(area_text, '^.*, ', ''),
    note = NULL, door_details = NULL, pickup_hours = NULL, pickup_week_hours = NULL,
    lat = round(lat::numeric, 1), public_lat = round(lat::numeric, 1),
    lng = round(lng::numeric, 1), public_lng = round(lng::numeric, 1)
  WHERE recycler_id = $userId`;

const ERASE_DISPUTE_REASONS_SQL = `
  UPDATE order_events SET reason = NULL
  WHERE kind = 'disputed' AND order_id IN (SELECT id FROM orders WHERE recycler_id = $userId)`;

function listLiveOrders({ models }, userId) {
  return models.Order.findAll({
    where: { endedAt: null, [Op.or]: [{ recyclerId: userId }, { collectorId: userId }] },
  });
}

/** Throws while `user`, who is locked, has an order in a middle status in their active role. */
export async function assertCanLeaveRole({ models }, user) {
  if (!user.activeRole) return;
  const partyAttribute = user.activeRole === 'recycler' ? 'recyclerId' : 'collectorId';
  const order = await models.Order.findOne({
    where: { [partyAttribute]: user.id, endedAt: null, status: MIDDLE_STATUSES },
    order: [['deadlineAt', 'DESC']],
  });
  if (!order) return;
  const { id: orderId, declaredCount, areaText, deadlineAt } = order;
  throw new RuleError('role_switch_blocked', {
    field: 'activeRole',
    details: { orderId, declaredCount, areaText, deadlineAt: deadlineAt.toISOString() },
  });
}

/** The users whose polls show this user's name on a live order. */
export async function listCounterpartyIds(context, userId) {
  const orders = await listLiveOrders(context, userId);
  return orders
    .flatMap((order) => [order.recyclerId, order.collectorId])
    .filter((partyId) => partyId !== null && partyId !== userId);
}

export async function assertNoLiveOrders(context, user) {
  const [order] = await listLiveOrders(context, user.id);
  if (order) throw new RuleError('deletion_blocked_by_orders', { details: { orderId: order.id } });
}

export async function exportOrders(context, userId) {
  return { orders: await listAllOrders(context, userId) };
}

export async function eraseOrderData(context, userId) {
  await executeStatement(context, ERASE_ADDRESSES_SQL, { userId });
  await executeStatement(context, ERASE_DISPUTE_REASONS_SQL, { userId });
}
