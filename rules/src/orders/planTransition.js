import { CLAIM_TIMEOUT_MS, CONFIRMATION_TIMEOUT_MS } from '../limits.js';
import {
  buildClaimEntries,
  buildReleaseEntries,
  buildSettlementEntries,
} from '../money/ledgerEntries.js';
import { calculateSettlement } from '../money/rates.js';
import { TRANSITIONS } from './transitions.js';

const ENTRY_BUILDERS = {
  claim: buildClaimEntries,
  release: buildReleaseEntries,
  settlement: buildSettlementEntries,
};

/** The fields that an order takes on entering each status. */
const STATUS_CHANGES = {
  open: (order) => ({
    collectorId: null,
    previousCollectorId: order.collectorId,
    claimedAt: null,
    pendingQuestion: 'bottles_taken',
  }),
  claimed: (order, { actorId, now }) => ({
    collectorId: actorId,
    claimNumber: order.claimNumber + 1,
    claimedAt: now,
    deadlineAt: new Date(now.getTime() + CLAIM_TIMEOUT_MS),
    // A quick second claim must not hide the question about the previous collector.
    pendingQuestion: order.pendingQuestion === 'bottles_taken' ? 'bottles_taken' : null,
  }),
  picked_up: (order, { count, now }) => ({
    actualCount: count,
    pickedUpAt: now,
    deadlineAt: new Date(now.getTime() + CONFIRMATION_TIMEOUT_MS),
  }),
  disputed: (order, { count }) => ({ confirmedCount: count }),
  completed: (order, { actor, count, now }) => ({
    confirmedCount: actor === 'recycler' ? count : order.confirmedCount,
    finalCount: calculateSettlement(order.declaredCount, count ?? order.actualCount).finalCount,
    completedAt: now,
    endedAt: now,
  }),
  cancelled: (order, { now }) => ({ endedAt: now }),
};

/** A stranger who claims becomes the collector. */
function getActorRole(action) {
  const { actor } = TRANSITIONS[action];
  return actor === 'stranger' ? 'collector' : actor;
}

/**
 * Computes every effect of `action` on a stored order, and applies none. `actorRole` is given when
 * the operator acts in a party's place.
 *
 * @returns `changes` to the order, the timeline `event`, the `ledgerEvent` or null, and the
 *   `recipients` to notify as `{ userId, role }`.
 */
export function planTransition(
  order,
  action,
  { now, actorId = null, actorRole = getActorRole(action), count = null, reason = null },
) {
  const { from, to, actor, event, ledger, notify } = TRANSITIONS[action];
  if (order.status !== from) {
    throw new Error(`Action "${action}" needs status "${from}", but got "${order.status}"`);
  }

  const changes = {
    status: to,
    version: order.version + 1,
    deadlineAt: null,
    pendingQuestion: null,
    releaseRequested: false,
    ...STATUS_CHANGES[to](order, { actor, actorId, count, now }),
  };
  // A release clears the collector, who is still the party whose hold is freed.
  const collectorId = order.collectorId ?? changes.collectorId;
  const partyIds = { recycler: order.recyclerId, collector: collectorId };

  return {
    changes,
    event: { kind: event, actorId, actorRole, collectorId, count, reason, createdAt: now },
    ledgerEvent: ledger && {
      kind: ledger,
      entries: ENTRY_BUILDERS[ledger]({ ...order, ...changes, collectorId }),
    },
    recipients: notify.map((role) => ({ userId: partyIds[role], role })),
  };
}
