import { calculateDistanceKm, roundCoordinate } from '@naveta/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { getDevicePosition } from '../../services/device/location';
import { ORIGIN_RECORD } from './useCollectorOrigin';
import { useUserValue } from '../useStoredValue';

const CITY_RECORD = { name: 'collectorCity', version: 1 };

/** A smaller move keeps the origin, and with it the cached search. */
const MIN_MOVE_KM = 0.15;

function chooseOrigin({ position, failure }, { origin, city }) {
  const deviceOrigin = origin?.cityName ? null : origin;
  if (failure === 'unavailable') return deviceOrigin ?? city;
  if (failure) return city;
  if (deviceOrigin && calculateDistanceKm(deviceOrigin, position) < MIN_MOVE_KM)
    return deviceOrigin;
  return { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) };
}

/**
 * Keeps the collector's origin current while the calling screen is focused: the device position
 * where there is one, and otherwise the remembered city. `origin` is null while a city must be asked
 * for. Without `canPrompt`, opening the screen shows no permission dialog.
 */
export function useCollectorLocation({ canPrompt = true } = {}) {
  const { userStore } = useSession();
  const [origin, setOrigin] = useUserValue(ORIGIN_RECORD);
  const [city, setCity] = useUserValue(CITY_RECORD);
  const [status, setStatus] = useState({ isLocating: true });
  const isFocused = useIsFocused();
  const isLocatingRef = useRef(false);
  const hasOpenedRef = useRef(false);

  /** Resolves with true if the device position became the origin. */
  async function locateDevice({ shouldPrompt }) {
    isLocatingRef.current = true;
    setStatus(({ failure }) => ({ isLocating: true, failure }));
    const result = await getDevicePosition({ profile: 'map', shouldPrompt });
    isLocatingRef.current = false;
    setStatus({ isLocating: false, failure: result.failure });
    // An origin that was set during the wait, such as a chosen city, outranks this answer.
    if (userStore.getValue(ORIGIN_RECORD) !== origin) return false;
    setOrigin(chooseOrigin(result, { origin, city }));
    return !result.failure;
  }

  /** Updates the device position without a dialog. A city in use stays until the next start. */
  function refreshOrigin() {
    if (!origin?.cityName && !isLocatingRef.current) locateDevice({ shouldPrompt: false });
  }

  function chooseCity({ label, lat, lng }) {
    const chosenCity = { lat, lng, cityName: label.split(',')[0] };
    setCity(chosenCity);
    setOrigin(chosenCity);
  }

  const handleOpen = useEffectEvent(() => {
    if (hasOpenedRef.current) refreshOrigin();
    else locateDevice({ shouldPrompt: canPrompt && !origin?.cityName });
    hasOpenedRef.current = true;
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    handleOpen();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleOpen();
    });
    return () => subscription.remove();
  }, [isFocused]);

  return {
    ...status,
    origin,
    chooseCity,
    refreshOrigin,
    requestDevicePosition: () => locateDevice({ shouldPrompt: true }),
  };
}
