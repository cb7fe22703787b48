export function fetchProgress(client, options) {
  return client.get('/progress', options);
}
