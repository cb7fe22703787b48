import { createApiClient, REQUEST_TIMEOUT_MS } from '../../services/api/client';
import { createFakeBackend } from '../support';

function createSignedInClient() {
  const backend = createFakeBackend();
  const user = backend.createUser();
  const client = createApiClient({ adapter: backend.adapter });
  client.setToken(user.token);
  return { backend, client, user };
}

function createClientAnswering(status, data) {
  return createApiClient({ adapter: async (config) => ({ status, data, headers: {}, config }) });
}

test('a request carries the token and the language', async () => {
  const { backend, client, user } = createSignedInClient();
  client.setLanguage('ro');
  await client.get('/me');
  expect(backend.requests[0].headers).toMatchObject({
    authorization: `Bearer ${user.token}`,
    'accept-language': 'ro',
  });
});

test("a refusal keeps the server's status, code, field and details", async () => {
  const error = { code: 'insufficient_funds', field: 'amountBani', details: { neededBani: 1000 } };
  await expect(createClientAnswering(422, { error }).post('/x')).rejects.toMatchObject({
    status: 422,
    ...error,
  });
});

test.each([
  [503, { error: { code: 'unavailable' } }, 'offline'],
  [502, '<html>Bad Gateway</html>', 'offline'],
  [503, { error: { code: 'mail_unavailable' } }, 'mail_unavailable'],
  [500, '', 'unexpected_response'],
])('status %i with the body %j has the code %s', async (status, body, code) => {
  await expect(createClientAnswering(status, body).get('/x')).rejects.toMatchObject({ code });
});

test('a request that is never answered is aborted at 10 s', async () => {
  jest.useFakeTimers();
  const { backend, client } = createSignedInClient();
  const onError = jest.fn();
  backend.setHanging(true);
  client.get('/me').catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
});

test("a caller's own cancellation does not count as offline", async () => {
  const { backend, client } = createSignedInClient();
  const onReachability = jest.fn();
  const controller = new AbortController();
  client.subscribe({ onReachability });
  backend.setHanging(true);

  const request = client.get('/me', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(onReachability).not.toHaveBeenCalled();
});

test("a 401 for an earlier session's token does not end the current session", async () => {
  const { client } = createSignedInClient();
  const onUnauthorized = jest.fn();
  client.subscribe({ onUnauthorized });
  await expect(client.withOptions({ token: 'revoked' }).get('/me')).rejects.toMatchObject({
    status: 401,
  });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('an unchanged poll resolves with the cached object itself', async () => {
  const { client } = createSignedInClient();
  const cachedBody = await client.getIfChanged('/orders/mine');
  expect(await client.getIfChanged('/orders/mine', cachedBody)).toBe(cachedBody);
});

test('a changed poll resolves with the new body', async () => {
  const { backend, client, user } = createSignedInClient();
  const cachedBody = await client.getIfChanged('/orders/mine');
  backend.createOrder(user);
  expect((await client.getIfChanged('/orders/mine', cachedBody)).orders).toHaveLength(1);
});
