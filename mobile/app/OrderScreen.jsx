import { canTransition, ENDED_STATUSES } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../components/common';
import { ClaimedOrder } from '../components/orders/ClaimedOrder';
import { CollectedOrder } from '../components/orders/CollectedOrder';
import { EndedOrder } from '../components/orders/EndedOrder';
import { HandoverOrder } from '../components/orders/HandoverOrder';
import { OrderPreview } from '../components/orders/OrderPreview';
import { PostedOrder } from '../components/orders/PostedOrder';
import { UnavailableOrder } from '../components/orders/UnavailableOrder';
import { useOrder } from '../hooks/orders/useOrder';

/** Returns the component that shows `order` to its recycler or its collector. */
function selectPartyView(order) {
  if (ENDED_STATUSES.includes(order.status)) return EndedOrder;
  if (canTransition(order, 'pickup')) return ClaimedOrder;
  if (canTransition(order, 'confirm')) return HandoverOrder;
  return order.role === 'recycler' ? PostedOrder : CollectedOrder;
}

function OrderContent({ orderId }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  const [wasCollector, setWasCollector] = useState(false);
  if (order?.role === 'collector' && !wasCollector) setWasCollector(true);

  if (order && !order.role) {
    return <OrderPreview order={order} query={query} hasClaimEnded={wasCollector} />;
  }
  if (query.isUnavailable) {
    return <UnavailableOrder code={wasCollector ? 'claim_ended' : 'order_not_found'} />;
  }
  if (!order) {
    return (
      <Screen title={t('orders:title')}>
        <QueryView query={query} />
      </Screen>
    );
  }
  const PartyView = selectPartyView(order);
  return <PartyView order={order} query={query} />;
}

export default function OrderScreen({ route: { params } }) {
  // Opening another order from this screen changes only the params.
  return <OrderContent key={params.orderId} orderId={params.orderId} />;
}
