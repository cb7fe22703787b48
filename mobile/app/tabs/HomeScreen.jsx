import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { HomeOrders } from '../../components/home/HomeOrders';
import { HomeTotals } from '../../components/home/HomeTotals';
import { useMyOrders } from '../../hooks/orders/useMyOrders';
import { useProgress } from '../../hooks/useProgress';

export default function HomeScreen() {
  const { t } = useTranslation();
  const ordersQuery = useMyOrders();
  const progressQuery = useProgress();
  return (
    <Screen
      title={t('common:tabs.Home')}
      query={ordersQuery}
      onRefresh={() => Promise.all([ordersQuery.refetch(), progressQuery.refetch()])}
      headerContent={<HomeTotals totals={progressQuery.data?.recycler} />}
    >
      <QueryView query={ordersQuery}>{({ orders }) => <HomeOrders orders={orders} />}</QueryView>
    </Screen>
  );
}
