import { fetchCurrentUser } from './api/currentUser';
import { CURRENT_USER_KEY } from './queryKeys';
import { createQueryClient, persistQueryCache } from './storage/queryCache';
import { deleteUserStores, openUserStore } from './storage/recordStore';
import { createTokenRevoker } from './tokenRevocation';

const USER_ID_RECORD = { name: 'sessionUserId', version: 1 };

/**
 * Owns the current session: `{ userId, token, queryClient, userStore }`, with only `queryClient`
 * while signed out. Each session has its own query client and store, so a response that arrives
 * after sign-out can reach neither the disk nor the next user.
 */
export function createSessionManager({ apiClient, tokenStore, fileSharer, deviceStore, onChange }) {
  const tokenRevoker = createTokenRevoker({ apiClient, tokenStore });
  let session = null;
  let hasSignedOut = false;

  function releaseSession() {
    session?.stopPersisting?.();
    session?.userStore?.close();
  }

  function replaceSession(nextSession) {
    releaseSession();
    hasSignedOut ||= Boolean(session?.token);
    session = { ...nextSession, hasSignedOut };
    apiClient.setToken(session.token ?? null);
    onChange(session);
  }

  async function openSession({ token, userId, user }) {
    const queryClient = createQueryClient();
    const userStore = await openUserStore(userId);
    const stopPersisting = await persistQueryCache(queryClient, userStore);
    if (user) queryClient.setQueryData(CURRENT_USER_KEY, user);
    replaceSession({ userId, token, queryClient, userStore, stopPersisting });
  }

  /** If the token cannot be stored, the session lasts until the app exits. */
  async function signIn({ token, user }) {
    await deviceStore.setValue(USER_ID_RECORD, user.id);
    await Promise.allSettled([deleteUserStores(), tokenStore.setToken(token)]);
    await openSession({ token, userId: user.id, user });
  }

  /** Ends the session on this device only, and deletes everything stored for its user. */
  async function endSession() {
    replaceSession({ queryClient: createQueryClient() });
    await Promise.allSettled([
      deleteUserStores(),
      deviceStore.setValue(USER_ID_RECORD, null),
      tokenStore.clearToken(),
      fileSharer.deleteFiles(),
    ]);
  }

  /** Ends the session at once. Once reached, the backend revokes the token and clears `pushToken`. */
  async function signOut() {
    const { token } = session;
    if (token) await Promise.all([endSession(), tokenRevoker.revokeToken(token)]);
  }

  async function restoreSession() {
    try {
      const token = await tokenStore.getToken();
      const userId = deviceStore.getValue(USER_ID_RECORD);
      if (!token) {
        await endSession();
      } else if (userId) {
        await openSession({ token, userId });
      } else {
        // The iOS keychain outlives a reinstall, and AsyncStorage does not.
        await signIn({ token, user: await fetchCurrentUser(apiClient.withOptions({ token })) });
      }
    } catch {
      replaceSession({ queryClient: createQueryClient() });
    }
  }

  /** Restores the stored session and ends it on a 401. Returns a stop function. */
  function start() {
    const unsubscribe = apiClient.subscribe({ onUnauthorized: endSession });
    const stopRetrying = tokenRevoker.startRetrying();
    restoreSession();
    return () => {
      unsubscribe();
      stopRetrying();
      releaseSession();
    };
  }

  return { start, signIn, signOut, endSession };
}
