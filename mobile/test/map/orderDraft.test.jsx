import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeBackend, fillField, pressButton } from '../support';
import {
  BUCHAREST,
  fillOrder,
  mockDevice,
  openOrderForm,
  submitOrder,
  turnOnSwitch,
} from './support';

jest.mock('expo-location');

const HOME = {
  addressText: 'Aleea Teilor 2, București',
  lat: 44.41234,
  lng: 26.08765,
  approximate: false,
  pickupHours: { days: [6, 7], fromHour: 9, toHour: 12 },
  stairsWithoutLift: true,
};

function createReturningUser() {
  const backend = createFakeBackend();
  const user = backend.createUser();
  const order = backend.createOrder(user, {
    ...HOME,
    declaredCount: 65,
    note: 'Ring twice',
    bagsOutside: true,
  });
  backend.transitionOrder(order, 'cancel');
  return { backend, user, params: { repeatOrderId: order.id } };
}

async function createUserWithAddress() {
  const backend = createFakeBackend();
  const user = backend.createUser();
  const { data: address } = await backend.sendRequest(user, 'POST', '/addresses', {
    ...HOME,
    label: 'My flat',
  });
  return { backend, user, address };
}

async function reopenForm(app, params) {
  await app.goBack();
  await app.navigate('NewOrder', params);
}

async function expectCount(expected) {
  expect(await screen.findByLabelText('Number of bottles')).toHaveDisplayValue(expected);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDevice();
});

describe('draft', () => {
  test('survives a restart, with its pin', async () => {
    const app = await openOrderForm();
    await fillOrder({ count: '75', addressText: HOME.addressText });
    await pressButton('Use my location');
    const restartedApp = await app.restart({ route: 'NewOrder' });
    expect(await submitOrder(restartedApp)).toMatchObject({
      declaredCount: 75,
      addressText: HOME.addressText,
      ...BUCHAREST,
    });
  });

  test('is cleared by posting', async () => {
    const app = await openOrderForm();
    await fillOrder();
    await submitOrder(app);
    await reopenForm(app);
    await expectCount('');
  });

  test('is cleared by "Start over"', async () => {
    const app = await openOrderForm();
    await fillOrder();
    await reopenForm(app);
    await pressButton('Start over');
    await pressButton('Discard');
    await expectCount('');
    await reopenForm(app);
    await expectCount('');
  });

  test.each([
    ['Keep my draft', '75'],
    ['Replace it', '65'],
  ])('a repeated order asks first, and "%s" shows %s bottles', async (answer, expected) => {
    const { params, ...account } = createReturningUser();
    const app = await openOrderForm(account);
    await fillField('Number of bottles', '75');
    await reopenForm(app, params);
    await pressButton(answer);
    await expectCount(expected);
  });

  test('an untouched repeat does not become a draft', async () => {
    const app = await openOrderForm(createReturningUser());
    await reopenForm(app);
    await expectCount('');
  });
});

describe('prefill', () => {
  test('a repeated order needs only Submit', async () => {
    const app = await openOrderForm(createReturningUser());
    expect(await submitOrder(app)).toMatchObject({
      ...HOME,
      status: 'open',
      declaredCount: 65,
      note: 'Ring twice',
      bagsOutside: false,
    });
  });

  test('savedAddressId fills in that address', async () => {
    const { address, ...account } = await createUserWithAddress();
    const app = await openOrderForm({ ...account, params: { savedAddressId: address.id } });
    await fillField('Number of bottles', '30');
    expect(await submitOrder(app)).toMatchObject(HOME);
  });

  test('choosing a saved address replaces the address and its door details', async () => {
    const app = await openOrderForm(await createUserWithAddress());
    await fillOrder();
    await pressButton(/^Door details,/);
    await fillField('Intercom', '23C');
    await reopenForm(app);
    await userEvent.press(await screen.findByRole('radio', { name: 'My flat' }));
    await pressButton(/^Door details,/);
    expect(screen.getByLabelText('Intercom')).toHaveDisplayValue('');
    const order = await submitOrder(app);
    expect(order).toMatchObject(HOME);
    expect(order.doorDetails?.intercom).toBeFalsy();
  });

  test('"Save this address" saves it when the order is posted', async () => {
    const backend = createFakeBackend();
    const user = backend.createUser();
    const app = await openOrderForm({ backend, user });
    await fillOrder({ addressText: HOME.addressText });
    await turnOnSwitch('Save this address');
    await submitOrder(app);
    await waitFor(async () => {
      const { data } = await backend.sendRequest(user, 'GET', '/addresses');
      expect(data.addresses).toMatchObject([{ addressText: HOME.addressText }]);
    });
  });
});
