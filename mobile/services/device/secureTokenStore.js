import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'naveta.sessionToken';

// The token stays out of backups that are restored to another iPhone. It is readable after the
// first unlock, because iOS can start the app in the background while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
