import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { calculateGain, getAttentionKind, getPayableCount } from '../../utils/orderFigures';
import { STATUS_STYLES, StatusChip } from '../common';
import { ClaimExpiry, OrderAge } from './RelativeTime';
import { Card, Column, Icon, LeadingTile, Row, Text } from '../ui';

function OrderTime({ order }) {
  const { formatDateTime } = useFormatters();
  if (order.status === 'open') return <OrderAge order={order} />;
  if (order.status === 'claimed' && order.role === 'collector') {
    return <ClaimExpiry order={order} />;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {formatDateTime(order.endedAt ?? order.pickedUpAt ?? order.claimedAt)}
    </Text>
  );
}

function AttentionRow({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = getAttentionKind(order);
  if (!kind) return null;
  return (
    <Row gap="sm" style={styles.attention}>
      <Icon name="bell-ring-outline" size={18} color="onAccent" />
      <Text flex variant="label" color="onAccent">
        {t(`orders:attention.${kind}`, { count: order.unreadMessageCount })}
      </Text>
      <Icon name="chevron-right" size={20} color="onAccent" />
    </Row>
  );
}

/** A row for one of the user's own orders, in either role. It opens the Order screen. */
export const OwnOrderCard = memo(function OwnOrderCard({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatBottles } = useFormatters();
  return (
    <Card testID="order-card" onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row align="flex-start">
        <LeadingTile icon="bottle-soda-classic-outline" tone={STATUS_STYLES[order.status].tone} />
        <Column flex gap="none">
          <Row wrap gap="none" justify="space-between" style={styles.spread}>
            <Text variant="heading">{formatBottles(getPayableCount(order))}</Text>
            {order.status !== 'cancelled' && (
              <Text variant="bodyStrong" color="primary">
                {t(`orders:card.gain.${order.role}`, { amountBani: calculateGain(order) })}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="textSecondary">
            {order.areaText}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs" justify="space-between" style={styles.spread}>
        <StatusChip status={order.status} />
        <OrderTime order={order} />
      </Row>
      <AttentionRow order={order} />
    </Card>
  );
});

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  spread: { columnGap: spacing.sm },
  attention: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
}));
