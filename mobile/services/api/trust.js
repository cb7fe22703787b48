export function rateOrder(client, { orderId, rating }) {
  return client.post(`/orders/${orderId}/rating`, { rating });
}

export function reportOrder(client, { orderId, ...report }) {
  return client.post(`/orders/${orderId}/report`, report);
}

export function blockCounterparty(client, { orderId, claimNumber }) {
  return client.post(`/orders/${orderId}/block`, { claimNumber });
}

export function fetchBlocks(client, { signal } = {}) {
  return client.get('/blocks', { signal });
}

export function deleteBlock(client, { id }) {
  return client.delete(`/blocks/${id}`);
}
