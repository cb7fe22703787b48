import { ENDED_STATUSES, ROLES } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnOrderCard } from '../components/orders/OwnOrderCard';
import { PagedList, Screen } from '../components/common';
import { ChoiceChips, EmptyState, SegmentedControl } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { useOrderHistory } from '../hooks/orders/useOrderHistory';

const getOrders = (page) => page.orders;
const renderOrder = ({ item }) => <OwnOrderCard order={item} />;

export default function HistoryScreen() {
  const { t } = useTranslation();
  const [role, setRole] = useState(useSession().user.activeRole);
  const [status, setStatus] = useState(null);
  const query = useOrderHistory({ role, status });

  const roleFilter = (
    <SegmentedControl
      onHeader
      label={t('orders:history.roleFilter')}
      options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
      value={role}
      onChange={setRole}
    />
  );
  const statusFilter = (
    <ChoiceChips
      label={t('orders:history.statusFilter')}
      options={[null, ...ENDED_STATUSES].map((value) => ({
        value,
        label: t(`orders:history.statuses.${value ?? 'all'}`),
      }))}
      value={status}
      onChange={setStatus}
    />
  );
  const emptyState = (
    <EmptyState
      icon="history"
      title={t(`orders:history.emptyTitle.${status ?? 'all'}`)}
      message={t(`orders:history.emptyMessage.${status ? 'filtered' : role}`)}
    />
  );

  return (
    <Screen scroll={false} title={t('orders:history.title')} query={query}>
      <PagedList
        query={query}
        getItems={getOrders}
        renderItem={renderOrder}
        headerContent={roleFilter}
        header={statusFilter}
        empty={emptyState}
      />
    </Screen>
  );
}
