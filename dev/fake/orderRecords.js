import {
  RuleError,
  getLocalTime,
  getOrderRole,
  isReliableRecycler,
  planTransition,
  toPartyOrder,
  toPublicOrder,
} from '@naveta/rules';

import { findUser, incrementRevisions, writeLedgerEvent } from './store.js';

export function getOrder(store, orderId) {
  const order = store.orders.find(({ id }) => id === orderId);
  if (!order) throw new RuleError('order_not_found');
  return order;
}

export function insertOrder(store, recycler, fields) {
  const createdAt = fields.createdAt ?? store.clock.now();
  const order = {
    id: store.createId(),
    status: 'open',
    version: 1,
    claimNumber: 0,
    recyclerId: recycler.id,
    collectorId: null,
    previousCollectorId: null,
    actualCount: null,
    confirmedCount: null,
    finalCount: null,
    approximate: false,
    note: null,
    doorDetails: null,
    pickupHours: null,
    mostlyGlass: false,
    stairsWithoutLift: false,
    bagsOutside: false,
    reliableRecycler: isReliableRecycler(recycler),
    releaseRequested: false,
    pendingQuestion: null,
    claimedAt: null,
    pickedUpAt: null,
    completedAt: null,
    endedAt: null,
    deadlineAt: null,
    events: [{ kind: 'posted', actorRole: 'recycler', count: null, reason: null, createdAt }],
    ratingsByUserId: {},
    unreadMessageCountsByUserId: {},
    ...fields,
    createdAt,
  };
  store.orders.push(order);
  incrementRevisions(store, [recycler.id]);
  return order;
}

export function insertNotification(store, { userId, order, kind }) {
  store.notifications.push({
    id: store.createId(),
    userId,
    orderId: order.id,
    kind,
    text: `Order at ${order.areaText}: ${kind.replace('_', ' ')}`,
    read: false,
    createdAt: store.clock.now(),
  });
  incrementRevisions(store, [userId]);
}

/** Applies an action of the transition table. `input` is `{ actorId, count, reason }`. */
export function applyTransition(store, order, action, input) {
  const plan = planTransition(order, action, { ...input, now: store.clock.now() });
  Object.assign(order, plan.changes);
  order.events.push(plan.event);
  if (plan.ledgerEvent) writeLedgerEvent(store, { ...plan.ledgerEvent, orderId: order.id });
  for (const { userId } of plan.recipients) {
    insertNotification(store, { userId, order, kind: plan.event.kind });
  }

  const partyIds = [order.recyclerId, plan.event.collectorId];
  incrementRevisions(store, partyIds);
  if (order.status === 'completed') {
    for (const userId of partyIds) findUser(store, userId).completedPickupCount += 1;
  }
  return order;
}

/** Returns the form of `order` that `user` may see. */
export function presentOrder(order, { store, user }) {
  const role = getOrderRole(order, user.id);
  if (role === 'stranger') {
    return toPublicOrder(order, { localTime: getLocalTime(store.clock.now()) });
  }
  const relatedFields = {
    counterparty: findUser(store, role === 'recycler' ? order.collectorId : order.recyclerId),
    ownRating: order.ratingsByUserId[user.id] ?? null,
    unreadMessageCount: order.unreadMessageCountsByUserId[user.id] ?? 0,
  };
  return toPartyOrder({ ...order, ...relatedFields }, user.id);
}
