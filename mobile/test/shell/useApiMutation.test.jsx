import { act } from '@testing-library/react-native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { advanceTime } from '../support';
import { renderAppHook } from './renderSignedIn';

const ORDER_FIELDS = {
  declaredCount: 40,
  addressText: 'Strada Lungă 1, Brașov',
  lat: 45.65,
  lng: 25.59,
};

async function renderOrderMutation() {
  const app = await renderAppHook(() =>
    useApiMutation({ request: (client, fields) => client.post('/orders', fields) }),
  );
  return {
    ...app,
    postOrder: (fields = ORDER_FIELDS) =>
      act(() => app.result.current.mutateAsync(fields).catch(() => {})),
    listKeys: () =>
      app.backend.requests
        .filter(({ method }) => method === 'POST')
        .map(({ headers }) => headers['idempotency-key']),
  };
}

test('a double tap sends one request', async () => {
  const { result, listKeys } = await renderOrderMutation();
  await act(() =>
    Promise.all([
      result.current.mutateAsync(ORDER_FIELDS),
      result.current.mutateAsync({ ...ORDER_FIELDS }),
    ]),
  );
  expect(listKeys()).toEqual([expect.any(String)]);
});

test('a retry after a lost reply acts once', async () => {
  const { backend, postOrder, listKeys } = await renderOrderMutation();
  backend.dropNextReply('POST /orders');
  await postOrder();
  await postOrder();
  expect(listKeys()).toHaveLength(2);
  expect(backend.store.orders).toHaveLength(1);
});

test('a changed request after a lost reply gets a new key', async () => {
  const { backend, postOrder, listKeys } = await renderOrderMutation();
  backend.dropNextReply('POST /orders');
  await postOrder();
  await postOrder({ ...ORDER_FIELDS, declaredCount: 50 });
  expect(new Set(listKeys()).size).toBe(2);
});

test('the same request after a success acts again', async () => {
  const { backend, postOrder } = await renderOrderMutation();
  await postOrder();
  await postOrder();
  expect(backend.store.orders).toHaveLength(2);
});

test('the same request after a refusal gets a new key', async () => {
  const { postOrder, listKeys } = await renderOrderMutation();
  await postOrder({ ...ORDER_FIELDS, declaredCount: 9 });
  await postOrder({ ...ORDER_FIELDS, declaredCount: 9 });
  expect(new Set(listKeys()).size).toBe(2);
});

test('a write made offline is not sent when the connection returns', async () => {
  jest.useFakeTimers();
  const { backend, postOrder, setOffline } = await renderOrderMutation();
  await setOffline(true);
  await postOrder();
  await setOffline(false);
  await advanceTime(30_000);
  expect(backend.store.orders).toHaveLength(0);
});
