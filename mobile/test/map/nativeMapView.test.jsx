import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import GoogleMap from 'react-native-maps';
import { NativeMapView } from '../../services/device/NativeMapView';
import { getMapColors } from '../../styles/mapColors';
import { darkTheme } from '../../styles/theme';
import { ThemeContext } from '../../styles/ThemeContext';
import { BUCHAREST, dragMapTo, IASI, signalMapReady } from './support';

jest.mock('expo-location');

const MAP_PROPS = { initialCamera: { ...BUCHAREST, zoom: 12 }, padding: { top: 0, bottom: 0 } };
const MARKER = { id: 'order', ...BUCHAREST, kind: 'order', label: '40' };

test('uses Google Maps on both platforms', () => {
  render(<NativeMapView {...MAP_PROPS} />);
  expect(screen.UNSAFE_getByType(GoogleMap).props.provider).toBe('google');
});

test('uses the dark style in the dark theme', () => {
  render(
    <ThemeContext value={darkTheme}>
      <NativeMapView {...MAP_PROPS} />
    </ThemeContext>,
  );
  expect(screen.getByTestId('map').props.customMapStyleString).toContain(getMapColors(true).land);
});

test('converts a reported region into a camera', async () => {
  const onCameraChange = jest.fn();
  render(<NativeMapView {...MAP_PROPS} onCameraChange={onCameraChange} />);
  await dragMapTo({ ...IASI, zoom: 14 });
  expect(onCameraChange).toHaveBeenCalledWith({ ...IASI, zoom: 14 }, { isGesture: true });
});

test('applies a camera that was set before the map was ready', async () => {
  const setCamera = jest.spyOn(GoogleMap.prototype, 'setCamera');
  const mapRef = createRef();
  render(<NativeMapView {...MAP_PROPS} ref={mapRef} />);
  mapRef.current.moveCamera({ ...IASI, zoom: 15 });
  await signalMapReady();
  const center = { latitude: IASI.lat, longitude: IASI.lng };
  expect(setCamera).toHaveBeenLastCalledWith(expect.objectContaining({ center, zoom: 15 }));
});

test('replaces a marker whose appearance changes, since its bitmap is drawn once', async () => {
  render(<NativeMapView {...MAP_PROPS} markers={[MARKER]} />);
  await signalMapReady();
  const firstMarker = screen.getByTestId('map-marker');
  screen.rerender(<NativeMapView {...MAP_PROPS} markers={[{ ...MARKER, kind: 'selected' }]} />);
  expect(screen.getByTestId('map-marker') === firstMarker).toBe(false);
});
