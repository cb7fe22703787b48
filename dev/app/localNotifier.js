import { fetchNotifications } from '@naveta/mobile/services/api/notifications';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 10_000;
const LOCAL_PUSH_TOKEN = 'local-notifier';

/**
 * Creates a Notifier that needs no push vendor. It polls the user's order events while the app is
 * in the foreground, and raises each one that arrives after the subscription, once.
 */
export function createLocalNotifier(apiClient) {
  function onMessage(callback) {
    let knownIds = null;

    async function raiseNewMessages() {
      if (AppState.currentState === 'background') return;
      // The next poll finds whatever a failed one missed.
      const page = await fetchNotifications(apiClient).catch(() => null);
      if (!page) return;
      knownIds ??= new Set(page.notifications.map(({ id }) => id));
      for (const notification of [...page.notifications].reverse()) {
        if (!knownIds.has(notification.id) && !notification.read) callback(notification);
        knownIds.add(notification.id);
      }
    }

    raiseNewMessages();
    const timer = setInterval(raiseNewMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return { register: async () => LOCAL_PUSH_TOKEN, onMessage };
}
