import { HOUR_MS, isInRomania, MINUTE_MS } from '@naveta/rules';
import * as Location from 'expo-location';

const CURRENT_POSITION_TIMEOUT_MS = 6000;
const LAST_POSITION_TIMEOUT_MS = 1000;

/** An old position is good enough to centre a map, but not to mark a door. */
const PROFILES = {
  map: { accuracy: Location.Accuracy.Balanced, maxAge: 12 * HOUR_MS },
  address: { accuracy: Location.Accuracy.High, maxAge: 2 * MINUTE_MS },
};

/** Resolves with the result of `promise`, or with null if it rejects or outlasts `timeoutMs`. */
function resolveWithin(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise.catch(() => null), timeout]).finally(() => clearTimeout(timer));
}

async function readLocation({ accuracy, maxAge }) {
  const currentLocation = await resolveWithin(
    Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }),
    CURRENT_POSITION_TIMEOUT_MS,
  );
  return (
    currentLocation ??
    resolveWithin(Location.getLastKnownPositionAsync({ maxAge }), LAST_POSITION_TIMEOUT_MS)
  );
}

async function locateDevice({ profile, shouldPrompt }) {
  const permission = shouldPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  // iOS also reports the permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'disabled' };
  if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

  const location = await readLocation(PROFILES[profile]);
  if (!location) return { failure: 'unavailable' };
  const { latitude: lat, longitude: lng, accuracy: accuracyMeters } = location.coords;
  return isInRomania({ lat, lng })
    ? { position: { lat, lng, accuracyMeters } }
    : { failure: 'abroad' };
}

/**
 * Resolves with `{ position: { lat, lng, accuracyMeters } }` or with `{ failure }`, which is
 * 'denied', 'blocked' (only the system settings can allow it), 'disabled', 'unavailable' or
 * 'abroad'. `profile` is 'map' or 'address'. Only `shouldPrompt` shows the permission dialog.
 */
export function getDevicePosition({ profile, shouldPrompt }) {
  return locateDevice({ profile, shouldPrompt }).catch(() => ({ failure: 'unavailable' }));
}
