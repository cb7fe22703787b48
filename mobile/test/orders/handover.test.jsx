import { RuleError } from '@naveta/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { fillField, pressButton } from '../support';
import { createScenario, findButton, listRequests, renderOrder } from './support';

const COUNT_LABEL = 'Bottles handed over';

async function renderHandover(orderOptions) {
  const scenario = createScenario('picked_up', orderOptions);
  await renderOrder('recycler', scenario);
  return scenario;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test("the count starts from the collector's and cannot be stepped above it", async () => {
  await renderHandover({ count: 30 });
  expect(await screen.findByLabelText(COUNT_LABEL)).toHaveDisplayValue('30');
  expect(await findButton('One bottle more')).toBeDisabled();
});

test('confirming the unchanged count celebrates the payment', async () => {
  await renderHandover();
  await pressButton('Confirm handover');
  expect(await screen.findByTestId('celebration')).toHaveTextContent(/\+8\.00 RON/);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('a double tap on "Confirm handover" sends one request', async () => {
  const scenario = await renderHandover();
  const button = await findButton('Confirm handover');
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByTestId('celebration');
  expect(listRequests(scenario, '/confirm')).toHaveLength(1);
});

test('a lowered count warns before anything is sent', async () => {
  const scenario = await renderHandover();
  await fillField(COUNT_LABEL, '35');
  await pressButton('Confirm handover');
  expect(await screen.findByText(/The collector counted 40, and you counted 35/)).toBeOnTheScreen();
  expect(listRequests(scenario, '/confirm')).toEqual([]);
});

test.each([35, 0])(
  'accepting the warning about a count of %d disputes the order',
  async (count) => {
    const scenario = await renderHandover();
    await fillField(COUNT_LABEL, String(count));
    await pressButton('Confirm handover');
    await pressButton('Open a dispute');
    expect(await screen.findByText('Disputed')).toBeOnTheScreen();
    expect(scenario.order.confirmedCount).toBe(count);
  },
);

test.each(['41', '12,5', '1e2', ''])(
  'the count %j is refused with the range',
  async (countText) => {
    const scenario = await renderHandover();
    await fillField(COUNT_LABEL, countText);
    await pressButton('Confirm handover');
    expect(await screen.findByRole('alert')).toHaveTextContent(/from 0 to 40/);
    expect(listRequests(scenario, '/confirm')).toEqual([]);
  },
);

test('a pickup above the declared count explains the settlement cap', async () => {
  await renderHandover({ count: 55 });
  expect(await screen.findByTestId('order-summary')).toHaveTextContent(
    /8\.00 RON.*You are paid for at most the 40 bottles/,
  );
});

test('a failed confirmation shows its error and can be retried', async () => {
  const scenario = await renderHandover();
  const restoreRoute = scenario.backend.overrideRoute('POST /orders/:id/confirm', () => {
    throw new RuleError('internal_error');
  });
  await pressButton('Confirm handover');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong on our side/);

  restoreRoute();
  await pressButton('Confirm handover');
  expect(await screen.findByTestId('celebration')).toBeOnTheScreen();
});

test.each([
  ['45', 45],
  ['', null],
])(
  '"Report a problem" sends the reason, and the count %j as %j',
  async (countText, expectedCount) => {
    const scenario = await renderHandover();
    await pressButton(/^Report a problem/);
    await fillField('What happened?', 'One more bag was taken');
    await fillField('Your own count (optional)', countText);
    await pressButton('Send the report');
    await screen.findByText('Disputed');
    expect(scenario.order.events.at(-1)).toMatchObject({
      reason: 'One more bag was taken',
      count: expectedCount,
    });
  },
);

test.each([
  ['blank', '  ', /Please fill this in/],
  ['too long', 'a'.repeat(501), /Character limit: 500/],
])('a reason that is %s is refused inline', async (_description, reason, expectedMessage) => {
  await renderHandover();
  await pressButton(/^Report a problem/);
  await fillField('What happened?', reason);
  await pressButton('Send the report');
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('closing the problem sheet keeps the typed reason', async () => {
  await renderHandover();
  await pressButton(/^Report a problem/);
  await fillField('What happened?', 'One more bag');
  await pressButton('Close');
  await pressButton(/^Report a problem/);
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('One more bag');
});
