import { MARKER_KINDS, MarkerView } from '@naveta/mobile/components/map/MarkerView';
import Leaflet from 'leaflet';
import { memo, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/** Leaflet adds a marker's vertical position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export const LeafletMarker = memo(function LeafletMarker({
  map,
  id,
  lat,
  lng,
  kind,
  label,
  title,
  onPress,
}) {
  const [element] = useState(() => document.createElement('div'));
  const { anchor, zIndex } = MARKER_KINDS[kind];
  const interactive = Boolean(title);

  useEffect(() => {
    const marker = Leaflet.marker([lat, lng], {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      zIndexOffset: zIndex * Z_INDEX_STEP,
      keyboard: false,
      interactive,
    });
    marker.on('click', () => onPress(id)).addTo(map);
    return () => marker.remove();
  }, [map, element, id, lat, lng, zIndex, interactive, onPress]);

  const Container = interactive ? 'button' : 'div';
  return createPortal(
    <Container
      className="map-marker"
      data-testid="map-marker"
      aria-label={title}
      style={{ translate: `${-100 * anchor.x}% ${-100 * anchor.y}%` }}
    >
      <MarkerView kind={kind} label={label} />
    </Container>,
    element,
  );
});
