import { useUserValue } from '../useStoredValue';

/** `{ lat, lng, cityName? }`. Without `cityName` it is the latest device position. */
export const ORIGIN_RECORD = { name: 'collectorOrigin', version: 1 };

/** Returns the point from which distances are measured, or null. It never asks for permission. */
export function useCollectorOrigin() {
  const [origin] = useUserValue(ORIGIN_RECORD);
  return { origin };
}
