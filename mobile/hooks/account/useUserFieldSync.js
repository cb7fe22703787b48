import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../useIsOnline';
import { useUpdateUser } from './useUpdateUser';

/**
 * Writes this device's `value` to the user's `field` on start, on reconnect and when `value`
 * changes. A change made by another device triggers no write, so two devices cannot loop.
 */
export function useUserFieldSync(field, value) {
  const { user } = useSession();
  const { mutate: updateUser } = useUpdateUser();
  const isOnline = useIsOnline();

  const writeValue = useEffectEvent(() => {
    if (user[field] !== value) updateUser({ [field]: value });
  });

  useEffect(() => {
    if (isOnline && value !== undefined) writeValue();
  }, [isOnline, value]);
}
