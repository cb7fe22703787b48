import { assertSuccess } from '../support/assertions.js';
import { fetchOrder, sendClaim, sendOrderAction } from '../support/orders.js';

export const ADDRESS_FIELDS = {
  label: 'Home',
  addressText: 'Strada Zorelelor 17, București',
  lat: 44.426812,
  lng: 26.102538,
  doorDetails: { flat: '23', intercom: '023C', phone: '0712 345 678' },
};

export function postMessage(user, order, body, options) {
  return sendOrderAction(user, order, 'messages', body, options);
}

export async function sendText(user, order, text = 'Hello') {
  return assertSuccess(await postMessage(user, order, { text }));
}

export async function fetchThread(user, order) {
  return assertSuccess(await user.get(`/orders/${order.id}/messages`));
}

export async function listMessageTexts(user, order) {
  return (await fetchThread(user, order)).messages.map((message) => message.text);
}

export async function releaseOrder(collector, order) {
  return assertSuccess(await sendOrderAction(collector, order, 'release'));
}

/** Has a new collector claim the open `order`, and returns that collector. */
export async function claimAsNewCollector(server, order) {
  const collector = await server.createCollector({ displayName: 'Sorin' });
  assertSuccess(await sendClaim(collector, await fetchOrder(collector, order)));
  return collector;
}

export async function blockThroughOrder(user, order, body) {
  assertSuccess(await sendOrderAction(user, order, 'block', body));
}

export async function listBlocks(user) {
  return assertSuccess(await user.get('/blocks')).blocks;
}
