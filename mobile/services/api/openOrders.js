export function createOrder(client, order) {
  return client.post('/orders', order);
}

/**
 * Resolves with `{ orders, nextCursor, clusters }`. On the first page, `clusters` counts the orders
 * of all later pages.
 */
export async function fetchNearbyPage(client, { search, cursor, signal }) {
  const page = await client.get('/orders', { params: { ...search, cursor }, signal });
  if (cursor || !page.nextCursor) return { ...page, clusters: [] };
  const params = { ...search, cursor: page.nextCursor };
  const { clusters } = await client.get('/orders/clusters', { params, signal });
  return { ...page, clusters };
}
