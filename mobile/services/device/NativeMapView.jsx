import MapView from 'react-native-maps';

export function NativeMapView(props) {
  return <MapView {...props} />;
}
