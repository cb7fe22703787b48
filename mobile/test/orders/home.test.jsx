import { screen, userEvent, within } from '@testing-library/react-native';
import { createFakeBackend, pressButton, renderApp } from '../support';
import { addOrder, createScenario, renderAs } from './support';

const EMPTY_TEXT = 'No orders yet – post your first pickup';

function renderEmptyHome() {
  const backend = createFakeBackend();
  return renderApp({ backend, user: backend.createUser() });
}

test('a recycler without orders is invited to post the first', async () => {
  await renderEmptyHome();
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('"New order" opens the order form', async () => {
  const app = await renderEmptyHome();
  await pressButton('New order');
  expect(app.getCurrentRoute().name).toBe('NewOrder');
});

test('Home shows the bottles recycled, the amount earned and the balance', async () => {
  const scenario = createScenario('completed', { count: 30 });
  scenario.backend.addFunds(scenario.recycler, 10_00);
  await renderAs('recycler', scenario);
  expect(await within(screen.getByTestId('home-bottles')).findByText('30')).toBeOnTheScreen();
  expect(screen.getByTestId('home-earned')).toHaveTextContent(/6\.00 RON/);
  expect(screen.getByTestId('home-balance')).toHaveTextContent(/16\.00 RON/);
});

test.each([
  ['open', 'Open'],
  ['claimed', 'Claimed'],
  ['picked_up', 'Picked up'],
  ['disputed', 'Disputed'],
])('an order in status %s is listed as active with the chip "%s"', async (status, expectedChip) => {
  await renderAs('recycler', createScenario(status));
  expect(within(await screen.findByTestId('order-card')).getByText(expectedChip)).toBeOnTheScreen();
  expect(screen.getByText('Active orders')).toBeOnTheScreen();
});

test('an order that awaits confirmation is listed before a newer one', async () => {
  const scenario = createScenario('picked_up');
  addOrder(scenario, 'open');
  await renderAs('recycler', scenario);
  const [firstCard] = await screen.findAllByTestId('order-card');
  expect(firstCard).toHaveTextContent(/Confirm the handover to get paid/);
});

test("the user's orders as a collector are not listed", async () => {
  const scenario = createScenario('completed');
  scenario.collector.activeRole = 'recycler';
  await renderAs('collector', scenario);
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a card opens its order', async () => {
  const scenario = createScenario('open');
  const app = await renderAs('recycler', scenario);
  await userEvent.press(await screen.findByTestId('order-card'));
  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Order',
    params: { orderId: scenario.order.id },
  });
});

test('"Post again" opens the form with the latest ended order', async () => {
  const scenario = createScenario('completed');
  const app = await renderAs('recycler', scenario);
  await pressButton(/^Post again/);
  expect(app.getCurrentRoute()).toMatchObject({
    name: 'NewOrder',
    params: { repeatOrderId: scenario.order.id },
  });
});

test('Home leads to History', async () => {
  const app = await renderAs('recycler', createScenario('cancelled'));
  await pressButton('History');
  expect(app.getCurrentRoute().name).toBe('History');
});

test('after a cold start Home paints from the cache while the network hangs', async () => {
  const scenario = createScenario('completed');
  const app = await renderAs('recycler', scenario);
  await screen.findByTestId('order-card');
  await within(screen.getByTestId('home-bottles')).findByText('40');

  scenario.backend.setHanging(true);
  await app.restart();

  expect(screen.getByTestId('order-card')).toHaveTextContent(/40 bottles/);
  expect(screen.getByTestId('home-earned')).toHaveTextContent(/8\.00 RON/);
});

test('a card in Romanian has Romanian plurals and amounts', async () => {
  await renderAs('recycler', createScenario('open'), { language: 'ro' });
  expect(await screen.findByTestId('order-card')).toHaveTextContent(/40 de sticle.*8,00 RON/);
});

test('an order is not shown as posted in the future when the device clock is behind', async () => {
  const createdAt = new Date(Date.now() + 5 * 60_000);
  await renderAs('recycler', createScenario('open', { createdAt }));
  expect(await screen.findByText('Posted just now')).toBeOnTheScreen();
});
