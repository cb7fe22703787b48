import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { fetchCurrentUser } from '../services/api/currentUser';
import { CURRENT_USER_KEY } from '../services/queryKeys';
import { createSessionManager } from '../services/sessionManager';
import { useApiClient, useServices } from './ServicesContext';

const SessionContext = createContext(null);

export function useCurrentUserQuery({ enabled = true } = {}) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: ({ signal }) => fetchCurrentUser(apiClient, { signal }),
    enabled,
  });
}

function CurrentUserProvider({ manager, session, children }) {
  const isSignedIn = Boolean(session.token);
  const { data: user = null } = useCurrentUserQuery({ enabled: isSignedIn });
  const value = useMemo(() => {
    const { signIn, signOut, endSession } = manager;
    const { userStore, hasSignedOut } = session;
    return { isSignedIn, hasSignedOut, user, userStore, signIn, signOut, endSession };
  }, [isSignedIn, manager, session, user]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** Renders `children` once the stored session is restored, and remounts them for each user. */
export function SessionProvider({ children }) {
  const { apiClient, tokenStore, fileSharer, deviceStore } = useServices();
  const [session, setSession] = useState(null);
  const [manager] = useState(() =>
    createSessionManager({ apiClient, tokenStore, fileSharer, deviceStore, onChange: setSession }),
  );
  useEffect(() => manager.start(), [manager]);
  // The garbage collection timers would keep an ended session's responses in memory for days.
  useEffect(() => () => session?.queryClient.clear(), [session]);

  if (!session) return null;
  return (
    <QueryClientProvider key={session.userId} client={session.queryClient}>
      <CurrentUserProvider manager={manager} session={session}>
        {children}
      </CurrentUserProvider>
    </QueryClientProvider>
  );
}

/** Returns `{ isSignedIn, hasSignedOut, user, userStore, signIn, signOut, endSession }`. */
export function useSession() {
  return useContext(SessionContext);
}
