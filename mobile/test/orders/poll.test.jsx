import { screen, within } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../hooks/orders/useMyOrders';
import { REQUEST_TIMEOUT_MS } from '../../services/api/client';
import * as orderFigures from '../../utils/orderFigures';
import { advanceTime, pressButton } from '../support';
import { createScenario, findButton, listRequests, renderAs, renderOrder } from './support';

const countPolls = (scenario) => listRequests(scenario, '/orders/mine').length;

/** Delays the replies to the poll by `network.delayMs`. The backend handles each request at once. */
function installSlowNetwork({ backend }) {
  const sendRequest = backend.adapter;
  const network = { delayMs: 0, pendingSignals: new Set() };
  backend.adapter = async (config) => {
    const response = await sendRequest(config);
    if (config.url !== '/orders/mine' || network.delayMs === 0) return response;
    network.pendingSignals.add(config.signal);
    await new Promise((resolve) => setTimeout(resolve, network.delayMs));
    network.pendingSignals.delete(config.signal);
    return response;
  };
  return network;
}

async function renderHome(scenario) {
  const app = await renderAs('recycler', scenario);
  await screen.findByTestId('order-card');
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('Home polls every 10 seconds', async () => {
  const scenario = createScenario('open');
  await renderHome(scenario);
  await advanceTime(30_000);
  expect(countPolls(scenario)).toBe(4);
});

test('a poll sends the ETag of the previous answer', async () => {
  const scenario = createScenario('open');
  await renderHome(scenario);
  await advanceTime(POLL_INTERVAL_MS);
  const { id, revision } = scenario.recycler;
  const { headers } = listRequests(scenario, '/orders/mine').at(-1);
  expect(headers['if-none-match']).toBe(`"${id}.${revision}"`);
});

test('polling stops in the background', async () => {
  const scenario = createScenario('open');
  const app = await renderHome(scenario);
  await app.setAppState('background');
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(countPolls(scenario)).toBe(1);
});

test('a return to the foreground polls at once', async () => {
  const scenario = createScenario('open');
  const app = await renderHome(scenario);
  await app.setAppState('background');
  await advanceTime(1.5 * POLL_INTERVAL_MS);
  await app.setAppState('active');
  await advanceTime(1);
  expect(countPolls(scenario)).toBe(2);
});

test('polling stops under a screen that does not need it', async () => {
  const scenario = createScenario('open');
  const app = await renderHome(scenario);
  await app.navigate('Help');
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(countPolls(scenario)).toBe(1);
});

test('several users of the poll on one screen share its requests', async () => {
  const scenario = createScenario('open');
  await renderOrder('collector', scenario);
  await findButton('Claim');
  const initialCount = countPolls(scenario);
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(countPolls(scenario) - initialCount).toBe(3);
});

test('no poll starts while another is in flight', async () => {
  const scenario = createScenario('open');
  const network = installSlowNetwork(scenario);
  await renderHome(scenario);
  network.delayMs = REQUEST_TIMEOUT_MS - 100;

  const pendingCounts = [];
  for (let second = 0; second < 45; second += 1) {
    await advanceTime(1000);
    pendingCounts.push(network.pendingSignals.size);
  }

  expect(Math.max(...pendingCounts)).toBe(1);
});

test('a poll that is never answered shows the Offline banner over the cached orders', async () => {
  const scenario = createScenario('open');
  await renderHome(scenario);
  scenario.backend.setHanging(true);
  await advanceTime(POLL_INTERVAL_MS + REQUEST_TIMEOUT_MS);
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
  expect(screen.getByTestId('order-card')).toBeOnTheScreen();
});

test('an unchanged poll re-renders no row, and a changed one does', async () => {
  const scenario = createScenario('open');
  await renderHome(scenario);
  await advanceTime(1000);
  // Each render of an OwnOrderCard calls this function.
  const renderSpy = jest.spyOn(orderFigures, 'calculateGain');

  await advanceTime(2 * POLL_INTERVAL_MS);
  expect(countPolls(scenario)).toBe(3);
  expect(renderSpy).not.toHaveBeenCalled();

  scenario.backend.transitionOrder(scenario.order, 'claim', scenario);
  await advanceTime(POLL_INTERVAL_MS);
  expect(renderSpy).toHaveBeenCalledTimes(1);
});

test('a polled payment updates the balance, the totals and the badge', async () => {
  const scenario = createScenario('picked_up');
  await renderHome(scenario);
  await findButton('Notifications, 2 unread');

  scenario.backend.transitionOrder(scenario.order, 'autoComplete');
  await advanceTime(POLL_INTERVAL_MS + 100);

  expect(within(screen.getByTestId('home-balance')).getByText('8.00 RON')).toBeOnTheScreen();
  expect(within(screen.getByTestId('home-bottles')).getByText('40')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

test("a slow poll does not overwrite a newer action's answer", async () => {
  const scenario = createScenario('picked_up');
  const network = installSlowNetwork(scenario);
  await renderOrder('recycler', scenario);
  await findButton('Confirm handover');
  network.delayMs = 6000;
  await advanceTime(POLL_INTERVAL_MS + 3000);
  expect(network.pendingSignals.size).toBe(1);

  await pressButton('Confirm handover');
  // The older poll's reply arrives within this time, and the newer poll's does not.
  await advanceTime(4000);

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});
