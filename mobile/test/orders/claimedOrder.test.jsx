import { screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { POLL_INTERVAL_MS } from '../../hooks/orders/useMyOrders';
import { advanceTime, fillField, pressButton } from '../support';
import {
  createScenario,
  findButton,
  listRequests,
  POSITION,
  renderAs,
  renderOrder,
  setOrigin,
} from './support';

async function submitPickup(countText) {
  await pressButton('Picked up');
  await fillField('Actual count', countText);
  await pressButton('Confirm pickup');
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a claimed order shows the reserved amount and the advice to count together', async () => {
  await renderOrder('collector', createScenario('claimed'));
  expect(await screen.findByTestId('order-summary')).toHaveTextContent(/Reserved10\.00 RON/);
  expect(screen.getByText('Count the bottles together')).toBeOnTheScreen();
});

test('the strip on the map opens a claim', async () => {
  const app = await renderAs('collector', createScenario('claimed'));
  await setOrigin(app, POSITION);
  await userEvent.press(await screen.findByTestId('claim-tile'));
  expect(await findButton('Picked up')).toBeOnTheScreen();
});

test('"Picked up" starts from the declared count and steps by one', async () => {
  await renderOrder('collector', createScenario('claimed'));
  await pressButton('Picked up');
  await pressButton('One bottle fewer');
  expect(screen.getByLabelText('Actual count')).toHaveDisplayValue('39');
});

test.each([
  [' 30 ', 30],
  ['1', 1],
  ['9', 9],
  ['500', 500],
])('the pickup count %j is recorded as %d', async (countText, expectedCount) => {
  const scenario = createScenario('claimed');
  await renderOrder('collector', scenario);
  await submitPickup(countText);
  await screen.findByText('Waiting for confirmation');
  expect(scenario.order).toMatchObject({ status: 'picked_up', actualCount: expectedCount });
});

test.each(['0', '501', '12,5', '1e2', ''])(
  'the pickup count %j is refused with the range',
  async (countText) => {
    const scenario = createScenario('claimed');
    await renderOrder('collector', scenario);
    await submitPickup(countText);
    expect(await screen.findByRole('alert')).toHaveTextContent(/from 1 to 500/);
    expect(listRequests(scenario, '/pickup')).toEqual([]);
  },
);

test('a double tap on "Picked up" does not confirm the sheet that it opens', async () => {
  const scenario = createScenario('claimed');
  await renderOrder('collector', scenario);
  await pressButton('Picked up');
  await userEvent.press(screen.getByRole('button', { name: 'Confirm pickup' }));
  await advanceTime(1000);
  expect(scenario.order.status).toBe('claimed');
});

test('a pickup plays the success haptic', async () => {
  await renderOrder('collector', createScenario('claimed'));
  await submitPickup('40');
  await screen.findByText('Waiting for confirmation');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('a short count shows the cost and the refund before it is sent', async () => {
  await renderOrder('collector', createScenario('claimed'));
  await pressButton('Picked up');
  await fillField('Actual count', '30');
  expect(screen.getByText('7.50 RON')).toBeOnTheScreen();
  expect(screen.getByText('2.50 RON')).toBeOnTheScreen();
});

test('a count above the declared one explains the settlement cap', async () => {
  await renderOrder('collector', createScenario('claimed'));
  await pressButton('Picked up');
  await fillField('Actual count', '55');
  expect(screen.getByText(/You pay for at most the 40 bottles/)).toBeOnTheScreen();
});

test('a release sends its reason and returns to the map', async () => {
  const scenario = createScenario('claimed');
  const app = await renderOrder('collector', scenario);
  await pressButton('Release claim');
  await userEvent.press(screen.getByRole('radio', { name: 'Nobody home' }));
  await pressButton('Release');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/10\.00 RON is available again/);
  expect(scenario.order.events.at(-1)).toMatchObject({ kind: 'released', reason: 'nobody_home' });
  expect(app.getCurrentRoute().name).toBe('Map');
});

test("the recycler's request to release leads to a release without a reason", async () => {
  const scenario = createScenario('claimed');
  const { backend, recycler, order } = scenario;
  await backend.sendRequest(recycler, 'POST', `/orders/${order.id}/request-release`);
  await renderOrder('collector', scenario);
  await pressButton('Release it');
  await pressButton('Release');
  await screen.findByTestId('toast');
  expect(order.events.at(-1)).toMatchObject({ kind: 'released', reason: null });
});

test('a claim that expires on screen says that it has ended', async () => {
  const scenario = createScenario('claimed');
  await renderOrder('collector', scenario);
  await findButton('Picked up');
  scenario.backend.transitionOrder(scenario.order, 'expire');
  await advanceTime(POLL_INTERVAL_MS);
  expect(await screen.findByText('Your claim on this order has ended.')).toBeOnTheScreen();
});

test('a pickup sent after the claim expired says that the claim has ended', async () => {
  const scenario = createScenario('claimed');
  await renderOrder('collector', scenario);
  await pressButton('Picked up');
  scenario.backend.transitionOrder(scenario.order, 'expire');
  scenario.backend.transitionOrder(scenario.order, 'cancel');
  await pressButton('Confirm pickup');
  await findButton('Back to the map');
  expect(screen.getByText('Your claim on this order has ended.')).toBeOnTheScreen();
});
