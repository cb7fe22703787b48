import * as Location from 'expo-location';
import { getDevicePosition } from '../../services/device/location';
import { BUCHAREST, holdPosition, IASI, mockDevice, toLocation } from './support';

jest.mock('expo-location');

const MAP_REQUEST = { profile: 'map', shouldPrompt: true };

async function getResultAfter(durationMs) {
  const onResult = jest.fn();
  getDevicePosition(MAP_REQUEST).then(onResult);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onResult.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDevice();
});

test('resolves with the current position', async () => {
  expect(await getDevicePosition(MAP_REQUEST)).toEqual({
    position: { ...BUCHAREST, accuracyMeters: 10 },
  });
});

test.each([
  ['denied', { granted: false }],
  ['blocked', { granted: false, canAskAgain: false }],
  ['disabled', { isEnabled: false }],
  ['abroad', { position: { lat: 48.21, lng: 16.37 } }],
])('reports the failure "%s"', async (failure, device) => {
  mockDevice(device);
  expect(await getDevicePosition(MAP_REQUEST)).toEqual({ failure });
});

test('shows no permission dialog without shouldPrompt', async () => {
  await getDevicePosition({ ...MAP_REQUEST, shouldPrompt: false });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('falls back to the last known position within 8 s', async () => {
  holdPosition();
  Location.getLastKnownPositionAsync.mockResolvedValue(toLocation(IASI));
  expect(await getResultAfter(8000)).toMatchObject({ position: IASI });
});

test('fails within 8 s when neither position call settles', async () => {
  holdPosition();
  Location.getLastKnownPositionAsync.mockReturnValue(new Promise(() => {}));
  expect(await getResultAfter(8000)).toEqual({ failure: 'unavailable' });
});

test('reports a rejected native call as unavailable', async () => {
  Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No current activity'));
  expect(await getDevicePosition(MAP_REQUEST)).toEqual({ failure: 'unavailable' });
});
