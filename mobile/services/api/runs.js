export function fetchRunSuggestion(client, { origin: { lat, lng }, skippedIds, signal }) {
  const skip = skippedIds.length > 0 ? skippedIds.join(',') : undefined;
  return client.get('/runs/suggestion', { params: { lat, lng, skip }, signal });
}

export function fetchReturnPoint(client, { lat, lng, signal }) {
  return client.get('/runs/return-point', { params: { lat, lng }, signal });
}
