import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import NavetaApp from './app/NavetaApp';
import { createApiClient } from './services/api/client';
import { deviceWallet } from './services/device/deviceWallet';
import { fileSharer } from './services/device/fileSharer';
import { NativeMapView } from './services/device/NativeMapView';
import { secureTokenStore } from './services/device/secureTokenStore';
import { signInBrowser } from './services/device/signInBrowser';

const apiClient = createApiClient({ baseUrl: Constants.expoConfig.extra.apiUrl });

function ProductionApp() {
  return (
    <NavetaApp
      apiClient={apiClient}
      tokenStore={secureTokenStore}
      MapView={NativeMapView}
      deviceWallet={deviceWallet}
      signInBrowser={signInBrowser}
      fileSharer={fileSharer}
    />
  );
}

// The splash screen stays until the stored session is restored.
SplashScreen.preventAutoHideAsync();
registerRootComponent(ProductionApp);
