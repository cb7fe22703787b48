// Allow-lists of what each viewer may see of a stored order. Nothing else reaches a client.

import { roundCoordinate } from '../geo.js';
import { getAvailability } from './pickupHours.js';
import { HELD_STATUSES, getOrderRole } from './transitions.js';

const MIN_RATING_COUNT = 3;
const RELIABLE_PICKUP_COUNT = 3;
const RELIABLE_RATING = 4;

/** Returns null until there are enough ratings to hide who gave which. */
export function calculateRatingAverage({ ratingCount, ratingSum }) {
  return ratingCount < MIN_RATING_COUNT ? null : Math.round((10 * ratingSum) / ratingCount) / 10;
}

/** The only reputation shown before a claim. One bit cannot identify a home. */
export function isReliableRecycler(user) {
  const ratingAverage = calculateRatingAverage(user) ?? RELIABLE_RATING;
  return user.completedPickupCount >= RELIABLE_PICKUP_COUNT && ratingAverage >= RELIABLE_RATING;
}

export function canSeeAddress({ role, status }) {
  return role === 'recycler' || (role === 'collector' && HELD_STATUSES.includes(status));
}

/** `distanceKm` must be measured to the rounded coordinates. */
export function toPublicOrder(order, { localTime, distanceKm = null }) {
  return {
    id: order.id,
    status: order.status,
    version: order.version,
    declaredCount: order.declaredCount,
    areaText: order.areaText,
    lat: roundCoordinate(order.lat),
    lng: roundCoordinate(order.lng),
    distanceKm: distanceKm === null ? null : Math.round(distanceKm * 1000) / 1000,
    createdAt: order.createdAt,
    availability: getAvailability(order.pickupHours, localTime),
    mostlyGlass: order.mostlyGlass,
    stairsWithoutLift: order.stairsWithoutLift,
    reliableRecycler: order.reliableRecycler,
  };
}

function toCounterparty(user) {
  return {
    displayName: user.displayName,
    completedPickupCount: user.completedPickupCount,
    ratingAverage: calculateRatingAverage(user),
  };
}

/** A collector sees the posting and their own claim, but nothing of earlier claims. */
function selectVisibleEvents(events, role) {
  if (role === 'recycler') return events;
  const claimIndex = events.map((event) => event.kind).lastIndexOf('claimed');
  return events.filter((event, index) => event.kind === 'posted' || index >= claimIndex);
}

/** A dispute's reason is the recycler's free text, which may hold the address or a phone number. */
function toTimelineEvent({ kind, actorRole, count, reason, createdAt }, isAddressVisible) {
  const isReasonVisible = kind !== 'disputed' || isAddressVisible;
  return { kind, actorRole, count, reason: isReasonVisible ? reason : null, createdAt };
}

/**
 * The form for the recycler or the current collector. Besides its own columns, `order` carries
 * `events` and, from the side of `userId`, `counterparty`, `ownRating` and `unreadMessageCount`.
 */
export function toPartyOrder(order, userId) {
  const role = getOrderRole(order, userId);
  const isAddressVisible = canSeeAddress({ role, status: order.status });
  const view = {
    id: order.id,
    status: order.status,
    version: order.version,
    role,
    declaredCount: order.declaredCount,
    actualCount: order.actualCount,
    confirmedCount: order.confirmedCount,
    finalCount: order.finalCount,
    areaText: order.areaText,
    lat: roundCoordinate(order.lat),
    lng: roundCoordinate(order.lng),
    mostlyGlass: order.mostlyGlass,
    stairsWithoutLift: order.stairsWithoutLift,
    createdAt: order.createdAt,
    claimedAt: order.claimedAt,
    pickedUpAt: order.pickedUpAt,
    completedAt: order.completedAt,
    endedAt: order.endedAt,
    deadlineAt: order.deadlineAt,
    ownRating: order.ownRating,
    events: selectVisibleEvents(order.events, role).map((event) =>
      toTimelineEvent(event, isAddressVisible),
    ),
  };
  if (!isAddressVisible) return view;

  return Object.assign(view, {
    recyclerId: order.recyclerId,
    collectorId: order.collectorId,
    addressText: order.addressText,
    lat: order.lat,
    lng: order.lng,
    approximate: order.approximate,
    note: order.note,
    doorDetails: order.doorDetails,
    bagsOutside: order.bagsOutside,
    pickupHours: order.pickupHours,
    counterparty: order.counterparty ? toCounterparty(order.counterparty) : null,
    unreadMessageCount: order.unreadMessageCount,
    releaseRequested: order.releaseRequested,
    pendingQuestion: role === 'recycler' ? order.pendingQuestion : null,
  });
}
