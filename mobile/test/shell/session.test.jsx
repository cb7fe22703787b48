import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeBackend,
  createMemoryTokenStore,
  renderApp,
  waitForRoute,
} from '../support';
import { renderSignedIn } from './renderSignedIn';

const IBAN = 'RO49AAAA1B31007593840000';
const ADDRESS = 'Strada Zorelelor 17';
const DRAFT_RECORD = { name: 'draft', version: 1 };

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('a token store that throws leads to Welcome', async () => {
  const tokenStore = {
    ...createMemoryTokenStore(),
    getToken: () => Promise.reject(new Error('Could not decrypt')),
  };
  const app = await renderApp({ tokenStore });
  expect(app.getCurrentRoute().name).toBe('Welcome');
});

test('a sign-in survives a restart', async () => {
  const app = await renderApp();
  const { token, ...user } = app.backend.createUser();
  await act(() => app.getSession().signIn({ token, user }));
  expect((await app.restart()).getSession().user.id).toBe(user.id);
});

test('a cold start in airplane mode stays signed in with the cached user', async () => {
  const app = await renderSignedIn({ displayName: 'Ana Pop' });
  await app.setOffline(true);

  const restartedApp = await app.restart();

  expect(restartedApp.getCurrentRoute().name).toBe('Home');
  expect(restartedApp.getSession().user.displayName).toBe('Ana Pop');
});

test('a cold start offline with a lost cache waits for the connection', async () => {
  jest.useFakeTimers();
  const { backend, tokenStore, user } = await renderSignedIn();
  await advanceTime(2000);
  screen.unmount();
  await AsyncStorage.setItem(`naveta/user/${user.id}/queryCache`, '{"truncated');
  backend.setOffline(true);

  const app = await renderApp({ backend, tokenStore, waitForNavigator: false });
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  await app.setOffline(false);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a 401 signs out', async () => {
  const app = await renderSignedIn();
  app.backend.store.userIdsByToken.clear();
  await act(() => app.getQueryClient().invalidateQueries({ queryKey: ['me'] }));
  await waitForRoute(app, 'Welcome');
  expect(await app.tokenStore.getToken()).toBeNull();
});

test('sign-out revokes the token', async () => {
  const { backend, user, getSession } = await renderSignedIn();
  await act(() => getSession().signOut());
  expect((await backend.sendRequest(user, 'GET', '/me')).status).toBe(401);
});

test('sign-out works offline', async () => {
  const app = await renderSignedIn();
  await app.setOffline(true);
  await act(() => app.getSession().signOut());
  expect((await app.restart()).getCurrentRoute().name).toBe('Welcome');
});

describe('the token of an offline sign-out', () => {
  async function signOutOffline() {
    const app = await renderSignedIn();
    await app.setOffline(true);
    await act(() => app.getSession().signOut());
    return app;
  }

  function waitForRevocation({ backend, user }) {
    return waitFor(() => expect(backend.store.userIdsByToken.has(user.token)).toBe(false));
  }

  test('is revoked when the connection returns', async () => {
    const app = await signOutOffline();
    await app.setOffline(false);
    await waitForRevocation(app);
  });

  test('is revoked on the next start', async () => {
    const app = await signOutOffline();
    screen.unmount();
    app.backend.setOffline(false);
    await renderApp({ backend: app.backend, tokenStore: app.tokenStore });
    await waitForRevocation(app);
  });

  test('leaves the phone once it is revoked', async () => {
    const app = await signOutOffline();
    await app.setOffline(false);
    await waitFor(async () => expect(await app.tokenStore.getToken('signedOutToken')).toBeNull());
  });
});

test("sign-out empties the user's query cache", async () => {
  const app = await renderSignedIn();
  const queryClient = app.getQueryClient();
  await act(() => app.getSession().signOut());
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('sign-out with a poll in flight leaves nothing for the next user', async () => {
  jest.useFakeTimers();
  const backend = createFakeBackend();
  const firstUser = backend.createUser({ iban: IBAN });
  const { token, ...secondUser } = backend.createUser();
  backend.createOrder(firstUser, { addressText: ADDRESS });
  const { data: pollBody } = await backend.sendRequest(firstUser, 'GET', '/orders/mine');
  const app = await renderApp({ backend, user: firstUser });
  const { userStore } = app.getSession();
  await act(() => userStore.setValue(DRAFT_RECORD, { addressText: ADDRESS }));
  let answerPoll;
  const restoreRoute = backend.overrideRoute(
    'GET /orders/mine',
    () => new Promise((resolve) => (answerPoll = resolve)),
  );
  await advanceTime(11_000);
  expect(await readStoredText()).toContain(IBAN);
  restoreRoute();

  await act(() => app.getSession().signOut());
  await act(() => app.getSession().signIn({ token, user: secondUser }));
  answerPoll(pollBody);
  await userStore.setValue(DRAFT_RECORD, { addressText: ADDRESS });
  await advanceTime(5000);

  const remainingText =
    JSON.stringify(app.getQueryClient().getQueriesData({})) + (await readStoredText());
  expect(remainingText).not.toMatch(new RegExp([ADDRESS, IBAN, firstUser.id].join('|')));
});

test("the user's language follows the app's", async () => {
  const { user } = await renderSignedIn({ language: 'en' }, { language: 'ro' });
  await waitFor(() => expect(user.language).toBe('ro'));
});

test("another device's change of language is not overwritten", async () => {
  const { user, getQueryClient } = await renderSignedIn({ language: 'en' });
  user.language = 'ro';
  await act(() => getQueryClient().invalidateQueries({ queryKey: ['me'] }));
  await advanceTime(50);
  expect(user.language).toBe('ro');
});
