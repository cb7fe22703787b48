import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { advanceTime, createFakeBackend, renderApp } from '../support';

/** A Wednesday. */
const NOW = '2026-10-28T10:00Z';

/** Renders Progress for a recycler with one completed order for each `[completedAt, count]`. */
async function renderProgress(completions) {
  const clock = { now: () => new Date(NOW) };
  const backend = createFakeBackend({ clock });
  const user = backend.createUser();
  const collector = backend.createUser({ activeRole: 'collector', balanceBani: 100_000 });

  function pickUpOrder(count) {
    const order = backend.createOrder(user, { declaredCount: count });
    backend.transitionOrder(order, 'claim', { collector });
    return backend.transitionOrder(order, 'pickup', { count });
  }

  for (const [completedAt, count] of completions) {
    clock.now = () => new Date(completedAt);
    backend.transitionOrder(pickUpOrder(count), 'confirm', { count });
  }
  clock.now = () => new Date(NOW);
  await renderApp({ backend, user, route: 'Progress' });
  await screen.findByTestId('progress-total');
  return { backend, pickUpOrder };
}

test('a new user is told how to start', async () => {
  await renderProgress([]);
  expect(screen.getByText(/^Post an order\./)).toBeOnTheScreen();
});

test('the totals cover every completed order', async () => {
  await renderProgress([
    ['2025-01-10T10:00Z', 30],
    [NOW, 40],
  ]);
  expect(screen.getByTestId('progress-total')).toHaveTextContent('70bottles recycled');
  expect(screen.getByText('14.00 RON')).toBeOnTheScreen();
});

test("the other role's totals are one tap away", async () => {
  await renderProgress([[NOW, 40]]);
  await userEvent.press(screen.getByRole('radio', { name: 'Collector' }));
  expect(screen.getByTestId('progress-total')).toHaveTextContent('0bottles collected');
});

test("tapping a bar shows that week's days", async () => {
  await renderProgress([
    ['2026-10-22T10:00Z', 30],
    [NOW, 40],
  ]);
  await userEvent.press(screen.getByRole('radio', { name: 'Week of 19 October: 30 bottles' }));
  expect(screen.getByLabelText('Thursday: 30 bottles')).toBeOnTheScreen();
});

test('earlier weeks are a page away', async () => {
  await renderProgress([['2026-08-12T10:00Z', 30]]);
  await userEvent.press(screen.getByRole('button', { name: 'Earlier weeks' }));
  expect(screen.getByRole('radio', { name: 'Week of 10 August: 30 bottles' })).toBeOnTheScreen();
});

test('a milestone is reached at its exact count', async () => {
  await renderProgress([[NOW, 100]]);
  expect(screen.getByLabelText('The Crate, 100 bottles: reached')).toBeOnTheScreen();
});

test('a bar leads to the next milestone', async () => {
  await renderProgress([[NOW, 100]]);
  expect(screen.getByText('150 more bottles to “The Trolley”')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'The Trolley' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('a current order appears with the next poll', async () => {
  jest.useFakeTimers();
  const { pickUpOrder } = await renderProgress([]);
  pickUpOrder(40);
  await advanceTime(11_000);
  expect(screen.getByText('Picked up')).toBeOnTheScreen();
});

test('the totals follow a completion without a pull', async () => {
  jest.useFakeTimers();
  const { backend, pickUpOrder } = await renderProgress([]);
  backend.transitionOrder(pickUpOrder(40), 'confirm', { count: 40 });
  await advanceTime(10_000);
  await waitFor(() => expect(screen.getByTestId('progress-total')).toHaveTextContent(/^40/));
});
