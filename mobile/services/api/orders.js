/** Resolves with `{ orders, revision, etag }`, or with `cachedBody` itself if nothing changed. */
export function fetchMyOrders(client, { cachedBody, signal }) {
  return client.getIfChanged('/orders/mine', cachedBody, { signal });
}

export function fetchOrderHistory(client, { role, status, cursor, signal }) {
  return client.get('/orders/history', { params: { role, status, cursor }, signal });
}

/** `orderId` is encoded because it can come from a deep link. */
export function fetchOrder(client, { orderId, signal }) {
  return client.get(`/orders/${encodeURIComponent(orderId)}`, { signal });
}

export function claimOrder(client, { orderId, version }) {
  return client.post(`/orders/${orderId}/claim`, { version });
}

export function releaseOrder(client, { orderId, reason }) {
  return client.post(`/orders/${orderId}/release`, { reason });
}

export function pickUpOrder(client, { orderId, actualCount }) {
  return client.post(`/orders/${orderId}/pickup`, { actualCount });
}

export function confirmOrder(client, { orderId, count }) {
  return client.post(`/orders/${orderId}/confirm`, { count });
}

export function disputeOrder(client, { orderId, reason, count }) {
  return client.post(`/orders/${orderId}/dispute`, { reason, count });
}

export function cancelOrder(client, { orderId }) {
  return client.post(`/orders/${orderId}/cancel`, {});
}

export function requestRelease(client, { orderId }) {
  return client.post(`/orders/${orderId}/request-release`, {});
}

export function answerQuestion(client, { orderId, question, answer }) {
  return client.post(`/orders/${orderId}/answer`, { question, answer });
}
