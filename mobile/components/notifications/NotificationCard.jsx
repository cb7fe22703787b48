import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { STATUS_STYLES } from '../common';
import { Card, Column, IconTile, Row, Text } from '../ui';

const REOPENED_STYLE = { icon: 'undo-variant', tone: 'warning' };
const REMINDER_STYLE = { icon: 'alarm', tone: 'warning' };
const SECURITY_STYLE = { icon: 'shield-alert-outline', tone: 'warning' };
const ORDER_STYLE = { icon: 'bell-outline', tone: 'info' };
const WALLET_STYLE = { icon: 'wallet-outline', tone: 'neutral' };

const STYLES_BY_KIND = {
  claimed: STATUS_STYLES.claimed,
  picked_up: STATUS_STYLES.picked_up,
  confirmed: STATUS_STYLES.completed,
  auto_completed: STATUS_STYLES.completed,
  resolved: STATUS_STYLES.completed,
  disputed: STATUS_STYLES.disputed,
  voided: STATUS_STYLES.cancelled,
  released: REOPENED_STYLE,
  release_requested: REOPENED_STYLE,
  expired: REOPENED_STYLE,
  pickup_reminder: REMINDER_STYLE,
  confirmation_reminder: REMINDER_STYLE,
  still_available: REMINDER_STYLE,
  message: { icon: 'message-text-outline', tone: 'info' },
  iban_changed: SECURITY_STYLE,
  provider_linked: SECURITY_STYLE,
};

export const NotificationCard = memo(function NotificationCard({ notification, now, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const styles = useStyles();
  const { kind, orderId, text, read, createdAt } = notification;
  const age = formatRelativeTime(createdAt, now);
  const iconStyle = STYLES_BY_KIND[kind] ?? (orderId ? ORDER_STYLE : WALLET_STYLE);
  const description = `${text} ${age}`;

  return (
    <Card
      aria-label={read ? description : t('notifications:unreadLabel', { description })}
      onPress={() => onPress(notification)}
      style={!read && styles.unreadCard}
    >
      <Row align="flex-start">
        <IconTile round size={40} {...iconStyle} />
        <Column flex gap="xs">
          <Text color={read ? 'textSecondary' : 'text'}>{text}</Text>
          <Row gap="sm">
            {!read && <View style={styles.unreadDot} />}
            <Text
              flex
              variant={read ? 'small' : 'smallStrong'}
              color={read ? 'textSecondary' : 'primary'}
            >
              {age}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const useStyles = createStyleHook(({ colors, radii }) => ({
  unreadCard: { borderColor: colors.brandMuted },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
