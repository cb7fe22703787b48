export { browserTokenStore as tokenStore } from './browserTokenStore';
export { LeafletMapView as MapView } from './LeafletMapView';
