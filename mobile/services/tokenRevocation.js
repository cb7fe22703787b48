import { onlineManager } from '@tanstack/react-query';
import { isFinalRefusal } from './api/ApiError';
import { revokeSession } from './api/currentUser';

/** The token store's name for a token that is signed out here and not yet revoked on the backend. */
const SIGNED_OUT_TOKEN = 'signedOutToken';

/** Revokes signed-out tokens. One that gets no answer is kept, and sent again when online. */
export function createTokenRevoker({ apiClient, tokenStore }) {
  async function sendRevocation(token) {
    try {
      await revokeSession(apiClient.withOptions({ token }));
    } catch (error) {
      if (!isFinalRefusal(error)) return;
    }
    await Promise.allSettled([tokenStore.clearToken(SIGNED_OUT_TOKEN)]);
  }

  async function revokeStoredToken() {
    const token = await tokenStore.getToken(SIGNED_OUT_TOKEN).catch(() => null);
    if (token) await sendRevocation(token);
  }

  return {
    async revokeToken(token) {
      await Promise.allSettled([tokenStore.setToken(token, SIGNED_OUT_TOKEN)]);
      await sendRevocation(token);
    },

    /** Retries an unanswered revocation now and on each reconnection. Returns a stop function. */
    startRetrying() {
      revokeStoredToken();
      return onlineManager.subscribe((isOnline) => isOnline && revokeStoredToken());
    },
  };
}
