import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { advanceTime, createFakeBackend, fillField, pressButton } from '../support';
import { fillOrder, openOrderForm, submitOrder, turnOnSwitch } from './support';

jest.mock('expo-location');

beforeEach(() => jest.useFakeTimers());

async function fillNote(text) {
  await pressButton(/^Note,/);
  await fillField('Note', text);
}

test('a count and an address are enough to post an open order', async () => {
  const app = await openOrderForm();
  await fillOrder();
  expect(await submitOrder(app)).toMatchObject({
    status: 'open',
    declaredCount: 50,
    approximate: false,
  });
});

describe('bottle count', () => {
  test('the reward follows the typed count', async () => {
    await openOrderForm();
    await fillField('Number of bottles', '50');
    expect(screen.getByText('10.00 RON')).toBeOnTheScreen();
  });

  test.each([
    ['', 'More bottles', '10'],
    ['42', 'More bottles', '45'],
    ['42', 'Fewer bottles', '40'],
    ['900', 'Fewer bottles', '500'],
  ])('from "%s", "%s" gives %s', async (typedCount, buttonName, expected) => {
    await openOrderForm();
    await fillField('Number of bottles', typedCount);
    await pressButton(buttonName);
    expect(screen.getByLabelText('Number of bottles')).toHaveDisplayValue(expected);
  });

  test.each(['9', '501', '12,5', '1e2', ''])(
    '"%s" gets a message that names the range',
    async (count) => {
      const app = await openOrderForm();
      await fillOrder({ count });
      await pressButton('Submit');
      expect(await screen.findByRole('alert')).toHaveTextContent(/from 10 to 500/);
      expect(app.backend.store.orders).toHaveLength(0);
    },
  );

  test('the help link opens the topic on bottles', async () => {
    const app = await openOrderForm();
    await pressButton('Which bottles count?');
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Help', params: { topic: 'bottles' } });
  });
});

describe('optional details', () => {
  test('a note of 200 characters with emoji and markup is stored as typed', async () => {
    const note = `<b>${'🍾'.repeat(197)}`;
    const app = await openOrderForm();
    await fillOrder();
    await fillNote(note);
    expect((await submitOrder(app)).note).toBe(note);
  });

  test.each([
    ['201 characters', 'a'.repeat(201), /200/],
    ['a NUL', 'ring\u0000twice', /hidden character/],
  ])('a note with %s is refused, even in a collapsed row', async (_name, note, expectedMessage) => {
    await openOrderForm();
    await fillOrder();
    await fillNote(note);
    await pressButton(/^Note,/);
    await pressButton('Submit');
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('door details are sent with the order', async () => {
    const app = await openOrderForm();
    await fillOrder();
    await pressButton(/^Door details,/);
    await fillField('Intercom', '23C');
    expect((await submitOrder(app)).doorDetails).toMatchObject({ intercom: '23C' });
  });

  test.each([
    ['Mostly glass', 'mostlyGlass'],
    ['Stairs with no lift', 'stairsWithoutLift'],
    ['The bags are outside', 'bagsOutside'],
  ])('"%s" sets %s', async (switchName, field) => {
    const app = await openOrderForm();
    await fillOrder();
    await pressButton(/^About the bags,/);
    await turnOnSwitch(switchName);
    expect((await submitOrder(app))[field]).toBe(true);
  });
});

describe('submitting', () => {
  test('a double tap posts one order', async () => {
    const app = await openOrderForm();
    await fillOrder();
    const button = screen.getByRole('button', { name: 'Submit' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);
    expect(app.backend.store.orders).toHaveLength(1);
  });

  test('a retry after a lost reply posts one order', async () => {
    const app = await openOrderForm();
    await fillOrder();
    app.backend.dropNextReply('POST /orders');
    await pressButton('Submit');
    await screen.findByText(/Naveta did not answer/);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled());
    await submitOrder(app);
    expect(app.backend.store.orders).toHaveLength(1);
  });

  test('a draft submitted again after a lost reply and a restart posts one order', async () => {
    const app = await openOrderForm();
    await fillOrder();
    app.backend.dropNextReply('POST /orders');
    await pressButton('Submit');
    await screen.findByText(/Naveta did not answer/);
    await submitOrder(await app.restart({ route: 'NewOrder' }));
    expect(app.backend.store.orders).toHaveLength(1);
  });

  test('Submit is disabled offline, with the reason', async () => {
    const app = await openOrderForm();
    await app.setOffline(true);
    expect(await screen.findByText(/You need a connection to post/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('Submit is disabled at three open orders, with the reason', async () => {
    const backend = createFakeBackend();
    const user = backend.createUser();
    for (let index = 0; index < 3; index += 1) backend.createOrder(user);
    await openOrderForm({ backend, user });
    expect(await screen.findByText(/You already have 3 open orders/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});
