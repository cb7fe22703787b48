export const TOKEN_STORAGE_KEY = 'dev.sessionToken';

/** Stands in for the secure store, which a browser lacks. */
export const browserTokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
