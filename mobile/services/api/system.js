export function fetchHealth(client) {
  return client.get('/health');
}

export function fetchPublicSettings(client, options) {
  return client.get('/settings', options);
}
