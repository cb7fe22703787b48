import { openAuthSessionAsync } from 'expo-web-browser';

export const signInBrowser = {
  /** Resolves with the URL that the browser was redirected to, or with null if it was closed. */
  async openSession(authorizationUrl, redirectUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
