import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../styles';
import { StaticMap } from '../map/StaticMap';
import { Card, Chip, Column, LeadingTile, Row, Text } from '../ui';

/** The exact address and the note of an order whose address the user may see. */
export function AddressCard({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isAwaitingPickup = order.pickedUpAt === null;
  return (
    <Card>
      <Row align="flex-start">
        <LeadingTile icon="map-marker-outline" />
        <Column accessible flex gap="none">
          <Text variant="caption" color="textSecondary">
            {t('orders:address.title')}
          </Text>
          <Text selectable variant="bodyStrong">
            {order.addressText}
          </Text>
        </Column>
      </Row>
      {Boolean(order.note) && (
        <Column accessible gap="none" style={styles.note}>
          <Text variant="caption" color="textSecondary">
            {t('orders:address.note')}
          </Text>
          <Text>{order.note}</Text>
        </Column>
      )}
      {isAwaitingPickup && isOnline && (
        <StaticMap
          height={132}
          label={t('orders:address.map')}
          markers={[{ id: order.id, kind: 'address', lat: order.lat, lng: order.lng }]}
        />
      )}
      {isAwaitingPickup && order.approximate && (
        <Chip icon="map-marker-question-outline" label={t('orders:address.approximate')} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  note: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.fill },
}));
