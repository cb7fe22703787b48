import { CounterpartyCard } from '../door';
import { AddressCard } from './AddressCard';
import { HomeButton } from './HomeButton';
import { OrderLayout } from './OrderLayout';
import { OrderSummaryCard } from './OrderSummaryCard';

/** A picked-up or disputed order as its collector sees it. The next step is someone else's. */
export function CollectedOrder({ order, query }) {
  return (
    <OrderLayout order={order} query={query} footer={<HomeButton />}>
      <OrderSummaryCard order={order} />
      <CounterpartyCard order={order} />
      <AddressCard order={order} />
    </OrderLayout>
  );
}
