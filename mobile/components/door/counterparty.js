import { isWithinReportWindow } from '@naveta/rules';

/** The public form of an order has no role, and is seen only by collectors. */
export function getCounterpartyRole(order) {
  return order.role === 'recycler' ? 'collector' : 'recycler';
}

/** Lists a recycler's order's claims as `{ claimNumber, claimedAt }`, the latest first. */
export function listClaims(order) {
  return order.events
    .filter((event) => event.kind === 'claimed')
    .map((event, index) => ({ claimNumber: index + 1, claimedAt: event.createdAt }))
    .reverse();
}

/** The latest claim of a recycler's order. A collector has only one person to name. */
export function getDefaultClaimNumber(order) {
  return order.role === 'recycler' ? listClaims(order)[0]?.claimNumber : undefined;
}

export function getReportSubject(order) {
  return order.role ? getCounterpartyRole(order) : 'order';
}

export function canReportOrder(order, now) {
  const hasCounterparty = order.role !== 'recycler' || listClaims(order).length > 0;
  return hasCounterparty && isWithinReportWindow(order, now);
}
