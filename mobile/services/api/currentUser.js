export function fetchCurrentUser(client, options) {
  return client.get('/me', options);
}

export function updateCurrentUser(client, changes) {
  return client.patch('/me', changes);
}

export function revokeSession(client) {
  return client.delete('/auth/session');
}
