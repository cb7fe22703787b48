import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that NavetaApp received as props, and `deviceStore`. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useApiClient() {
  return useServices().apiClient;
}
