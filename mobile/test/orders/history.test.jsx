import { RuleError } from '@naveta/rules';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pressButton } from '../support';
import { addOrder, createScenario, findButton, renderAs, renderOrder } from './support';

const renderHistory = (role, scenario) => renderAs(role, scenario, { route: 'History' });
const selectFilter = (name) => userEvent.press(screen.getByRole('radio', { name }));

beforeEach(() => {
  jest.useFakeTimers();
});

test('History lists ended orders only', async () => {
  const scenario = createScenario('completed');
  addOrder(scenario, 'cancelled');
  addOrder(scenario, 'open');
  await renderHistory('recycler', scenario);
  expect(await screen.findAllByTestId('order-card')).toHaveLength(2);
});

test('the status filter narrows the list', async () => {
  const scenario = createScenario('completed');
  addOrder(scenario, 'cancelled', { declaredCount: 25 });
  await renderHistory('recycler', scenario);
  await selectFilter('Cancelled');
  expect(await screen.findByTestId('order-card')).toHaveTextContent(/25 bottles/);
});

test("the role filter shows the user's orders in the other role", async () => {
  const scenario = createScenario('completed');
  scenario.collector.activeRole = 'recycler';
  await renderHistory('collector', scenario);
  await screen.findByText('No past orders yet');
  await selectFilter('Collector');
  expect(await screen.findByTestId('order-card')).toHaveTextContent(/10\.00 RON/);
});

test('the end of the list loads the next page', async () => {
  const scenario = createScenario('cancelled');
  for (let index = 0; index < 22; index += 1) addOrder(scenario, 'cancelled');
  const app = await renderHistory('recycler', scenario);
  await screen.findAllByTestId('order-card');

  fireEvent(screen.getByTestId('paged-list'), 'endReached');

  await waitFor(() => {
    const { pages } = app.getQueryClient().getQueryData(['orders', 'history', 'recycler', null]);
    expect(pages.map((page) => page.orders.length)).toEqual([20, 3]);
  });
});

test('a failed load offers a retry', async () => {
  const scenario = createScenario('completed');
  const restoreRoute = scenario.backend.overrideRoute('GET /orders/history', () => {
    throw new RuleError('internal_error');
  });
  await renderHistory('recycler', scenario);
  await findButton('Try again');
  restoreRoute();
  await pressButton('Try again');
  expect(await screen.findByTestId('order-card')).toBeOnTheScreen();
});

test('an order too old for the poll opens offline from the cached History', async () => {
  const scenario = createScenario('completed');
  for (let index = 0; index < 6; index += 1) addOrder(scenario, 'cancelled');
  const app = await renderHistory('recycler', scenario);
  await screen.findAllByTestId('order-card');
  await app.setOffline(true);
  await app.navigate('Order', { orderId: scenario.order.id });
  expect(screen.getByTestId('timeline')).toHaveTextContent(/Handover confirmed/);
});

test.each([
  ['recycler', 30, /Picked up30 bottles.*You received6\.00 RON/],
  ['recycler', 55, /Picked up55 bottles.*Paid for40 bottles.*You received8\.00 RON/],
  ['collector', 40, /To the recycler8\.00 RON.*Platform fee2\.00 RON.*You paid10\.00 RON/],
  ['collector', 30, /You paid7\.50 RON.*Refunded2\.50 RON.*Estimated profit7\.50 RON/],
])("the %s's receipt for %d of 40 bottles", async (role, count, expectedText) => {
  await renderOrder(role, createScenario('completed', { count }));
  expect(await screen.findByTestId('receipt')).toHaveTextContent(expectedText);
});

test("the collector's receipt for a voided dispute shows the whole reserve as refunded", async () => {
  const scenario = createScenario('disputed');
  scenario.backend.transitionOrder(scenario.order, 'void', { count: 0 });
  await renderOrder('collector', scenario);
  expect(await screen.findByTestId('receipt')).toHaveTextContent(
    /You paid0\.00 RON.*Refunded10\.00 RON/,
  );
});

test('a shared receipt holds the amounts, and no name or street', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderOrder('recycler', createScenario('completed'));
  await pressButton('Share receipt');
  const [{ message }] = shareSpy.mock.calls[0];
  expect(message).toMatch(/You received: 8\.00\sRON/);
  expect(message).not.toMatch(/Teiului|Mihai|Ana/);
});
