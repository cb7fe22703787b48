import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrefetchUnreadMessages } from '../../hooks/door/useMessages';
import { usePickupHoursFormatter } from '../../hooks/door/usePickupHoursFormatter';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { OrderHints } from '../door';
import { IconLine } from '../door/IconLine';
import { NavigateButton } from '../orders/NavigateButton';
import { ClaimExpiry } from '../orders/RelativeTime';
import { Button, Card, Column, Icon, InlineIcon, Notice, Row, Text, Touchable } from '../ui';
import { StopHeading } from './StopHeading';

function UnreadMessagesLink({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  usePrefetchUnreadMessages(order);
  return (
    <Touchable
      onPress={() => navigation.navigate('Messages', { orderId: order.id })}
      style={styles.unread}
    >
      <Icon name="message-text-outline" size={20} color="onAccent" />
      <Text flex variant="label" color="onAccent">
        {t('door:messages.unread', { count: order.unreadMessageCount })}
      </Text>
      <Icon name="chevron-right" size={20} color="onAccent" />
    </Touchable>
  );
}

export function ClaimedStop({ number, order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const formatPickupHours = usePickupHoursFormatter();
  const { id: orderId, pickupHours, releaseRequested, unreadMessageCount } = order;

  return (
    <Card role="group" aria-label={t('door:run.stop', { number })}>
      <StopHeading number={number} order={order} />
      <OrderHints order={order} />
      <Column gap="xs">
        {pickupHours && <IconLine icon="clock-outline">{formatPickupHours(pickupHours)}</IconLine>}
        <Row gap="sm">
          <InlineIcon name="timer-sand" size={20} />
          <ClaimExpiry flex order={order} />
        </Row>
      </Column>
      {releaseRequested && <Notice tone="warning" message={t('door:run.releaseRequested')} />}
      {unreadMessageCount > 0 && <UnreadMessagesLink order={order} />}
      <Row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          label={t('door:run.openOrder')}
          onPress={() => navigation.navigate('Order', { orderId })}
          style={styles.action}
        />
        <NavigateButton
          compact
          order={order}
          variant={number === 1 ? 'primary' : 'secondary'}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  action: { flexGrow: 1 },
  unread: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
}));
