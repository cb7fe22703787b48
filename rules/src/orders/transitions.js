import { RuleError } from '../errors/RuleError.js';

export const ORDER_STATUSES = [
  'open',
  'claimed',
  'picked_up',
  'completed',
  'cancelled',
  'disputed',
];
export const ENDED_STATUSES = ['completed', 'cancelled'];
export const LIVE_STATUSES = ORDER_STATUSES.filter((status) => !ENDED_STATUSES.includes(status));
/** These statuses have a deadline, and block a role switch. */
export const MIDDLE_STATUSES = ['claimed', 'picked_up'];
/** In these statuses the collector's funds are reserved and the collector sees the address. */
export const HELD_STATUSES = [...MIDDLE_STATUSES, 'disputed'];

export const RELEASE_REASONS = ['nobody_home', 'wrong_count', 'not_eligible', 'cannot_come'];

const BOTH_PARTIES = ['recycler', 'collector'];

/**
 * Every change of status, by action. `actor` is who may make it, `event` is the kind recorded in
 * the timeline, `ledger` is the kind of money movement, and `notify` lists the parties told.
 */
export const TRANSITIONS = {
  claim: {
    from: 'open',
    to: 'claimed',
    actor: 'stranger',
    event: 'claimed',
    ledger: 'claim',
    notify: ['recycler'],
  },
  cancel: {
    from: 'open',
    to: 'cancelled',
    actor: 'recycler',
    event: 'cancelled',
    ledger: null,
    notify: [],
  },
  release: {
    from: 'claimed',
    to: 'open',
    actor: 'collector',
    event: 'released',
    ledger: 'release',
    notify: ['recycler'],
  },
  expire: {
    from: 'claimed',
    to: 'open',
    actor: 'system',
    event: 'expired',
    ledger: 'release',
    notify: BOTH_PARTIES,
  },
  pickup: {
    from: 'claimed',
    to: 'picked_up',
    actor: 'collector',
    event: 'picked_up',
    ledger: null,
    notify: ['recycler'],
  },
  confirm: {
    from: 'picked_up',
    to: 'completed',
    actor: 'recycler',
    event: 'confirmed',
    ledger: 'settlement',
    notify: BOTH_PARTIES,
  },
  autoComplete: {
    from: 'picked_up',
    to: 'completed',
    actor: 'system',
    event: 'auto_completed',
    ledger: 'settlement',
    notify: BOTH_PARTIES,
  },
  dispute: {
    from: 'picked_up',
    to: 'disputed',
    actor: 'recycler',
    event: 'disputed',
    ledger: null,
    notify: BOTH_PARTIES,
  },
  resolve: {
    from: 'disputed',
    to: 'completed',
    actor: 'operator',
    event: 'resolved',
    ledger: 'settlement',
    notify: BOTH_PARTIES,
  },
  void: {
    from: 'disputed',
    to: 'cancelled',
    actor: 'operator',
    event: 'voided',
    ledger: 'release',
    notify: BOTH_PARTIES,
  },
};

/** Returns 'recycler', 'collector' or 'stranger'. */
export function getOrderRole(order, userId) {
  if (order.recyclerId === userId) return 'recycler';
  return order.collectorId === userId ? 'collector' : 'stranger';
}

/** `role` defaults to 'stranger' because the public form of an order has no role. */
export function canTransition({ status, role = 'stranger' }, action) {
  return TRANSITIONS[action].from === status && TRANSITIONS[action].actor === role;
}

/** Throws unless `userId` is the order's recycler or its current collector. */
export function assertOrderParty(order, userId) {
  if (getOrderRole(order, userId) !== 'stranger') return;
  throw new RuleError(order.status === 'open' ? 'forbidden' : 'order_not_found');
}

/** Throws unless `userId` is the `actor` of `order` and the order has the status `from`. */
export function assertOrderAccess(order, userId, { actor, from }) {
  const role = getOrderRole(order, userId);
  if (role === actor) {
    if (order.status !== from) throw new RuleError('order_changed');
    return;
  }
  if (actor === 'collector' && order.previousCollectorId === userId) {
    throw new RuleError('claim_ended');
  }
  assertOrderParty(order, userId);
  throw new RuleError('forbidden');
}

/** A confirmation completes the order only when both parties entered the same count. */
export function getConfirmationAction(order, confirmedCount) {
  return confirmedCount === order.actualCount ? 'confirm' : 'dispute';
}
