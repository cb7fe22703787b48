import { screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { POLL_INTERVAL_MS } from '../../hooks/orders/useMyOrders';
import { advanceTime, pressButton } from '../support';
import { createScenario, findButton, listRequests, renderOrder } from './support';

function createReleasedScenario() {
  const scenario = createScenario('claimed');
  scenario.backend.transitionOrder(scenario.order, 'release', { reason: 'nobody_home' });
  return scenario;
}

const listAnswers = (scenario) => listRequests(scenario, '/answer').map(({ body }) => body);

beforeEach(() => {
  jest.useFakeTimers();
});

test('an open order shows its reward and its age', async () => {
  const createdAt = new Date(Date.now() - 3 * 60 * 60_000);
  await renderOrder('recycler', createScenario('open', { createdAt }));
  expect(await screen.findByTestId('order-summary')).toHaveTextContent(
    /Posted 3 hours ago.*Estimated reward8\.00 RON/,
  );
});

test.each([
  ['open', ['Cancel order']],
  ['claimed', ['Ask the collector to release']],
  ['picked_up', ['Confirm handover', 'Report a problem']],
  ['disputed', []],
  ['completed', []],
  ['cancelled', []],
])('in status %s the recycler is offered %j', async (status, expectedLabels) => {
  const labels = [
    'Cancel order',
    'Ask the collector to release',
    'Confirm handover',
    'Report a problem',
  ];
  await renderOrder('recycler', createScenario(status));
  await screen.findByTestId('timeline');
  expect(labels.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

test("a claimed order shows the collector's name, the deadline and the advice to count", async () => {
  const scenario = createScenario('claimed');
  await renderOrder('recycler', scenario);
  expect(await screen.findByText('Mihai Dinu')).toBeOnTheScreen();
  const deadlineTime = format(scenario.order.deadlineAt, 'HH:mm');
  expect(screen.getByText(new RegExp(`Pickup by .*${deadlineTime}`))).toBeOnTheScreen();
  expect(screen.getByText('Count the bottles together')).toBeOnTheScreen();
});

test('the timeline lists the events in order, then the steps to come', async () => {
  await renderOrder('recycler', createReleasedScenario());
  expect(await screen.findByTestId('timeline')).toHaveTextContent(
    /Order posted.*Order claimed.*Claim released.*Nobody home.*A collector will claim it/,
  );
});

test('Cancel asks first, then cancels', async () => {
  const scenario = createScenario('open');
  await renderOrder('recycler', scenario);
  await pressButton('Cancel order');
  expect(scenario.order.status).toBe('open');
  await pressButton('Yes, cancel it');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a cancellation that loses to a claim says that the order was not cancelled', async () => {
  const scenario = createScenario('open');
  await renderOrder('recycler', scenario);
  await pressButton('Cancel order');
  scenario.backend.transitionOrder(scenario.order, 'claim', scenario);
  await pressButton('Yes, cancel it');
  expect(await screen.findByText('A collector is coming')).toBeOnTheScreen();
  expect(screen.getByTestId('toast')).toHaveTextContent(/was not cancelled/);
});

test('a polled claim closes the Cancel dialog', async () => {
  const scenario = createScenario('open');
  await renderOrder('recycler', scenario);
  await pressButton('Cancel order');
  scenario.backend.transitionOrder(scenario.order, 'claim', scenario);
  await advanceTime(POLL_INTERVAL_MS);
  await screen.findByRole('button', { name: 'Ask the collector to release' });
  expect(screen.queryByText(/Cancel this order\?|Plans changed\?/)).toBeNull();
});

test('the recycler can ask the collector to release, once', async () => {
  await renderOrder('recycler', createScenario('claimed'));
  await pressButton('Ask the collector to release');
  await pressButton('Send the request');
  expect(await screen.findByText('You asked the collector to release')).toBeOnTheScreen();
  expect(screen.queryByText('Ask the collector to release')).toBeNull();
});

test('answering that the bottles were not taken keeps the order', async () => {
  const scenario = createReleasedScenario();
  await renderOrder('recycler', scenario);
  expect(await screen.findByText('Reason given: Nobody home')).toBeOnTheScreen();
  await pressButton('No, I still have them');
  await waitFor(() => expect(screen.queryByText('Were the bottles taken?')).toBeNull());
  expect(listAnswers(scenario)).toEqual([{ question: 'bottles_taken', answer: false }]);
  expect(screen.queryByText('Cancel this order?')).toBeNull();
});

test('answering that the bottles were taken reports it and offers Cancel', async () => {
  const scenario = createReleasedScenario();
  await renderOrder('recycler', scenario);
  await pressButton('Yes, report it');
  expect(await findButton('Yes, cancel it')).toBeOnTheScreen();
  expect(screen.getByText(/We have your report/)).toBeOnTheScreen();
  expect(listAnswers(scenario)).toEqual([{ question: 'bottles_taken', answer: true }]);
});

test('if the bottles were taken and a second collector has claimed, a release request is offered', async () => {
  const scenario = createReleasedScenario();
  scenario.backend.transitionOrder(scenario.order, 'claim', scenario);
  await renderOrder('recycler', scenario);
  await pressButton('Yes, report it');
  expect(await findButton('Send the request')).toBeOnTheScreen();
});

test('answering that the order no longer stands offers Cancel', async () => {
  const scenario = createScenario('open', { pendingQuestion: 'still_available' });
  await renderOrder('recycler', scenario);
  await pressButton('Not any more');
  expect(await findButton('Yes, cancel it')).toBeOnTheScreen();
  expect(listAnswers(scenario)).toEqual([{ question: 'still_available', answer: false }]);
});
