/** An export holds the account's whole history, which can take longer than other responses. */
const EXPORT_TIMEOUT_MS = 60_000;

export function fetchDataExport(client) {
  return client.get('/me/export', { timeoutMs: EXPORT_TIMEOUT_MS });
}

export function fetchDeletionStatus(client, options) {
  return client.get('/me/deletion', options);
}

export function deleteAccount(client, { forfeitBani }) {
  return client.delete('/me', { params: { forfeitBani } });
}
