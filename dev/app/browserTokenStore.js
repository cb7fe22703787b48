const getKey = (name = 'sessionToken') => `dev.${name}`;

export const TOKEN_STORAGE_KEY = getKey();

/** Stands in for the secure store, which a browser lacks. */
export const browserTokenStore = {
  getToken: async (name) => localStorage.getItem(getKey(name)),
  setToken: async (token, name) => localStorage.setItem(getKey(name), token),
  clearToken: async (name) => localStorage.removeItem(getKey(name)),
};
