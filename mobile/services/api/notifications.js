export function fetchNotifications(client, { cursor, signal } = {}) {
  return client.get('/notifications', { params: { cursor: cursor ?? undefined }, signal });
}

/** Marks the notification `id` as read, or every notification if `id` is undefined. */
export function markNotificationsRead(client, { id }) {
  return client.post('/notifications/read', { id });
}
