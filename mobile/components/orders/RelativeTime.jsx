import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui';

/** How long ago `order` was posted. Other props go to Text. */
export function OrderAge({ order, ...textProps }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  // The device's clock can be behind the server's.
  const now = Math.max(useNow(), Date.parse(order.createdAt));
  return (
    <Text variant="caption" color="textSecondary" {...textProps}>
      {t('orders:time.posted', { age: formatRelativeTime(order.createdAt, now) })}
    </Text>
  );
}

/** How long the collector of a claimed `order` has left to pick it up. Other props go to Text. */
export function ClaimExpiry({ order, ...textProps }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useNow();
  return (
    <Text variant="caption" color="textSecondary" {...textProps}>
      {Date.parse(order.deadlineAt) > now
        ? t('orders:time.expires', { timeLeft: formatRelativeTime(order.deadlineAt, now) })
        : t('orders:time.overdue')}
    </Text>
  );
}
