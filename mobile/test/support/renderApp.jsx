import { createFakeBackend } from '@naveta/dev/fake/index.js';
import NetInfo from '@react-native-community/netinfo';
import { createNavigationContainerRef } from '@react-navigation/native';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import NavetaApp from '../../app/NavetaApp';
import { tabRoutes } from '../../app/routes/tabRoutes';
import { useSession } from '../../context/SessionContext';
import { createApiClient } from '../../services/api/client';
import { NativeMapView } from '../../services/device/NativeMapView';

/** The query cache is written at most once a second. */
const CACHE_WRITE_DELAY_MS = 1100;

export function createMemoryTokenStore(sessionToken) {
  const tokens = new Map([['sessionToken', sessionToken]]);
  return {
    getToken: async (name = 'sessionToken') => tokens.get(name) ?? null,
    setToken: async (token, name = 'sessionToken') => tokens.set(name, token),
    clearToken: async (name = 'sessionToken') => tokens.delete(name),
  };
}

/** Lets `durationMs` pass, on Jest's fake clock if it is installed. */
export function advanceTime(durationMs) {
  const hasFakeTimers = 'clock' in setTimeout;
  return act(() =>
    hasFakeTimers
      ? jest.advanceTimersByTimeAsync(durationMs)
      : new Promise((resolve) => setTimeout(resolve, durationMs)),
  );
}

function ContextProbe({ contextRef }) {
  contextRef.current = { queryClient: useQueryClient(), session: useSession() };
  return null;
}

/**
 * Renders the whole app over the in-memory `backend`, signed in as `user` if one is given.
 * `route` and `params` open a screen, and `url` starts the app from a deep link.
 * Other options (`children` and the device services) go to NavetaApp.
 */
export async function renderApp({
  backend = createFakeBackend(),
  user,
  language = 'en',
  route,
  params,
  url = null,
  tokenStore = createMemoryTokenStore(user?.token),
  waitForNavigator = true,
  children,
  ...services
} = {}) {
  const apiClient = createApiClient({
    baseUrl: 'https://api.naveta.test',
    adapter: backend.adapter,
  });
  const navigationRef = createNavigationContainerRef();
  const contextRef = { current: null };
  useLocales.mockReturnValue([{ languageCode: language }]);
  Linking.getInitialURL.mockResolvedValue(url);
  NetInfo.addEventListener.mockClear();
  AppState.addEventListener.mockClear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);

  const { unmount } = render(
    <NavetaApp
      apiClient={apiClient}
      tokenStore={tokenStore}
      MapView={NativeMapView}
      fileSharer={{ shareFile: async () => {}, deleteFiles: async () => {} }}
      navigationRef={navigationRef}
      {...services}
    >
      <ContextProbe contextRef={contextRef} />
      {children}
    </NavetaApp>,
  );
  if (waitForNavigator) await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  const app = {
    backend,
    apiClient,
    tokenStore,
    getQueryClient: () => contextRef.current.queryClient,
    getSession: () => contextRef.current.session,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    goBack: () => act(async () => navigationRef.goBack()),

    navigate(name, routeParams) {
      const isTab = tabRoutes.some((tabRoute) => tabRoute.name === name);
      return act(async () => {
        if (isTab)
          navigationRef.navigate('Tabs', { screen: name, params: routeParams }, { pop: true });
        else navigationRef.navigate(name, routeParams);
      });
    },

    /** Switches airplane mode: requests fail, and the device reports no connection. */
    setOffline(isOffline) {
      backend.setOffline(isOffline);
      return act(async () => {
        for (const [listener] of NetInfo.addEventListener.mock.calls)
          listener({ isConnected: !isOffline });
      });
    },

    setAppState(appState) {
      return act(async () => {
        for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
          if (eventName === 'change') listener(appState);
        }
      });
    },

    /** Kills the app and starts it again with the same storage. Resolves with the new app. */
    async restart(options) {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      unmount();
      return renderApp({ backend, language, tokenStore, children, ...services, ...options });
    },
  };

  if (route) await app.navigate(route, params);
  return app;
}
