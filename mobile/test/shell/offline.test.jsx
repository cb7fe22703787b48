import { MINUTE_MS, RuleError } from '@naveta/rules';
import { act, screen, within } from '@testing-library/react-native';
import { PROBE_INTERVAL_MS } from '../../services/connectivity';
import { advanceTime, createFakeBackend, renderApp } from '../support';
import { renderSignedIn } from './renderSignedIn';

beforeEach(() => {
  jest.useFakeTimers();
});

function countRequests(backend, path) {
  return backend.requests.filter((request) => request.path === path).length;
}

async function renderProgress() {
  const app = await renderSignedIn({}, { route: 'Progress' });
  await screen.findByText('Total earned');
  return app;
}

test('the banner says how old the data is', async () => {
  const app = await renderProgress();
  await app.setOffline(true);
  await advanceTime(5 * MINUTE_MS);

  const banner = within(screen.getByTestId('offline-banner'));
  expect(banner.getByText('Offline')).toBeOnTheScreen();
  expect(banner.getByText('Updated 5 minutes ago')).toBeOnTheScreen();
});

test('a server that never answers raises the banner', async () => {
  const { backend } = await renderProgress();
  backend.setHanging(true);
  await advanceTime(21_000);
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
});

test('a server that never answers gets no stacked polls', async () => {
  const { backend } = await renderProgress();
  const initialPollCount = countRequests(backend, '/orders/mine');
  backend.setHanging(true);
  await advanceTime(2 * MINUTE_MS);
  expect(countRequests(backend, '/orders/mine') - initialPollCount).toBe(1);
});

test('the app recovers by itself when the server answers again', async () => {
  const { backend } = await renderProgress();
  backend.setOffline(true);
  await advanceTime(11_000);
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();

  backend.setOffline(false);
  await advanceTime(PROBE_INTERVAL_MS);

  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('the app does not probe the server from the background', async () => {
  const app = await renderProgress();
  await app.setOffline(true);
  await app.setAppState('background');
  app.backend.setOffline(false);
  await advanceTime(MINUTE_MS);
  expect(countRequests(app.backend, '/health')).toBe(0);
});

test('a screen opens from the stored cache after a cold start offline', async () => {
  const app = await renderProgress();
  await app.setOffline(true);
  await app.restart({ route: 'Progress' });
  expect(screen.getByText('Total earned')).toBeOnTheScreen();
});

test('data whose latest refetch failed stays in the stored cache', async () => {
  const app = await renderProgress();
  app.backend.overrideRoute('GET /progress', () => {
    throw new RuleError('internal_error');
  });
  await app.getQueryClient().invalidateQueries({ queryKey: ['progress'] });
  await app.setOffline(true);

  await app.restart({ route: 'Progress' });

  expect(screen.getByText('Total earned')).toBeOnTheScreen();
});

test('a screen with no cached data says that it waits for the connection', async () => {
  const backend = createFakeBackend();
  const app = await renderApp({
    backend,
    user: backend.createUser({ activeRole: 'collector' }),
    url: 'naveta://help',
  });
  await app.setOffline(true);
  await app.navigate('Progress');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a pull to refresh that fails says so', async () => {
  const { backend } = await renderProgress();
  backend.overrideRoute('GET /progress', () => {
    throw new RuleError('internal_error');
  });

  await act(() => screen.getByTestId('screen-scroll').props.refreshControl.props.onRefresh());

  expect(screen.getByTestId('toast')).toHaveAccessibleName(/went wrong on our side/);
});
