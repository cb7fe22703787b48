import { ENDED_STATUSES, LIVE_STATUSES } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getAttentionKind } from '../../utils/orderFigures';
import { OwnOrderCard } from '../orders/OwnOrderCard';
import { ListCard, ListRow, Section } from '../ui';
import { FirstOrderGuide } from './FirstOrderGuide';
import { NewOrderButton } from './NewOrderButton';

const RECENT_CARD_COUNT = 2;

const renderOrder = (order) => <OwnOrderCard key={order.id} order={order} />;

/** Lists the live `orders`, those that need the user's attention first. */
function listActiveOrders(orders) {
  const liveOrders = orders.filter((order) => LIVE_STATUSES.includes(order.status));
  return [
    ...liveOrders.filter((order) => getAttentionKind(order)),
    ...liveOrders.filter((order) => !getAttentionKind(order)),
  ];
}

function PostAgainCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBottles } = useFormatters();
  return (
    <ListCard>
      <ListRow
        icon="repeat"
        title={t('orders:postAgain')}
        subtitle={`${formatBottles(order.declaredCount)} · ${order.areaText}`}
        onPress={() => navigation.navigate('NewOrder', { repeatOrderId: order.id })}
      />
    </ListCard>
  );
}

/** The body of the recycler's Home. `orders` is the polled list, which holds both roles. */
export const HomeOrders = memo(function HomeOrders({ orders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postedOrders = orders.filter((order) => order.role === 'recycler');
  const activeOrders = listActiveOrders(postedOrders);
  const endedOrders = postedOrders.filter((order) => ENDED_STATUSES.includes(order.status));
  const historyAction = {
    label: t('orders:history.title'),
    onPress: () => navigation.navigate('History'),
  };

  if (postedOrders.length === 0) return <FirstOrderGuide />;

  return (
    <>
      {activeOrders.length > 0 && (
        <Section title={t('orders:home.active')}>{activeOrders.map(renderOrder)}</Section>
      )}
      <NewOrderButton />
      {endedOrders.length > 0 && (
        <>
          <PostAgainCard order={endedOrders[0]} />
          <Section title={t('orders:home.recent')} action={historyAction}>
            {endedOrders.slice(0, RECENT_CARD_COUNT).map(renderOrder)}
          </Section>
        </>
      )}
    </>
  );
});
