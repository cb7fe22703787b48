import { HELD_STATUSES } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useMyOrders } from '../../hooks/orders/useMyOrders';
import { createStyleHook } from '../../styles';
import { getAttentionKind, getPayableCount } from '../../utils/orderFigures';
import { STATUS_STYLES } from '../common';
import { Column, Icon, IconTile, Text, Touchable } from '../ui';

const TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };
const COMPACT_TEXT_PROPS = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

const ClaimTile = memo(function ClaimTile({ order, compact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatBottles } = useFormatters();
  const textProps = compact ? COMPACT_TEXT_PROPS : TEXT_PROPS;
  const attentionKind = getAttentionKind(order);
  return (
    <Touchable
      testID="claim-tile"
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      style={styles.tile}
    >
      <IconTile round size={36} {...STATUS_STYLES[order.status]} />
      <Column gap="none" style={styles.labels}>
        <Text variant="label" {...textProps}>
          {`${t(`common:status.${order.status}`)} · ${formatBottles(getPayableCount(order))}`}
        </Text>
        {attentionKind ? (
          <Text variant="smallStrong" tone="warning" {...textProps}>
            {t(`orders:attention.${attentionKind}`, { count: order.unreadMessageCount })}
          </Text>
        ) : (
          <Text variant="small" color="textSecondary" {...textProps}>
            {order.areaText}
          </Text>
        )}
      </Column>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
});

/**
 * The collector's unfinished orders in a horizontal strip, those still to pick up first.
 * `compact` truncates the text, for a strip that covers the map.
 */
export function ClaimsStrip({ compact = false, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const orders = useMyOrders().data?.orders ?? [];
  const claims = HELD_STATUSES.flatMap((status) =>
    orders.filter((order) => order.role === 'collector' && order.status === status),
  );
  if (claims.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('orders:claims.label')}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      {claims.map((order) => (
        <ClaimTile key={order.id} order={order} compact={compact} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tile: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  labels: { flexShrink: 1 },
}));
