import { isInRomania } from '@naveta/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useDevicePin } from '../../hooks/newOrder/useDevicePin';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { spacing } from '../../styles';
import { getPlaceCamera, toManualPin } from '../../utils/addressPin';
import { MAX_ZOOM, MIN_ZOOM, STREET_ZOOM } from '../../utils/mapCamera';
import { Screen } from '../common';
import { HEADER_OVERLAP } from '../common/HeaderGradient';
import { LocationFailureNotice } from '../map/LocationFailureNotice';
import { MarkerView } from '../map/MarkerView';
import { PlaceSearch } from '../map/PlaceSearch';
import { Button, Column, IconButton, Text } from '../ui';

const ROMANIA_CAMERA = { lat: 45.85, lng: 25, zoom: 5.6 };
const NO_PADDING = { top: 0, bottom: 0 };
/** Further out, the pin covers several streets. */
const MIN_CONFIRM_ZOOM = 14;
const TAP_ZOOM_STEP = 4;

/**
 * A full-screen map that moves under a fixed pin, starting at `pin` if there is one. It calls
 * `onConfirm({ lat, lng, precision })`.
 */
export function PinPicker({ pin, onConfirm, onClose }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { MapView } = useServices();
  const device = useDevicePin();
  const mapRef = useRef(null);
  const [initialCamera] = useState(pin ? getPlaceCamera(pin) : ROMANIA_CAMERA);
  const [camera, setCamera] = useState(initialCamera);
  const [shownPlace, setShownPlace] = useState(pin);

  function moveCamera(nextCamera) {
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }

  function showPlace(place) {
    setShownPlace(place);
    moveCamera(getPlaceCamera(place));
  }

  function changeZoom(step) {
    moveCamera({ ...camera, zoom: Math.min(Math.max(camera.zoom + step, MIN_ZOOM), MAX_ZOOM) });
  }

  /** A tap also zooms in, so that the pin can be placed without dragging or pinching. */
  function moveToPoint(point) {
    const closerZoom = Math.min(camera.zoom + TAP_ZOOM_STEP, STREET_ZOOM);
    moveCamera({ ...point, zoom: Math.max(camera.zoom, closerZoom) });
  }

  async function moveToDevice() {
    const devicePin = await device.locatePin();
    if (devicePin) showPlace(devicePin);
  }

  function getDisabledReason() {
    if (!isInRomania(camera)) return getErrorMessage({ code: 'outside_romania' });
    if (camera.zoom >= MIN_CONFIRM_ZOOM) return null;
    return shownPlace ? t('map:picker.zoomCloser') : t('map:picker.unmatched');
  }

  const disabledReason = getDisabledReason();
  const footer = (
    <>
      <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
        {disabledReason ?? t('map:picker.hint')}
      </Text>
      <Button
        icon="check"
        label={t('map:picker.confirm')}
        disabled={Boolean(disabledReason)}
        onPress={() => onConfirm(toManualPin(camera, shownPlace))}
      />
    </>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('map:picker.title')}
      onRequestClose={onClose}
    >
      <Screen scroll={false} title={t('map:picker.title')} onBack={onClose} footer={footer}>
        <MapView
          ref={mapRef}
          initialCamera={initialCamera}
          padding={NO_PADDING}
          onCameraChange={(nextCamera) => setCamera(nextCamera)}
          onPress={moveToPoint}
        />
        <View style={styles.pin}>
          <MarkerView kind="address" />
        </View>
        <Column gap="sm" style={styles.controls}>
          <IconButton
            variant="raised"
            icon="plus"
            label={t('map:picker.zoomIn')}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            variant="raised"
            icon="minus"
            label={t('map:picker.zoomOut')}
            onPress={() => changeZoom(-1)}
          />
          <IconButton
            variant="raised"
            icon="crosshairs-gps"
            label={t('map:location.use')}
            disabled={device.isLocating}
            onPress={moveToDevice}
          />
        </Column>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.search}
          contentContainerStyle={styles.searchContent}
        >
          <PlaceSearch
            hideLabel
            label={t('map:picker.search')}
            placeholder={t('map:picker.search')}
            near={shownPlace}
            onSelect={showPlace}
          >
            <LocationFailureNotice failure={device.failure} />
          </PlaceSearch>
        </ScrollView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
  controls: { position: 'absolute', right: spacing.lg, bottom: 40 },
  search: { flexGrow: 0 },
  searchContent: {
    paddingTop: HEADER_OVERLAP + spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
