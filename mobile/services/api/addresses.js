export function fetchAddresses(client, { signal } = {}) {
  return client.get('/addresses', { signal });
}

/** Replaces the address `id`, or creates one if `id` is undefined. */
export function saveAddress(client, { id, ...fields }) {
  return id ? client.put(`/addresses/${id}`, fields) : client.post('/addresses', fields);
}

export function deleteAddress(client, { id }) {
  return client.delete(`/addresses/${id}`);
}
