// The actions that change an order's status. Each runs inside the caller's transaction.

import {
  MAX_RELEASES,
  RuleError,
  TRANSITIONS,
  assertCanClaim,
  assertCanPost,
  assertInRomania,
  assertOrderAccess,
  assertOrderClaimable,
  getConfirmationAction,
  isReliableRecycler,
  listWeekHours,
  roundCoordinate,
} from '@naveta/rules';

import { assertUserActive, lockCaller } from '../../users/locks.js';
import { incrementRevisions } from '../../users/revision.js';
import { resolveAreaText } from '../places/areaText.js';
import { applyTransition } from './applyTransition.js';
import { areUsersBlocked } from './blockedUsers.js';
import { lockOrder, lockParties } from './locks.js';
import { calculateReminderTime } from './reminders.js';

/** `fields` is the validated body of POST /orders. Returns the id of the new order. */
export async function postOrder(context, { userId, ...fields }) {
  const { Order, OrderEvent } = context.models;
  assertInRomania(fields);
  const areaText = await resolveAreaText(context, fields);

  const user = await lockCaller(context, userId);
  assertUserActive(user);
  const openOrderCount = await Order.count({
    where: { recyclerId: userId, endedAt: null, status: 'open' },
  });
  assertCanPost({ user, openOrderCount });

  const createdAt = context.clock.now();
  const order = await Order.create({
    ...fields,
    recyclerId: userId,
    areaText,
    publicLat: roundCoordinate(fields.lat),
    publicLng: roundCoordinate(fields.lng),
    pickupWeekHours: fields.pickupHours && listWeekHours(fields.pickupHours),
    reliableRecycler: isReliableRecycler(user),
    reminderAt: calculateReminderTime({ status: 'open' }, createdAt),
    createdAt,
  });
  await OrderEvent.create({
    orderId: order.id,
    kind: 'posted',
    actorRole: 'recycler',
    actorId: userId,
    count: order.declaredCount,
    createdAt,
  });
  await incrementRevisions(context, [userId]);
  return order.id;
}

async function listReleaseTimes({ models }, collectorId) {
  const events = await models.OrderEvent.findAll({
    attributes: ['createdAt'],
    where: { collectorId, kind: [TRANSITIONS.release.event, TRANSITIONS.expire.event] },
    order: [['createdAt', 'DESC']],
    limit: MAX_RELEASES,
    raw: true,
  });
  return events.map((event) => event.createdAt);
}

export async function claimOrder(context, { orderId, userId, version }) {
  const order = await lockOrder(context, orderId);
  assertOrderClaimable({ order, userId, version });
  if (await areUsersBlocked(context, userId, order.recyclerId))
    throw new RuleError('order_not_found');

  const { collector } = await lockParties(context, {
    recyclerId: order.recyclerId,
    collectorId: userId,
  });
  assertUserActive(collector);
  // These statements follow the lock, so they see the claims that held it before.
  const claimedOrderCount = await context.models.Order.count({
    where: { collectorId: userId, endedAt: null, status: 'claimed' },
  });
  const releaseTimes = await listReleaseTimes(context, userId);
  const now = context.clock.now();
  assertCanClaim({ order, user: collector, claimedOrderCount, releaseTimes, now });

  await applyTransition(context, order, 'claim', { actorId: userId });
}

async function applyPartyAction(context, action, { orderId, userId, count, reason }) {
  const order = await lockOrder(context, orderId);
  assertOrderAccess(order, userId, TRANSITIONS[action]);
  await applyTransition(context, order, action, { actorId: userId, count, reason });
}

export function cancelOrder(context, { orderId, userId }) {
  return applyPartyAction(context, 'cancel', { orderId, userId });
}

export function releaseOrder(context, { orderId, userId, reason }) {
  return applyPartyAction(context, 'release', { orderId, userId, reason });
}

export function pickUpOrder(context, { orderId, userId, actualCount }) {
  return applyPartyAction(context, 'pickup', { orderId, userId, count: actualCount });
}

export function disputeOrder(context, { orderId, userId, count, reason }) {
  return applyPartyAction(context, 'dispute', { orderId, userId, count, reason });
}

export async function confirmOrder(context, { orderId, userId, count }) {
  const order = await lockOrder(context, orderId);
  assertOrderAccess(order, userId, TRANSITIONS.confirm);
  await applyTransition(context, order, getConfirmationAction(order, count), {
    actorId: userId,
    count,
  });
}

/** Applies an operator's ruling. A `bottleCount` of 0 cancels the order and frees the hold. */
export async function resolveDispute(context, { orderId, bottleCount }) {
  const order = await lockOrder(context, orderId);
  await applyTransition(context, order, bottleCount > 0 ? 'resolve' : 'void', {
    count: bottleCount,
  });
}
