import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ apiClient, tokenStore, MapView, deviceWallet, notifier, deviceStore }`. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useApiClient() {
  return useServices().apiClient;
}
