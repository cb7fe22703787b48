import { act, screen } from '@testing-library/react-native';
import { createFakeBackend, renderApp } from '../support';

/** Opens an order, and raises a notification about it with `fields`. */
async function raiseOverOrder(fields) {
  const backend = createFakeBackend();
  const user = backend.createUser();
  const { id: orderId } = backend.createOrder(user);
  const notifier = { register: async () => null, onMessage: jest.fn() };
  await renderApp({ backend, user, notifier, route: 'Order', params: { orderId } });
  const [raiseNotification] = notifier.onMessage.mock.lastCall;
  await act(async () =>
    raiseNotification({ id: '1', orderId, kind: 'claimed', text: 'An update', ...fields }),
  );
}

test('an event of the order on screen raises no toast', async () => {
  await raiseOverOrder();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([
  ['a message about the order on screen', { kind: 'message' }],
  ['an event of another order', { orderId: 'another-order' }],
])('%s raises a toast', async (_name, fields) => {
  await raiseOverOrder(fields);
  expect(screen.getByTestId('toast')).toBeOnTheScreen();
});
