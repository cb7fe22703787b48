// A test file that uses these helpers must call `jest.mock('expo-location')`.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Dimensions } from 'react-native';
import { TILE_SIZE } from '../../utils/mapCamera';
import { createFakeBackend, fillField, pressButton, renderApp } from '../support';

export const BUCHAREST = { lat: 44.436, lng: 26.103 };
export const IASI = { lat: 47.167, lng: 27.6 };

export function toLocation({ lat, lng, accuracyMeters = 10 }) {
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters } };
}

export function mockDevice({
  position = BUCHAREST,
  granted = true,
  canAskAgain = true,
  isEnabled = true,
} = {}) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation(position));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
}

/** Leaves position requests pending. Returns a function that answers them. */
export function holdPosition() {
  let resolveLocation;
  const pendingLocation = new Promise((resolve) => {
    resolveLocation = resolve;
  });
  Location.getCurrentPositionAsync.mockReturnValue(pendingLocation);
  return (position) => act(async () => resolveLocation(toLocation(position)));
}

/** Creates a collector, and an open order for each of `orderFields`. */
export function createMarket(orderFields = [{}], { balanceBani = 200_00 } = {}) {
  const backend = createFakeBackend();
  const recycler = backend.createUser();
  const orders = orderFields.map((fields) => backend.createOrder(recycler, fields));
  return { backend, orders, user: backend.createUser({ activeRole: 'collector', balanceBani }) };
}

/** Returns the fields of `count` orders on a square grid around BUCHAREST. */
export function buildOrderGrid(count, stepDegrees) {
  const side = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_value, index) => ({
    lat: BUCHAREST.lat + (Math.floor(index / side) - side / 2) * stepDegrees,
    lng: BUCHAREST.lng + ((index % side) - side / 2) * stepDegrees,
    areaText: `Street ${index}`,
  }));
}

/** The native map mounts its markers only after this event. */
export async function signalMapReady() {
  fireEvent(await screen.findByTestId('map'), 'mapReady');
}

export async function openMap({ backend, user }) {
  const app = await renderApp({ backend, user });
  await signalMapReady();
  await screen.findByText(/^[\d,]+\+? open orders?$/);
  return app;
}

/** Reports a finished gesture as the native map does. */
export async function dragMapTo({ lat, lng, zoom }) {
  const delta = (360 * Dimensions.get('window').width) / (TILE_SIZE * 2 ** zoom);
  const region = { latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta };
  const map = await screen.findByTestId('map');
  fireEvent(map, 'regionChangeComplete', { nativeEvent: { region, isGesture: true } });
}

export async function pressMarker(title) {
  fireEvent(await screen.findByLabelText(title), 'press', { stopPropagation() {} });
}

export async function openOrderForm({
  backend = createFakeBackend(),
  user = backend.createUser(),
  params,
} = {}) {
  const app = await renderApp({ backend, user, route: 'NewOrder', params });
  await screen.findByLabelText('Number of bottles', { includeHiddenElements: true });
  return app;
}

export async function fillOrder({
  count = '50',
  addressText = 'Strada Lipscani 21, București',
} = {}) {
  await fillField('Number of bottles', count);
  await fillField('Pickup address', addressText);
}

/** Presses Submit, and resolves with the stored order once its screen has opened. */
export async function submitOrder(app) {
  await pressButton('Submit');
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Order'));
  return app.backend.store.orders.find(({ id }) => id === app.getCurrentRoute().params.orderId);
}

export async function turnOnSwitch(name) {
  const control = await screen.findByLabelText(name);
  await act(async () => fireEvent(control, 'valueChange', true));
}
