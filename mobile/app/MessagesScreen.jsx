import { canSendMessages, HELD_STATUSES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../components/common';
import { MessageComposer } from '../components/messages/MessageComposer';
import { MessageThread } from '../components/messages/MessageThread';
import { EmptyState, IconButton, Notice } from '../components/ui';
import { useCallPhone } from '../hooks/door/useCallPhone';
import { useMarkMessagesRead, useMessages } from '../hooks/door/useMessages';
import { useMyOrders } from '../hooks/orders/useMyOrders';
import { formatPhone } from '../utils/formatPhone';

function CallButton({ order }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const phone = order.doorDetails?.phone;
  if (!phone || order.role !== 'collector') return null;
  return (
    <IconButton
      variant="onHeader"
      icon="phone-outline"
      label={t('door:details.call', { phone: formatPhone(phone) })}
      onPress={() => callPhone(phone)}
    />
  );
}

function Conversation({ order }) {
  const { t } = useTranslation();
  const query = useMessages(order.id);
  useMarkMessagesRead(order.id, query.data?.messages);
  const counterpartyName = order.counterparty.displayName || t('door:counterparty.unnamed');
  const canSend = canSendMessages(order) && query.data?.canSend !== false;

  return (
    <Screen
      scroll={false}
      title={t('door:messages.title')}
      subtitle={counterpartyName}
      query={query}
      headerRight={<CallButton order={order} />}
      footer={
        canSend ? (
          <MessageComposer order={order} />
        ) : (
          <Notice tone="neutral" icon="lock-outline" message={t('errors:messages_closed')} />
        )
      }
    >
      <MessageThread query={query} counterpartyName={counterpartyName} />
    </Screen>
  );
}

export default function MessagesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const ordersQuery = useMyOrders();
  const order = ordersQuery.data?.orders.find(({ id }) => id === orderId);
  if (HELD_STATUSES.includes(order?.status)) {
    // The key keeps a draft meant for one collector from reaching the next.
    return <Conversation key={`${orderId}/${order.collectorId}`} order={order} />;
  }

  return (
    <Screen title={t('door:messages.title')} query={ordersQuery}>
      <QueryView query={ordersQuery}>
        {() => (
          <EmptyState
            icon="message-lock-outline"
            tone="neutral"
            title={t('door:messages.endedTitle')}
            message={t('door:messages.endedMessage')}
            action={{
              label: t('door:messages.openOrder'),
              onPress: () => navigation.popTo('Order', { orderId }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
