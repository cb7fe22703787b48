import './browserFontScale';
import './phoneFrame.css';

export { browserTokenStore as tokenStore } from './browserTokenStore';
export { LeafletMapView as MapView } from './LeafletMapView';
export { downloadFileSharer as fileSharer } from './downloadFileSharer';
export { popupSignInBrowser as signInBrowser } from './popupSignInBrowser';
