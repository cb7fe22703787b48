import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Card, Column, LeadingTile, Row, Text } from '../ui';
import { getCategory } from './categories';

export const NotificationCard = memo(function NotificationCard({ notification, now, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const styles = useStyles();
  const { text, read, createdAt } = notification;
  const { name, icon, tone } = getCategory(notification);
  const age = formatRelativeTime(createdAt, now);
  const title = t(`notifications:categories.${name}`);
  const description = `${title}, ${age}. ${text}`;

  return (
    <Card
      aria-label={read ? description : t('notifications:unreadLabel', { description })}
      onPress={() => onPress(notification)}
      style={[styles.card, !read && styles.unreadCard]}
    >
      <Row>
        <LeadingTile round size={40} icon={icon} tone={tone} />
        <Column flex gap="none">
          <Text variant={read ? 'body' : 'bodyStrong'}>{title} </Text>
          <Text variant="small" color="textSecondary">
            {age}
          </Text>
        </Column>
        {!read && <View style={styles.unreadDot} />}
      </Row>
      <Text variant="caption" color={read ? 'textSecondary' : 'text'}>
        {text}
      </Text>
    </Card>
  );
});

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: { gap: spacing.sm },
  unreadCard: { borderColor: colors.brandMuted },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
