import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useOpenNotification } from './useNotificationFeed';
import { useUserFieldSync } from '../account/useUserFieldSync';

/**
 * Connects the optional Notifier for as long as a user is signed in. A Notifier has two methods:
 *
 * - `register()` resolves with this device's push token, or with null.
 * - `onMessage(callback)` calls back with each new `{ id, orderId, kind, text }`, and may return a
 *   function that unsubscribes.
 */
export function useNotifier() {
  const { notifier } = useServices();
  const showToast = useShowToast();
  const openNotification = useOpenNotification();
  const [pushToken, setPushToken] = useState(undefined);
  useUserFieldSync('pushToken', pushToken);

  const showMessage = useEffectEvent((notification) => {
    showToast({
      tone: 'info',
      icon: 'bell-outline',
      message: notification.text,
      onPress: () => openNotification(notification),
    });
  });

  useEffect(() => {
    if (!notifier) return undefined;
    let isActive = true;
    notifier.register().then(setPushToken, () => setPushToken(null));
    const unsubscribe = notifier.onMessage((notification) => {
      if (isActive) showMessage(notification);
    });
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }, [notifier]);
}
