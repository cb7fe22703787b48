import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAreaText } from '../../hooks/map/usePlaces';
import { createStyleHook } from '../../styles';
import { getPlaceCamera } from '../../utils/addressPin';
import { StaticMap } from '../map/StaticMap';
import { Column, Icon, Notice, Row, Text } from '../ui';

function getPinStatus({ needsCheck, approximate }) {
  if (needsCheck) return 'needsCheck';
  return approximate ? 'approximate' : 'exact';
}

function AreaPreview({ addressText, pin }) {
  const { t } = useTranslation();
  const areaText = useAreaText(addressText, pin);
  if (!areaText) return null;
  return (
    <Row align="flex-start" gap="sm">
      <Icon name="shield-lock-outline" size={20} color="primary" />
      <Column flex gap="none">
        <Text variant="label">{t('map:address.area', { areaText })}</Text>
        <Text variant="caption" color="textSecondary">
          {t('map:address.privacy')}
        </Text>
      </Column>
    </Row>
  );
}

/** Shows where `pin` is, how far it can be trusted, and what collectors see before a claim. */
export function PinPreview({ addressText, pin, onAdjust }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = getPinStatus(pin);
  return (
    <>
      <View style={styles.frame}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => onAdjust()}>
          <StaticMap
            label={t('map:address.map')}
            height={140}
            maxZoom={getPlaceCamera(pin).zoom}
            markers={[{ id: 'address', kind: 'address', lat: pin.lat, lng: pin.lng }]}
            style={styles.square}
          />
        </Pressable>
        <Notice
          tone={status === 'exact' ? 'success' : 'warning'}
          icon={status === 'exact' ? 'map-marker-check-outline' : 'map-marker-question-outline'}
          message={t(`map:address.pin.${status}`)}
          action={{ label: t('map:address.movePin'), onPress: onAdjust }}
          style={styles.square}
        />
      </View>
      <AreaPreview addressText={addressText} pin={pin} />
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, borderWidth: 1, borderColor: colors.border },
  square: { borderRadius: 0 },
}));
