import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/common';
import { ICON_FONT } from '../components/ui/Icon';
import { PreferencesProvider } from '../context/PreferencesContext';
import { ServicesContext } from '../context/ServicesContext';
import { SessionProvider } from '../context/SessionContext';
import { ToastProvider } from '../context/ToastContext';
import { monitorConnectivity } from '../services/connectivity';
import { openDeviceStore } from '../services/storage/recordStore';
import RootNavigator from './navigation/RootNavigator';

/**
 * The root component. The entry point passes in the services, which are read once: `apiClient`,
 * `tokenStore`, `MapView`, `deviceWallet`, `signInBrowser`, `fileSharer` and an optional `notifier`.
 * `children` are mounted above the navigator.
 */
export default function NavetaApp({ navigationRef, children, ...serviceProps }) {
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const [services, setServices] = useState(serviceProps);
  const { apiClient, deviceStore } = services;

  useEffect(() => {
    openDeviceStore().then((store) =>
      setServices((current) => ({ ...current, deviceStore: store })),
    );
  }, []);
  useEffect(() => monitorConnectivity(apiClient), [apiClient]);

  if (!deviceStore || !(isFontLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <ToastProvider>
                <SessionProvider>
                  <ErrorBoundary>
                    <Portal.Host>
                      <RootNavigator navigationRef={navigationRef} />
                      {children}
                    </Portal.Host>
                  </ErrorBoundary>
                </SessionProvider>
              </ToastProvider>
            </PreferencesProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
