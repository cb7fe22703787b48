import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useMapMarkers } from '../../hooks/map/useMapMarkers';
import { useMapViewport } from '../../hooks/map/useMapViewport';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useVisiblePage } from '../../hooks/map/useVisiblePage';
import { spacing } from '../../styles';
import { calculateViewBounds, isInBounds, MAX_ZOOM } from '../../utils/mapCamera';
import { proposeArea } from '../../utils/mapSearch';
import { isIndivisible } from '../../utils/orderClusters';
import { useScreenInsets } from '../common';
import { CENTER_BUTTON_OVERHANG } from '../navigation/tabBarLayout';
import { ClaimsStrip } from '../orders/ClaimsStrip';
import { IconButton, Row } from '../ui';
import { BalanceBanner } from './BalanceBanner';
import { MapStatus } from './MapStatus';
import { TOOLBAR_HEIGHT } from './SearchToolbar';
import { SelectionCard } from './SelectionCard';

const CLUSTER_ZOOM_STEP = 2;
/** Room under the controls for the map provider's logo and credit. */
const CREDIT_CLEARANCE = 14;
/** A selected pin is kept at least this many points above the centre, clear of its card. */
const SELECTION_OFFSET = 80;
const NO_SELECTION = { orderIds: [], index: 0 };

export function CollectorMap({ location, search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useServices();
  const insets = useScreenInsets();
  const { origin } = location;
  const padding = {
    top: insets.top + TOOLBAR_HEIGHT,
    bottom: insets.bottom - CENTER_BUTTON_OVERHANG,
  };
  const { viewport, ...map } = useMapViewport({ origin, search, padding });
  const { camera, size } = viewport;
  const page = useVisiblePage(search.parameters, search.query.data?.pages[0], viewport);

  const [selection, setSelection] = useState(NO_SELECTION);
  const selectedOrders = page.orders.filter((order) => selection.orderIds.includes(order.id));
  const selectedIndex = Math.min(selection.index, selectedOrders.length - 1);
  const selectedOrder = selectedOrders[selectedIndex];
  const { markers, findGroup } = useMapMarkers({ page, viewport, origin, selectedOrder });
  const bounds = calculateViewBounds(camera, size);
  const proposedArea = map.isFollowing ? null : proposeArea(search.parameters, viewport);

  function selectGroup({ lat, orders }) {
    const offsetSize = { width: 0, height: 2 * SELECTION_OFFSET };
    const { south } = calculateViewBounds({ ...camera, lat }, offsetSize);
    map.moveCamera({ ...camera, lat: Math.min(camera.lat, south) });
    setSelection({ orderIds: orders.map((order) => order.id), index: 0 });
  }

  function zoomToGroup({ lat, lng }) {
    map.moveCamera({
      lat,
      lng,
      zoom: Math.min(Math.round(camera.zoom) + CLUSTER_ZOOM_STEP, MAX_ZOOM),
    });
    setSelection(NO_SELECTION);
  }

  const handleMarkerPress = useStableCallback((markerId) => {
    const group = findGroup(markerId);
    if (!group) navigation.navigate('Order', { orderId: markerId });
    else if (isIndivisible(group)) selectGroup(group);
    else zoomToGroup(group);
  });

  function recenter() {
    map.recenter();
    location.refreshOrigin();
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={map.handleLayout}>
      <MapView
        {...map.mapProps}
        markers={markers}
        circle={search.parameters}
        onMarkerPress={handleMarkerPress}
        onPress={() => setSelection(NO_SELECTION)}
      />
      <View style={[styles.overlay, styles.inset, { top: padding.top }]}>
        {!selectedOrder && <MapStatus search={search} proposedArea={proposedArea} />}
      </View>
      <View style={[styles.overlay, { bottom: insets.bottom + CREDIT_CLEARANCE }]}>
        {selectedOrder ? (
          <SelectionCard
            orders={selectedOrders}
            index={selectedIndex}
            maxHeight={size.height - CENTER_BUTTON_OVERHANG - CREDIT_CLEARANCE}
            onIndexChange={(index) => setSelection({ ...selection, index })}
            onClose={() => setSelection(NO_SELECTION)}
          />
        ) : (
          <>
            <ClaimsStrip compact />
            <Row gap="sm" align="flex-end" justify="space-between" style={styles.inset}>
              <BalanceBanner orders={page.orders.filter((order) => isInBounds(order, bounds))} />
              <IconButton
                variant="raised"
                icon="crosshairs-gps"
                label={t('map:recenter')}
                onPress={recenter}
              />
            </Row>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, left: 0, pointerEvents: 'box-none' },
  inset: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
