import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Returns false while the device has no network or the backend does not answer. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
