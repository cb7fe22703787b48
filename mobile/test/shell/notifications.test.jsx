import { createLocalNotifier } from '@naveta/dev/app/localNotifier';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { advanceTime, createFakeBackend, renderApp } from '../support';

/** Has a collector claim a new order of `recycler`, which notifies the recycler. */
function claimNewOrder(backend, recycler) {
  const collector = backend.createUser({ activeRole: 'collector', balanceBani: 2000 });
  const order = backend.createOrder(recycler);
  backend.transitionOrder(order, 'claim', { collector });
  return order;
}

async function renderWithNotifications(count, options) {
  const backend = createFakeBackend();
  const user = backend.createUser();
  const orders = Array.from({ length: count }, () => claimNewOrder(backend, user));
  return { ...(await renderApp({ backend, user, ...options })), user, orders };
}

describe('the Notifications screen', () => {
  const route = 'Notifications';

  test('opens from a bell that counts the unread', async () => {
    await renderWithNotifications(2);
    await userEvent.press(await screen.findByRole('button', { name: 'Notifications, 2 unread' }));
    expect(screen.getAllByRole('button', { name: /^Unread:/ })).toHaveLength(2);
  });

  test('says what will appear while it is empty', async () => {
    await renderWithNotifications(0, { route });
    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('opens the order of a tapped notification', async () => {
    const app = await renderWithNotifications(1, { route });
    await userEvent.press(await screen.findByRole('button', { name: /^Unread:/ }));
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Order',
      params: { orderId: app.orders[0].id },
    });
  });

  test('marks only the tapped notification as read', async () => {
    const app = await renderWithNotifications(2, { route });
    await userEvent.press((await screen.findAllByRole('button', { name: /^Unread:/ }))[0]);
    await app.goBack();
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  test('marks all as read', async () => {
    await renderWithNotifications(2, { route });
    await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));
    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: /^Unread:/ })).toHaveLength(0),
    );
  });

  test('asks for the next page at the end of the list', async () => {
    const { backend } = await renderWithNotifications(31, { route });
    await screen.findByText('31 unread');
    await act(async () => fireEvent(screen.getByTestId('paged-list'), 'endReached'));
    expect(backend.requests).toContainEqual(
      expect.objectContaining({ path: '/notifications', query: { cursor: '30' } }),
    );
  });
});

describe('the Notifier', () => {
  function createNotifier() {
    return { register: async () => 'device-1', onMessage: jest.fn() };
  }

  test("stores what register() returns as the user's pushToken", async () => {
    const { user } = await renderWithNotifications(0, { notifier: createNotifier() });
    await waitFor(() => expect(user.pushToken).toBe('device-1'));
  });

  test('has its pushToken cleared at sign-out', async () => {
    const { user, getSession } = await renderWithNotifications(0, { notifier: createNotifier() });
    await waitFor(() => expect(getSession().user.pushToken).toBe('device-1'));
    await act(() => getSession().signOut());
    expect(user.pushToken).toBeNull();
  });

  test('shows a message as a toast that opens its order', async () => {
    const notifier = createNotifier();
    const app = await renderWithNotifications(1, { notifier });
    const [[raiseMessage]] = notifier.onMessage.mock.calls;

    act(() => raiseMessage(app.backend.store.notifications[0]));
    await userEvent.press(screen.getByTestId('toast'));

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Order',
      params: { orderId: app.orders[0].id },
    });
  });
});

test('the local notifier raises each new event once, and no earlier one', async () => {
  jest.useFakeTimers();
  const { apiClient, backend, user } = await renderWithNotifications(1);
  const onMessage = jest.fn();
  const unsubscribe = createLocalNotifier(apiClient).onMessage(onMessage);
  await advanceTime(1000);

  const order = claimNewOrder(backend, user);
  await advanceTime(35_000);
  unsubscribe();

  expect(onMessage.mock.calls).toEqual([[expect.objectContaining({ orderId: order.id })]]);
});
