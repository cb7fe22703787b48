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
