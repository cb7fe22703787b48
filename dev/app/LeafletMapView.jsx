import 'leaflet/dist/leaflet.css';
import './leaflet/map.css';
import { useAppTheme } from '@naveta/mobile/styles';
import { getMapColors } from '@naveta/mobile/styles/mapColors';
import { MAX_ZOOM, MIN_ZOOM } from '@naveta/mobile/utils/mapCamera';
import Leaflet from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Basemap } from './leaflet/Basemap';
import { LeafletMarker } from './leaflet/LeafletMarker';

function createMap(container, interactive) {
  const map = Leaflet.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    // Leaflet drops a setView() made during a zoom animation, and throws if removed during one.
    zoomAnimation: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    keyboard: interactive,
    renderer: Leaflet.svg({ padding: 0.5 }),
  });
  Leaflet.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  Leaflet.control.attribution({ prefix: false }).addTo(map);
  return map;
}

/** Moves `point` down the screen by `offset` pixels. Leaflet has no padding of its own. */
function shiftPoint(map, point, zoom, offset) {
  return map.unproject(map.project(point, zoom).add([0, offset]), zoom);
}

/** The MapView interface (see NativeMapView) for a browser. It draws only the backend's own data. */
export function LeafletMapView({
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
  const mapColors = getMapColors(isDark);
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const isGestureRef = useRef(true);
  const [map, setMap] = useState(null);
  const centerOffset = (padding.top - padding.bottom) / 2;

  function moveCamera({ lat, lng, zoom }, { animated = true } = {}) {
    const center = shiftPoint(mapRef.current, { lat, lng }, zoom, -centerOffset);
    isGestureRef.current = false;
    mapRef.current.setView(center, zoom, animated ? {} : { animate: false });
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  const showInitialCamera = useEffectEvent(() => moveCamera(initialCamera));
  const handleClick = useEffectEvent(({ latlng }) => onPress?.({ ...latlng }));
  const handleMoveEnd = useEffectEvent(({ target }) => {
    const zoom = target.getZoom();
    const { lat, lng } = shiftPoint(target, target.getCenter(), zoom, centerOffset);
    // Browser tests read the camera from this attribute.
    target.getContainer().dataset.camera = JSON.stringify({ lat, lng, zoom });
    onCameraChange?.({ lat, lng, zoom }, { isGesture: isGestureRef.current });
    isGestureRef.current = true;
  });

  useLayoutEffect(() => {
    const createdMap = createMap(containerRef.current, interactive);
    mapRef.current = createdMap;
    createdMap.on('click', (event) => handleClick(event));
    createdMap.on('moveend', (event) => handleMoveEnd(event));
    showInitialCamera();
    setMap(createdMap);

    // A covered screen has no size, and its map must keep the view that it had.
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width > 0) createdMap.invalidateSize();
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      createdMap.off('moveend').remove();
    };
  }, [interactive]);

  useEffect(() => {
    if (!map) return undefined;
    const style = { color: colors.brand, fill: false, interactive: false };
    const shapes = Leaflet.layerGroup().addTo(map);
    if (line) shapes.addLayer(Leaflet.polyline(line, { ...style, weight: 4 }));
    if (circle) {
      const radius = circle.radiusKm * 1000;
      shapes.addLayer(Leaflet.circle(circle, { ...style, radius, weight: 1.5 }));
    }
    return () => shapes.remove();
  }, [map, line, circle, colors]);

  const themeVariables = {
    '--map-land': mapColors.land,
    '--map-label': mapColors.label,
    '--map-strong-label': mapColors.strongLabel,
    '--map-label-halo': mapColors.labelHalo,
    '--map-padding-bottom': `${padding.bottom}px`,
  };

  return (
    <div className="map-frame" style={themeVariables}>
      <div ref={containerRef} data-testid={interactive ? 'map' : 'static-map'} />
      {map && <Basemap map={map} colors={mapColors} />}
      {map &&
        markers.map((marker) => (
          <LeafletMarker key={marker.id} map={map} {...marker} onPress={onMarkerPress} />
        ))}
    </div>
  );
}
