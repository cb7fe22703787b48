export { NativeMapView as MapView } from '@naveta/mobile/services/device/NativeMapView';
export { secureTokenStore as tokenStore } from '@naveta/mobile/services/device/secureTokenStore';
export { fileSharer } from '@naveta/mobile/services/device/fileSharer';
export { signInBrowser } from '@naveta/mobile/services/device/signInBrowser';
