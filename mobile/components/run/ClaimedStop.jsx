import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePickupHoursFormatter } from '../../hooks/usePickupHoursFormatter';
import { OrderHints } from '../door';
import { IconLine } from '../door/IconLine';
import { NavigateButton } from '../orders/NavigateButton';
import { ClaimExpiry } from '../orders/RelativeTime';
import { Button, Card, Column, Notice, Row } from '../ui';
import { StopHeading } from './StopHeading';

export function ClaimedStop({ number, order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatPickupHours = usePickupHoursFormatter();
  const { id: orderId, pickupHours, releaseRequested, unreadMessageCount } = order;

  return (
    <Card role="group" aria-label={t('door:run.stop', { number })}>
      <StopHeading number={number} order={order} />
      <OrderHints order={order} />
      <Column gap="xs">
        {pickupHours && <IconLine icon="clock-outline">{formatPickupHours(pickupHours)}</IconLine>}
        <IconLine icon="timer-sand">
          <ClaimExpiry order={order} />
        </IconLine>
      </Column>
      {releaseRequested && <Notice tone="warning" message={t('door:run.releaseRequested')} />}
      {unreadMessageCount > 0 && (
        <Button
          compact
          variant="secondary"
          icon="message-badge-outline"
          label={t('door:messages.unread', { count: unreadMessageCount })}
          onPress={() => navigation.navigate('Messages', { orderId })}
        />
      )}
      <Row wrap gap="sm">
        <NavigateButton
          compact
          order={order}
          variant={number === 1 ? 'primary' : 'secondary'}
          style={styles.action}
        />
        <Button
          compact
          variant="secondary"
          label={t('door:run.openOrder')}
          onPress={() => navigation.navigate('Order', { orderId })}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
