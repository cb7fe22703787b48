export function fetchMessages(client, { orderId, signal }) {
  return client.get(`/orders/${orderId}/messages`, { signal });
}

/** `content` is `{ text }` or `{ phrase }`. */
export function sendMessage(client, { orderId, ...content }) {
  return client.post(`/orders/${orderId}/messages`, content);
}

export function markMessagesRead(client, { orderId, messageId }) {
  return client.post(`/orders/${orderId}/messages/read`, { messageId });
}
