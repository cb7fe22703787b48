import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { advanceTime, fillField, pressButton, renderApp } from '../support';
import {
  BUCHAREST,
  createMarket,
  holdPosition,
  IASI,
  mockDevice,
  openMap,
  signalMapReady,
} from './support';

jest.mock('expo-location');

const CITY_QUESTION = 'Which city are you in?';
const IASI_PIN = '40 bottles, Strada Păcurari, Iași';

function createIasiMarket() {
  const { backend, user } = createMarket([{ ...IASI, areaText: 'Strada Păcurari, Iași' }]);
  return { backend, user };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDevice();
});

test.each([
  ['is denied', { granted: false }, 'Naveta is not allowed to use your location.'],
  ['is switched off', { isEnabled: false }, 'Location is switched off on your phone.'],
  ['is abroad', { position: { lat: 48.21, lng: 16.37 } }, 'You seem to be outside Romania.'],
])('asks for a city when the location %s', async (_name, device, reason) => {
  mockDevice(device);
  await renderApp(createIasiMarket());
  expect(await screen.findByText(CITY_QUESTION)).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('asks for a city within 8 s when the position never arrives', async () => {
  holdPosition();
  await renderApp(createIasiMarket());
  await advanceTime(8000);
  expect(screen.getByText(CITY_QUESTION)).toBeOnTheScreen();
});

test("the city prompt shows the collector's claims", async () => {
  mockDevice({ granted: false });
  const { backend, user, orders } = createMarket();
  backend.transitionOrder(orders[0], 'claim', { collector: user });
  await renderApp({ backend, user });
  expect(await screen.findByTestId('claim-tile')).toBeOnTheScreen();
});

test('shows the orders around a typed city', async () => {
  mockDevice({ granted: false });
  await renderApp(createIasiMarket());
  await fillField('City or village', 'iasi');
  await pressButton('Iași');
  await signalMapReady();
  expect(await screen.findByLabelText(IASI_PIN)).toBeOnTheScreen();
});

test('opens on the remembered city after a restart, without asking again', async () => {
  mockDevice({ granted: false });
  const app = await renderApp(createIasiMarket());
  await pressButton('Iași');
  await app.restart();
  await signalMapReady();
  expect(await screen.findByLabelText(IASI_PIN)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a position that arrives after a city was chosen does not move the map', async () => {
  const answerPosition = holdPosition();
  await renderApp(createIasiMarket());
  await pressButton('Choose a city');
  await pressButton('Iași');
  await signalMapReady();
  await answerPosition(BUCHAREST);
  await advanceTime(1000);
  expect(screen.getByLabelText(IASI_PIN)).toBeOnTheScreen();
});

test('a position that arrives after the timeout leaves the city prompt open', async () => {
  const answerPosition = holdPosition();
  await renderApp(createIasiMarket());
  await advanceTime(8000);
  await answerPosition(BUCHAREST);
  expect(screen.getByText(CITY_QUESTION)).toBeOnTheScreen();
});

test('follows the device when the app returns to the foreground', async () => {
  const app = await openMap(createIasiMarket());
  await app.setAppState('background');
  mockDevice({ position: IASI });
  await app.setAppState('active');
  expect(await screen.findByLabelText(IASI_PIN)).toBeOnTheScreen();
});
