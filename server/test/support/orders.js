import { assertSuccess } from './assertions.js';

export const ORDER_FIELDS = {
  declaredCount: 40,
  addressText: 'Strada Zorelelor 17, bl. Q4, ap. 23, București',
  lat: 44.426812,
  lng: 26.102538,
  note: 'Ring twice, the dog is friendly',
};

export async function postOrder(recycler, fields) {
  return assertSuccess(await recycler.post('/orders', { ...ORDER_FIELDS, ...fields }));
}

/** Sends POST /orders/:id/<action>, and returns the response whatever its status. */
export function sendOrderAction(user, order, action, body, options) {
  return user.post(`/orders/${order.id}/${action}`, body, options);
}

export function sendClaim(collector, order, options) {
  return sendOrderAction(collector, order, 'claim', { version: order.version }, options);
}

export async function fetchOrder(user, order) {
  return assertSuccess(await user.get(`/orders/${order.id}`));
}

// Each function below returns `{ recycler, collector, order }`. `options` may hold an existing
// `recycler` or `collector`, an `actualCount`, and fields of POST /orders.

export async function createOpenOrder(server, { recycler, collector, ...fields } = {}) {
  const parties = {
    recycler: recycler ?? (await server.createRecycler()),
    collector: collector ?? (await server.createCollector()),
  };
  return { ...parties, order: await postOrder(parties.recycler, fields) };
}

export async function createClaimedOrder(server, options) {
  const { recycler, collector, order } = await createOpenOrder(server, options);
  return { recycler, collector, order: assertSuccess(await sendClaim(collector, order)) };
}

export async function createReleasedOrder(server, options) {
  const { recycler, collector, order } = await createClaimedOrder(server, options);
  const response = await sendOrderAction(collector, order, 'release', { reason: 'nobody_home' });
  return { recycler, collector, order: assertSuccess(response) };
}

export async function createPickedUpOrder(server, { actualCount, ...options } = {}) {
  const { recycler, collector, order } = await createClaimedOrder(server, options);
  const body = { actualCount: actualCount ?? order.declaredCount };
  const response = await sendOrderAction(collector, order, 'pickup', body);
  return { recycler, collector, order: assertSuccess(response) };
}

export async function createCompletedOrder(server, options) {
  const { recycler, collector, order } = await createPickedUpOrder(server, options);
  const response = await sendOrderAction(recycler, order, 'confirm', { count: order.actualCount });
  return { recycler, collector, order: assertSuccess(response) };
}

export async function createDisputedOrder(server, options) {
  const { recycler, collector, order } = await createPickedUpOrder(server, options);
  const response = await sendOrderAction(recycler, order, 'dispute', {
    reason: 'One bag was left behind',
  });
  return { recycler, collector, order: assertSuccess(response) };
}
