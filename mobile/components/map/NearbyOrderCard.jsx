import {
  calculateAvailable,
  calculateCost,
  calculateDistanceKm,
  calculateProfit,
} from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useCollectorOrigin } from '../../hooks/map/useCollectorOrigin';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles';
import { OrderHints } from '../door';
import { OrderAge } from '../orders/RelativeTime';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';

/** An open order in public form, on the map and in the list. It opens the preview. */
export const NearbyOrderCard = memo(function NearbyOrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBottles, formatDistance } = useFormatters();
  const { origin } = useCollectorOrigin();
  const missingBani = calculateCost(order.declaredCount) - calculateAvailable(useSession().user);
  // The server measures from the centre of the search, which the user may have moved.
  const distanceKm = origin ? calculateDistanceKm(origin, order) : order.distanceKm;

  return (
    <Card
      testID="nearby-order"
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      style={styles.card}
    >
      <Column gap="none">
        <Row wrap gap="none" justify="space-between" style={styles.spread}>
          <Text variant="heading">{formatBottles(order.declaredCount)}</Text>
          <Text variant="label" color="primary">
            {t('map:card.profit', { profitBani: calculateProfit(order.declaredCount) })}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {order.areaText}
        </Text>
      </Column>
      <OrderHints order={order} />
      {missingBani > 0 && (
        <Chip tone="warning" icon="wallet-outline" label={t('map:card.missing', { missingBani })} />
      )}
      <Row gap="xs">
        <Icon name="near-me" size={18} color="primary" />
        <Row flex wrap gap="none" style={styles.spread}>
          <Text variant="label">{formatDistance(distanceKm)}</Text>
          <OrderAge order={order} />
        </Row>
        <Icon name="chevron-right" color="primary" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  spread: { columnGap: spacing.sm },
});
