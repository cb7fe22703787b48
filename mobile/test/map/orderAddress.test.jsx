import { SAMPLE_PLACE } from '@naveta/dev/fake/routes/map.js';
import { RuleError } from '@naveta/rules';
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { advanceTime, fillField, pressButton } from '../support';
import { BUCHAREST, dragMapTo, fillOrder, mockDevice, openOrderForm, submitOrder } from './support';

jest.mock('expo-location');

const DOOR = { lat: 47.17123, lng: 27.57456 };
const COARSE_ADDRESS = 'Strada Păcurari 12, Iași';

async function placePin(point) {
  await dragMapTo({ ...point, zoom: 17 });
  await pressButton('Confirm the pin');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDevice();
});

describe('autocomplete', () => {
  test('a suggestion completes the address', async () => {
    await openOrderForm();
    await fillField('Pickup address', 'lipscani');
    await pressButton(SAMPLE_PLACE.label);
    expect(screen.getByLabelText('Pickup address')).toHaveDisplayValue(SAMPLE_PLACE.label);
  });

  test('a late answer for earlier text is ignored', async () => {
    const app = await openOrderForm();
    app.backend.overrideRoute('GET /geo/search', async ({ query }) => {
      if (query.q === 'first') await new Promise((resolve) => setTimeout(resolve, 3000));
      return { places: [{ ...SAMPLE_PLACE, label: `Result for ${query.q}` }] };
    });
    await fillField('Pickup address', 'first');
    await advanceTime(500);
    await fillField('Pickup address', 'second');
    await screen.findByText('Result for second');
    await advanceTime(5000);
    expect(screen.queryByText('Result for first')).toBeNull();
  });

  test('the form shows what collectors will see', async () => {
    await openOrderForm();
    await fillField('Pickup address', COARSE_ADDRESS);
    expect(await screen.findByText('Collectors will see: Strada Păcurari, Iași')).toBeOnTheScreen();
  });

  test('Submit geocodes the final text, not the last shown match', async () => {
    const app = await openOrderForm();
    await fillOrder({ addressText: COARSE_ADDRESS });
    await screen.findByText(/This pin is approximate/);
    await fillField('Pickup address', SAMPLE_PLACE.label);
    expect((await submitOrder(app)).lat).toBe(SAMPLE_PLACE.lat);
  });
});

describe('pin', () => {
  test('an unmoved coarse match posts an approximate order', async () => {
    const app = await openOrderForm();
    await fillOrder({ addressText: COARSE_ADDRESS });
    expect(await submitOrder(app)).toMatchObject({
      addressText: COARSE_ADDRESS,
      approximate: true,
    });
  });

  test('a moved pin posts an exact order', async () => {
    const app = await openOrderForm();
    await fillOrder({ addressText: COARSE_ADDRESS });
    await pressButton('Move the pin');
    await placePin(DOOR);
    expect(await submitOrder(app)).toMatchObject({ ...DOOR, approximate: false });
  });

  test('with no match, Submit asks for a pin and the text is stored as typed', async () => {
    const addressText = 'casa de lângă MOARĂ, nr.3';
    const app = await openOrderForm();
    await fillOrder({ addressText });
    await pressButton('Submit');
    await placePin(DOOR);
    expect(await submitOrder(app)).toMatchObject({ ...DOOR, addressText });
  });

  test('when geocoding fails, Submit asks for a pin', async () => {
    const app = await openOrderForm();
    app.backend.overrideRoute('GET /geo/search', () => {
      throw new RuleError('internal_error');
    });
    await fillOrder();
    await pressButton('Submit');
    expect(await screen.findByRole('heading', { name: 'Place the pin' })).toBeOnTheScreen();
  });

  test.each([
    ['abroad', { lat: 48.21, lng: 16.37, zoom: 17 }, /must be in Romania/],
    ['from far out', { ...DOOR, zoom: 9 }, /to zoom in/],
  ])('a pin cannot be confirmed %s', async (_name, camera, expectedReason) => {
    await openOrderForm();
    await fillOrder();
    await pressButton('Move the pin');
    await dragMapTo(camera);
    expect(screen.getByRole('button', { name: 'Confirm the pin' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('"Use my location"', () => {
  test('is the only part of the form that asks for the permission', async () => {
    const app = await openOrderForm();
    await fillOrder();
    await submitOrder(app);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('fills a blank address and pins the device position', async () => {
    const position = { lat: SAMPLE_PLACE.lat + 0.0001, lng: SAMPLE_PLACE.lng };
    mockDevice({ position });
    const app = await openOrderForm();
    await fillField('Number of bottles', '50');
    await pressButton('Use my location');
    await screen.findByDisplayValue(SAMPLE_PLACE.label);
    expect(await submitOrder(app)).toMatchObject({ ...position, approximate: false });
  });

  test('keeps a typed address', async () => {
    const addressText = 'Aleea Teilor 2, bl. 4, București';
    const app = await openOrderForm();
    await fillOrder({ addressText });
    await pressButton('Use my location');
    expect(await submitOrder(app)).toMatchObject({ ...BUCHAREST, addressText });
  });

  test('treats an inaccurate position as approximate', async () => {
    mockDevice({ position: { ...BUCHAREST, accuracyMeters: 2000 } });
    await openOrderForm();
    await pressButton('Use my location');
    expect(await screen.findByText(/This pin is approximate/)).toBeOnTheScreen();
  });

  test('explains a denial, which does not block posting', async () => {
    mockDevice({ granted: false });
    const app = await openOrderForm();
    await pressButton('Use my location');
    await screen.findByText(/You can type the address instead/);
    await fillOrder();
    expect((await submitOrder(app)).status).toBe('open');
  });
});
