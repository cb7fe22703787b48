import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { getDestination, useOpenNotification } from './useNotificationFeed';
import { useUserFieldSync } from '../account/useUserFieldSync';

/** Returns true if `route` already shows the order or the messages that `notification` opens. */
function isShownByRoute(notification, route) {
  const { name, params } = getDestination(notification);
  return route?.name === name && route.params?.orderId === params.orderId;
}

/**
 * Connects the optional Notifier for as long as a user is signed in. A Notifier has two methods:
 *
 * - `register()` resolves with this device's push token, or with null.
 * - `onMessage(callback)` calls back with each new `{ id, orderId, kind, text }`, and may return a
 *   function that unsubscribes.
 */
export function useNotifier() {
  const { notifier } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const openNotification = useOpenNotification();
  const [pushToken, setPushToken] = useState(undefined);
  useUserFieldSync('pushToken', pushToken);

  const showMessage = useEffectEvent((notification) => {
    if (isShownByRoute(notification, navigation.getCurrentRoute())) return;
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
