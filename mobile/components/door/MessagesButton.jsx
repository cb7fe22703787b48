import { HELD_STATUSES } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrefetchUnreadMessages } from '../../hooks/door/useMessages';
import { IconButton } from '../ui';

/** A header button that opens an order's messages, and keeps their unread count in view. */
export function MessagesButton({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePrefetchUnreadMessages(order);
  const count = order.unreadMessageCount;
  if (!order.role || !HELD_STATUSES.includes(order.status)) return null;
  return (
    <IconButton
      variant="onHeader"
      icon="message-text-outline"
      label={count > 0 ? t('door:messages.unread', { count }) : t('door:messages.write')}
      badgeCount={count}
      onPress={() => navigation.navigate('Messages', { orderId: order.id })}
    />
  );
}
