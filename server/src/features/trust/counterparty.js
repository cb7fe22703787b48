// Reports and blocks name an order, never a user, so that no user id has to reach a client.

import { REPORT_WINDOW_DAYS, RuleError, TRANSITIONS, isWithinReportWindow } from '@naveta/rules';

import { areUsersBlocked } from '../orders/blockedUsers.js';

/** The collector of each claim of an order. Claim number 1 is at index 0. */
export async function listCollectorIds({ models }, orderId) {
  const events = await models.OrderEvent.findAll({
    attributes: ['collectorId'],
    where: { orderId, kind: TRANSITIONS.claim.event },
    order: ['id'],
    raw: true,
  });
  return events.map((event) => event.collectorId);
}

function selectCollector(collectorIds, claimNumber = collectorIds.length) {
  const id = collectorIds[claimNumber - 1];
  if (!id) throw new RuleError('no_collector');
  return { id, role: 'collector', claimNumber };
}

async function selectRecycler(context, order, { collectorIds, userId }) {
  const recycler = { id: order.recyclerId, role: 'recycler' };
  if (collectorIds.includes(userId)) {
    return { ...recycler, claimNumber: collectorIds.lastIndexOf(userId) + 1 };
  }
  if (order.status !== 'open' || (await areUsersBlocked(context, userId, order.recyclerId))) {
    throw new RuleError('order_not_found');
  }
  return { ...recycler, claimNumber: null };
}

/**
 * Returns the `{ id, role, claimNumber }` of the person whom `userId` means by an order. A recycler
 * means the collector of `claimNumber`, by default the latest. Anyone else means the recycler, and
 * gets a null `claimNumber` if they never claimed the order.
 */
export async function resolveCounterparty(context, { orderId, userId, claimNumber }) {
  const order = await context.models.Order.findByPk(orderId, { raw: true });
  if (!order) throw new RuleError('order_not_found');
  const collectorIds = await listCollectorIds(context, orderId);
  const counterparty =
    order.recyclerId === userId
      ? selectCollector(collectorIds, claimNumber)
      : await selectRecycler(context, order, { collectorIds, userId });

  if (!isWithinReportWindow(order, context.clock.now())) {
    throw new RuleError('report_window_closed', { details: { days: REPORT_WINDOW_DAYS } });
  }
  return counterparty;
}
