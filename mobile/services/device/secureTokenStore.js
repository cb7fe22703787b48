import * as SecureStore from 'expo-secure-store';

const getKey = (name = 'sessionToken') => `naveta.${name}`;

// The token stays out of backups that are restored to another iPhone. It is readable after the
// first unlock, because iOS can start the app in the background while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores tokens by `name`. Without one, each method addresses the session token. */
export const secureTokenStore = {
  getToken: (name) => SecureStore.getItemAsync(getKey(name), STORE_OPTIONS),
  setToken: (token, name) => SecureStore.setItemAsync(getKey(name), token, STORE_OPTIONS),
  clearToken: (name) => SecureStore.deleteItemAsync(getKey(name), STORE_OPTIONS),
};
