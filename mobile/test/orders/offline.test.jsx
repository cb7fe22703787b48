import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../hooks/orders/useMyOrders';
import { advanceTime, fillField, pressButton } from '../support';
import { ADDRESS_TEXT, createScenario, findButton, renderOrder } from './support';

async function renderOffline(role, status) {
  const scenario = createScenario(status);
  const app = await renderOrder(role, scenario);
  await screen.findByTestId('timeline');
  await app.setOffline(true);
  const restartOnOrder = () =>
    app.restart({ route: 'Order', params: { orderId: scenario.order.id } });
  return { ...scenario, app, restartOnOrder };
}

async function keepCount(countText) {
  await pressButton('Write down the count');
  await fillField('Actual count', countText);
  await pressButton('Keep the count');
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  ['recycler', 'open', 'Cancel order', 'You need a connection to do this.'],
  ['recycler', 'picked_up', 'Confirm handover', 'You need a connection to confirm.'],
  ['collector', 'claimed', 'Picked up', 'You need a connection to record the pickup.'],
  ['collector', 'claimed', 'Release claim', 'You need a connection to do this.'],
])(
  'offline, the %s of a %s order cannot press "%s"',
  async (role, status, label, expectedReason) => {
    await renderOffline(role, status);
    expect(await findButton(label)).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  },
);

test("a claimed order's status and address survive a cold start in airplane mode", async () => {
  const { restartOnOrder } = await renderOffline('collector', 'claimed');
  await restartOnOrder();
  expect(screen.getByText(ADDRESS_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Claimed')).toBeOnTheScreen();
});

test('a pickup count typed without signal is offered again after a restart', async () => {
  const { backend, order, restartOnOrder } = await renderOffline('collector', 'claimed');
  await keepCount('37');
  backend.setOffline(false);
  await restartOnOrder();

  await pressButton('Send the count');
  await pressButton('Confirm pickup');

  await screen.findByText('Waiting for confirmation');
  expect(order.actualCount).toBe(37);
});

test('a kept count is not sent by itself when the signal returns', async () => {
  const { app, order } = await renderOffline('collector', 'claimed');
  await keepCount('37');
  await app.setOffline(false);
  await advanceTime(2 * POLL_INTERVAL_MS);
  expect(screen.getByText('You counted 37 bottles')).toBeOnTheScreen();
  expect(order.status).toBe('claimed');
});

test('a count kept for an earlier claim is not offered for a later one', async () => {
  const { app, backend, collector, order } = await renderOffline('collector', 'claimed');
  await keepCount('37');
  backend.transitionOrder(order, 'expire');
  backend.transitionOrder(order, 'claim', { collector });
  await app.setOffline(false);
  await advanceTime(POLL_INTERVAL_MS);
  await pressButton('Picked up');
  expect(screen.getByLabelText('Actual count')).toHaveDisplayValue('40');
});

test("the recycler's count typed without signal survives a restart", async () => {
  const { restartOnOrder } = await renderOffline('recycler', 'picked_up');
  await fillField('Bottles handed over', '35');
  await restartOnOrder();
  expect(screen.getByLabelText('Bottles handed over')).toHaveDisplayValue('35');
});
