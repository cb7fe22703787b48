import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

function useStoredValue(store, record) {
  const value = useSyncExternalStore(store.subscribe, () => store.getValue(record));
  const setValue = useCallback((nextValue) => store.setValue(record, nextValue), [store, record]);
  return [value, setValue];
}

/** Returns `[value, setValue]` for the signed-in user's `record`. Sign-out deletes the value. */
export function useUserValue(record) {
  return useStoredValue(useSession().userStore, record);
}

/** Returns `[value, setValue]` for a `record` that belongs to the device and survives sign-out. */
export function useDeviceValue(record) {
  return useStoredValue(useServices().deviceStore, record);
}
