import { memo, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import GoogleMap, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MARKER_KINDS, MarkerView } from '../../components/map/MarkerView';
import { useAppTheme } from '../../styles';
import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from '../../utils/mapCamera';
import { buildGoogleMapStyle } from './googleMapStyle';

const ANIMATION_DURATION_MS = 350;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function toNativeCamera(camera) {
  return { center: toCoordinate(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

// Tracking view changes redraws a marker's bitmap continuously, which stalls Android. Each marker
// is drawn once after layout instead, and a new key replaces it when its appearance changes.
const NativeMarker = memo(function NativeMarker({ id, lat, lng, kind, label, title, onPress }) {
  const markerRef = useRef(null);
  const { anchor, zIndex } = MARKER_KINDS[kind];
  return (
    <Marker
      ref={markerRef}
      testID="map-marker"
      identifier={id}
      accessibilityLabel={title}
      coordinate={toCoordinate({ lat, lng })}
      anchor={anchor}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={title ? () => onPress(id) : undefined}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        <MarkerView kind={kind} label={label} />
      </View>
    </Marker>
  );
});

/**
 * The app's MapView interface, on Google Maps. A point is `{ lat, lng }`; a camera adds `zoom`.
 *
 * - `markers`: `{ id, lat, lng, kind, label?, title? }`, where `kind` is a key of MARKER_KINDS.
 *   `title` is the accessible name, and makes the marker call `onMarkerPress(id)`. That callback
 *   must keep its identity, or every marker renders again.
 * - `line`: points to join. `circle`: a point with `radiusKm`.
 * - `padding`: `{ top, bottom }`, the covered edges. The camera is the centre of the remainder.
 * - `onCameraChange(camera, { isGesture })` fires when a movement ends, `onPress(point)` on a tap.
 * - `ref.moveCamera(camera, { animated })` moves the map.
 */
export function NativeMapView({
  ref,
  initialCamera,
  markers = [],
  line,
  circle,
  padding,
  interactive = true,
  onCameraChange,
  onMarkerPress,
  onPress,
}) {
  const { colors, isDark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const mapStyle = useMemo(() => buildGoogleMapStyle(isDark), [isDark]);
  const mapRef = useRef(null);
  const widthRef = useRef(useWindowDimensions().width);
  const isReadyRef = useRef(false);
  const pendingCameraRef = useRef(initialCamera);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, { animated = !isMotionReduced } = {}) {
      if (!isReadyRef.current) {
        pendingCameraRef.current = camera;
      } else if (animated) {
        mapRef.current.animateCamera(toNativeCamera(camera), { duration: ANIMATION_DURATION_MS });
      } else {
        mapRef.current.setCamera(toNativeCamera(camera));
      }
    },
  }));

  // The native map drops camera commands until it is ready.
  function handleMapReady() {
    if (isReadyRef.current) return;
    isReadyRef.current = true;
    mapRef.current.setCamera(toNativeCamera(pendingCameraRef.current));
  }

  function handleRegionChange(region, { isGesture }) {
    // A map that has no size yet reports an empty region.
    if (region.longitudeDelta <= 0) return;
    const zoom = Math.log2((360 * widthRef.current) / (TILE_SIZE * region.longitudeDelta));
    onCameraChange?.({ ...toPoint(region), zoom }, { isGesture });
  }

  function handleLayout(event) {
    widthRef.current = event.nativeEvent.layout.width;
  }

  return (
    <GoogleMap
      ref={mapRef}
      testID={interactive ? 'map' : 'static-map'}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialCamera={toNativeCamera(initialCamera)}
      mapPadding={{ left: 0, right: 0, ...padding }}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onLayout={handleLayout}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChange}
      onPress={(event) => onPress?.(toPoint(event.nativeEvent.coordinate))}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          strokeColor={colors.brand}
          strokeWidth={1.5}
          fillColor="transparent"
        />
      )}
      {line && (
        <Polyline coordinates={line.map(toCoordinate)} strokeColor={colors.brand} strokeWidth={4} />
      )}
      {markers.map((marker) => (
        <NativeMarker
          key={[marker.id, marker.kind, marker.label, isDark].join()}
          {...marker}
          onPress={onMarkerPress}
        />
      ))}
    </GoogleMap>
  );
}
