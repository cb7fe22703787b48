import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { fetchHealth } from './api/system';

export const PROBE_INTERVAL_MS = 3000;

/**
 * Keeps React Query's online and focus state current. "Online" means that the backend answers:
 * every request reports its outcome, and `/health` is probed while offline.
 * Returns a function that stops the monitoring.
 */
export function monitorConnectivity(apiClient) {
  let isProbing = false;

  async function probeBackend() {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused()) return;
    isProbing = true;
    // The outcome arrives through onReachability.
    await Promise.allSettled([fetchHealth(apiClient)]);
    isProbing = false;
  }

  // NetInfo's own reachability check would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeBackend();
  });
  const unsubscribeFromClient = apiClient.subscribe({
    onReachability: (isReachable) => onlineManager.setOnline(isReachable),
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeBackend();
  });
  const probeTimer = setInterval(probeBackend, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromClient();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
