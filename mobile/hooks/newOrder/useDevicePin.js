import { useState } from 'react';
import { getDevicePosition } from '../../services/device/location';

/** A permission for approximate location yields a position that is kilometres off. */
const MAX_HOUSE_ERROR_METERS = 100;

/** Backs "Use my location". `locatePin()` resolves with `{ lat, lng, precision }`, or with null. */
export function useDevicePin() {
  const [status, setStatus] = useState({ isLocating: false });

  async function locatePin() {
    setStatus({ isLocating: true });
    const { position, failure } = await getDevicePosition({
      profile: 'address',
      shouldPrompt: true,
    });
    setStatus({ isLocating: false, failure });
    if (!position) return null;
    const { lat, lng, accuracyMeters } = position;
    return { lat, lng, precision: accuracyMeters > MAX_HOUSE_ERROR_METERS ? 'street' : 'house' };
  }

  return { ...status, locatePin };
}
