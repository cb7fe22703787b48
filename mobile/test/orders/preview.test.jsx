import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { POLL_INTERVAL_MS } from '../../hooks/orders/useMyOrders';
import { advanceTime, pressButton } from '../support';
import {
  addOrder,
  ADDRESS_TEXT,
  AREA_TEXT,
  createScenario,
  findButton,
  listRequests,
  NOTE,
  renderAs,
  renderOrder,
  setOrigin,
} from './support';

const NEARBY_KEY = ['nearby', 'test'];

/** Renders the collector's app with the scenario's order in a cached map list. */
async function renderWithMapList(scenario) {
  const { backend, collector, order } = scenario;
  const app = await renderAs('collector', scenario);
  const { data: publicOrder } = await backend.sendRequest(collector, 'GET', `/orders/${order.id}`);
  const page = { orders: [publicOrder], clusters: [], nextCursor: null };
  app
    .getQueryClient()
    .setQueryData(
      NEARBY_KEY,
      { pages: [page], pageParams: [null] },
      { updatedAt: Date.now() - 60_000 },
    );
  return {
    ...app,
    openOrder: () => app.navigate('Order', { orderId: order.id }),
    listPins: () => app.getQueryClient().getQueryData(NEARBY_KEY).pages[0].orders,
  };
}

function claimAsAnotherCollector({ backend, order }) {
  const collector = backend.createUser({ activeRole: 'collector', balanceBani: 20_00 });
  backend.transitionOrder(order, 'claim', { collector });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the preview shows the count, the area, the cost and the estimated profit', async () => {
  await renderOrder('collector', createScenario('open'));
  expect(await screen.findByText('40 bottles')).toBeOnTheScreen();
  expect(screen.getByText(AREA_TEXT)).toBeOnTheScreen();
  expect(screen.getByTestId('order-cost')).toHaveTextContent(/10\.00 RON/);
  expect(screen.getByTestId('order-profit')).toHaveTextContent(/10\.00 RON/);
  expect(screen.getByText(/The profit is an estimate/)).toBeOnTheScreen();
});

test("the distance is measured from the collector's origin", async () => {
  const app = await renderOrder('collector', createScenario('open'));
  await setOrigin(app, { lat: 44.454, lng: 26.102 });
  expect(await screen.findByText(/^2 km/)).toBeOnTheScreen();
});

test('a claim reveals the address and the note, as typed', async () => {
  await renderOrder('collector', createScenario('open'));
  await findButton('Claim');
  expect(screen.queryByText(ADDRESS_TEXT)).toBeNull();
  await pressButton('Claim');
  expect(await screen.findByText(ADDRESS_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('a claim plays the success haptic', async () => {
  await renderOrder('collector', createScenario('open'));
  await pressButton('Claim');
  await findButton('Picked up');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('without enough funds Claim is disabled and the needed amount is named', async () => {
  await renderOrder('collector', createScenario('open', { balanceBani: 5_00 }));
  expect(await findButton('Claim')).toBeDisabled();
  expect(screen.getByText(/10\.00 RON is needed/)).toBeOnTheScreen();
});

test('Deposit opens with the shortfall and the order', async () => {
  const scenario = createScenario('open', { balanceBani: 4_00 });
  const app = await renderOrder('collector', scenario);
  await pressButton('Deposit');
  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Deposit',
    params: { neededBani: 6_00, orderId: scenario.order.id },
  });
});

test('Claim is disabled at the limit of three claims', async () => {
  const scenario = createScenario('open', { balanceBani: 100_00 });
  for (let index = 0; index < 3; index += 1) addOrder(scenario, 'claimed');
  await renderOrder('collector', scenario);
  expect(await screen.findByText(/You already hold 3 claimed orders/)).toBeOnTheScreen();
  expect(await findButton('Claim')).toBeDisabled();
});

test('a user in the recycler role is led to switch profile', async () => {
  const scenario = createScenario('open');
  scenario.collector.activeRole = 'recycler';
  const app = await renderOrder('collector', scenario);
  await pressButton('Switch role');
  expect(app.getCurrentRoute().name).toBe('RolePicker');
});

test('a refusal that only the server knows is shown inline', async () => {
  const scenario = createScenario('open');
  for (let index = 0; index < 5; index += 1) {
    scenario.backend.transitionOrder(addOrder(scenario, 'claimed'), 'release');
  }
  await renderOrder('collector', scenario);
  await pressButton('Claim');
  expect(await screen.findByRole('alert')).toHaveTextContent(/You can claim again from/);
});

test('a lost claim shows "Order already taken" and removes the pin', async () => {
  const scenario = createScenario('open');
  const app = await renderWithMapList(scenario);
  await app.openOrder();
  await advanceTime(100);
  claimAsAnotherCollector(scenario);

  await pressButton('Claim');

  expect(await screen.findByText('Order already taken')).toBeOnTheScreen();
  expect(app.listPins()).toEqual([]);
});

test('"Order already taken" stays on screen after the order is refetched', async () => {
  const scenario = createScenario('open');
  await renderOrder('collector', scenario);
  await findButton('Claim');
  await advanceTime(100);
  claimAsAnotherCollector(scenario);
  await pressButton('Claim');

  scenario.backend.addFunds(scenario.collector, 1_00);
  await advanceTime(POLL_INTERVAL_MS + 100);

  expect(screen.getByText('Order already taken')).toBeOnTheScreen();
});

test('opening an order that has left the map says so and removes the pin', async () => {
  const scenario = createScenario('open');
  const app = await renderWithMapList(scenario);
  scenario.backend.transitionOrder(scenario.order, 'cancel');

  await app.openOrder();

  expect(await screen.findByText('This order is no longer available.')).toBeOnTheScreen();
  expect(app.listPins()).toEqual([]);
});

test('a double tap on Claim sends one request', async () => {
  const scenario = createScenario('open');
  await renderOrder('collector', scenario);
  const button = await findButton('Claim');
  fireEvent.press(button);
  fireEvent.press(button);
  await findButton('Picked up');
  expect(listRequests(scenario, '/claim')).toHaveLength(1);
});

test('a claim whose reply was lost appears by itself once the backend answers again', async () => {
  const scenario = createScenario('open');
  await renderOrder('collector', scenario);
  scenario.backend.dropNextReply('POST /orders/:id/claim');
  await pressButton('Claim');
  expect(await screen.findByText(ADDRESS_TEXT)).toBeOnTheScreen();
  expect(scenario.collector.reservedBani).toBe(10_00);
});

test('retrying a claim whose reply was lost shows the claim, not "Order already taken"', async () => {
  const scenario = createScenario('open');
  await renderOrder('collector', scenario);
  await findButton('Claim');
  await advanceTime(100);
  scenario.backend.transitionOrder(scenario.order, 'claim', scenario);

  await pressButton('Claim');

  expect(await screen.findByText(ADDRESS_TEXT)).toBeOnTheScreen();
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('offline, the preview opens from the cached map list with Claim disabled', async () => {
  const app = await renderWithMapList(createScenario('open'));
  await app.setOffline(true);

  await app.openOrder();

  expect(screen.getByText('40 bottles')).toBeOnTheScreen();
  expect(await findButton('Claim')).toBeDisabled();
  expect(screen.getByText('You need a connection to claim.')).toBeOnTheScreen();
});
