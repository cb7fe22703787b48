import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';
import { removeExpiredClaims } from './orderCache';

/** Removes expired claims while offline. Online the poll does it, by the server's clock. */
export function useExpiredClaimRemoval() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => {
    if (!isOnline) removeExpiredClaims(queryClient, now);
  }, [isOnline, now, queryClient]);
}
