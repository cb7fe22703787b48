import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { renderApp } from '../support';
import { renderSignedIn } from './renderSignedIn';

async function signInNewUser(app) {
  const { token, ...user } = app.backend.createUser();
  await act(() => app.getSession().signIn({ token, user }));
}

function getTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test('a signed-out app opens on Welcome', async () => {
  const app = await renderApp();
  expect(app.getCurrentRoute().name).toBe('Welcome');
});

test.each([
  [{ displayName: '', activeRole: null }, 'DisplayName'],
  [{ activeRole: null }, 'RolePicker'],
  [{ activeRole: 'recycler' }, 'Home'],
  [{ activeRole: 'collector' }, 'Map'],
])('a user with %j opens on %s', async (userFields, expectedRoute) => {
  const app = await renderSignedIn(userFields);
  expect(app.getCurrentRoute().name).toBe(expectedRoute);
});

test.each([
  ['recycler', ['Home', 'Progress', 'New order', 'Wallet', 'Profile']],
  ['collector', ['Run', 'Progress', 'Map', 'Wallet', 'Profile']],
])('the tab bar follows the %s role', async (activeRole, expectedLabels) => {
  await renderSignedIn({ activeRole });
  expect(getTabLabels()).toEqual(expectedLabels);
});

test("the recycler's centre button opens the order form", async () => {
  const app = await renderSignedIn({ activeRole: 'recycler' });
  await userEvent.press(screen.getByRole('tab', { name: 'New order' }));
  expect(app.getCurrentRoute().name).toBe('NewOrder');
});

test("a role switch opens the new role's home", async () => {
  const app = await renderSignedIn({ activeRole: 'recycler' }, { route: 'Profile' });
  await app.navigate('RolePicker');

  await app.apiClient.patch('/me', { activeRole: 'collector' });
  await app.getQueryClient().invalidateQueries({ queryKey: ['me'] });

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('a deep link opens its screen with its parameters', async () => {
  const app = await renderSignedIn({}, { url: 'naveta://help?topic=bottles' });
  expect(app.getCurrentRoute()).toMatchObject({ name: 'Help', params: { topic: 'bottles' } });
});

test('Back from a deep link leads to the home screen', async () => {
  const app = await renderSignedIn({}, { url: 'naveta://notifications' });
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(app.getCurrentRoute().name).toBe('Home');
});

test('a deep link to a private screen leads a signed-out user to Welcome', async () => {
  const app = await renderApp({ url: 'naveta://wallet' });
  expect(app.getCurrentRoute().name).toBe('Welcome');
});

test('a deep link opens once the user has signed in', async () => {
  const app = await renderApp({ url: 'naveta://notifications' });
  await signInNewUser(app);
  expect(app.getCurrentRoute().name).toBe('Notifications');
});

test("one user's deep link does not open for the next user", async () => {
  const app = await renderSignedIn({}, { url: 'naveta://notifications' });
  await act(() => app.getSession().signOut());
  await signInNewUser(app);
  expect(app.getCurrentRoute().name).toBe('Home');
});

test("the link that ends a bank's page leaves the open screen in place", async () => {
  const app = await renderSignedIn({}, { route: 'Notifications' });
  const [, handleLink] = Linking.addEventListener.mock.calls.at(-1);
  await act(async () => handleLink({ url: 'naveta://payment-return?status=succeeded' }));
  expect(app.getCurrentRoute().name).toBe('Notifications');
});

test.each(['Help', 'Wallet'])("Android's back button leads from %s to the map", async (route) => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderSignedIn({ activeRole: 'collector' }, { route });

  await act(async () =>
    addListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress()),
  );

  expect(app.getCurrentRoute().name).toBe('Map');
});
