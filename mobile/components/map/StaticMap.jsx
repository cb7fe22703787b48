import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createStyleHook } from '../../styles';
import { fitCamera, STREET_ZOOM } from '../../utils/mapCamera';

/** A marker rises above its coordinate, so the centre of the map is moved down. */
const PADDING = { top: 32, bottom: 0 };
/** The space that page margins and the markers at the edges take. */
const FIT_MARGIN = { width: 150, height: 88 };

/**
 * A map that ignores touches and frames its `markers` and optional `line`, both as MapView takes
 * them. `label` describes it to a screen reader.
 */
export function StaticMap({ markers, line, label, height = 160, maxZoom = STREET_ZOOM, style }) {
  const styles = useStyles();
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const fitSize = { width: width - FIT_MARGIN.width, height: height - FIT_MARGIN.height };
  const { lat, lng, zoom } = fitCamera([...markers, ...(line ?? [])], fitSize, maxZoom);

  useEffect(() => {
    mapRef.current.moveCamera({ lat, lng, zoom }, { animated: false });
  }, [lat, lng, zoom]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { height }, style]}>
      <View aria-hidden style={styles.map}>
        <MapView
          ref={mapRef}
          interactive={false}
          initialCamera={{ lat, lng, zoom }}
          padding={PADDING}
          markers={markers}
          line={line}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.fill },
  map: { flex: 1, pointerEvents: 'none' },
}));
