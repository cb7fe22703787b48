import { listMilestones, LIVE_STATUSES, ROLES } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnOrderCard } from '../../components/orders/OwnOrderCard';
import { QueryView, Screen } from '../../components/common';
import { MilestoneGrid } from '../../components/progress/MilestoneGrid';
import { ProgressSummary } from '../../components/progress/ProgressSummary';
import { RoleProgress } from '../../components/progress/RoleProgress';
import { Section, SegmentedControl } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useMyOrders } from '../../hooks/orders/useMyOrders';
import { useProgress } from '../../hooks/useProgress';

export default function ProgressScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const [role, setRole] = useState(user.activeRole);
  const progressQuery = useProgress();
  const ordersQuery = useMyOrders();

  const progress = progressQuery.data?.[role];
  const milestones = progress && listMilestones(role, progress.bottles);
  const liveOrders = (ordersQuery.data?.orders ?? []).filter(
    (order) => order.role === role && LIVE_STATUSES.includes(order.status),
  );
  const roleOptions = ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }));

  return (
    <Screen
      title={t('common:tabs.Progress')}
      query={progressQuery}
      onRefresh={() => Promise.all([progressQuery.refetch(), ordersQuery.refetch()])}
      headerContent={
        <>
          <SegmentedControl
            onHeader
            label={t('progress:roleFilter')}
            options={roleOptions}
            value={role}
            onChange={setRole}
          />
          {progress && (
            <ProgressSummary role={role} bottles={progress.bottles} milestones={milestones} />
          )}
        </>
      }
    >
      <QueryView query={progressQuery}>
        {() => <RoleProgress role={role} progress={progress} />}
      </QueryView>
      {liveOrders.length > 0 && (
        <Section title={t('progress:currentOrders')}>
          {liveOrders.map((order) => (
            <OwnOrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      {progress && (
        <Section title={t('progress:milestones.title')}>
          <MilestoneGrid milestones={milestones} />
        </Section>
      )}
    </Screen>
  );
}
