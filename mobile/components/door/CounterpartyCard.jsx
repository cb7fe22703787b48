import { HELD_STATUSES } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Avatar, Chip, Column, CountBadge, Icon, ListCard, ListRow, Row, Text } from '../ui';
import { getCounterpartyRole } from './counterparty';

function Reputation({ counterparty: { completedPickupCount, ratingAverage } }) {
  const { t } = useTranslation();
  const pickupsLabel =
    completedPickupCount > 0
      ? t('door:counterparty.pickups', { count: completedPickupCount })
      : t('door:counterparty.newcomer');
  return (
    <Row wrap gap="xs">
      {ratingAverage !== null && (
        <Chip tone="warning" icon="star" label={t('door:counterparty.rating', { ratingAverage })} />
      )}
      <Chip label={pickupsLabel} />
    </Row>
  );
}

function MessagesRow({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = order.unreadMessageCount;
  return (
    <ListRow
      icon="message-text-outline"
      tone="info"
      title={t('door:messages.title')}
      subtitle={count > 0 ? t('door:messages.unread', { count }) : undefined}
      trailing={
        <Row gap="xs">
          <CountBadge count={count} />
          <Icon name="chevron-right" />
        </Row>
      }
      onPress={() => navigation.navigate('Messages', { orderId: order.id })}
    />
  );
}

/** The other party's name and record, and the way to their messages. */
export function CounterpartyCard({ order }) {
  const { t } = useTranslation();
  const { counterparty } = order;
  if (!counterparty) return null;
  return (
    <ListCard>
      <Row align="flex-start" style={styles.person}>
        <Avatar name={counterparty.displayName} />
        <Column flex gap="sm">
          <Column gap="none">
            <Text variant="caption" color="textSecondary">
              {t(`common:roles.${getCounterpartyRole(order)}`)}
            </Text>
            <Text variant="heading">
              {counterparty.displayName || t('door:counterparty.unnamed')}
            </Text>
          </Column>
          <Reputation counterparty={counterparty} />
        </Column>
      </Row>
      {HELD_STATUSES.includes(order.status) && <MessagesRow order={order} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ person: { padding: spacing.lg } });
