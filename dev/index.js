// The development entry of the app. It differs from mobile/index.js only in what it hands in.

import '@expo/metro-runtime';
import NavetaApp from '@naveta/mobile/app/NavetaApp';
import { createApiClient } from '@naveta/mobile/services/api/client';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createLocalNotifier } from './app/localNotifier';
import { WalletSheetHost, deviceWallet } from './app/walletSheet';

// Loaded on demand: react-native-maps fails at import in a browser, and Leaflet on a phone.
const deviceServices =
  Platform.OS === 'web' ? require('./app/browserServices') : require('./app/phoneServices');

// `npm run dev` sets the variable. Browser tests set the global, since each has its own backend.
const baseUrl = globalThis.navetaBackendUrl ?? process.env.EXPO_PUBLIC_BACKEND_URL;
const apiClient = createApiClient({ baseUrl });
const notifier = createLocalNotifier(apiClient);

function DevelopmentApp() {
  return (
    <NavetaApp
      {...deviceServices}
      apiClient={apiClient}
      deviceWallet={deviceWallet}
      notifier={notifier}
    >
      <WalletSheetHost />
    </NavetaApp>
  );
}

registerRootComponent(DevelopmentApp);
