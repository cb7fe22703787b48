import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, EmptyState, StatGrid, StatTile } from '../ui';
import { WeeklyChart } from './WeeklyChart';

/** The totals and the weekly chart of one role, or a hint while it has no completed order. */
export function RoleProgress({ role, progress }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const incomeBani = role === 'recycler' ? progress.earnedBani : progress.profitBani;
  return (
    <>
      <StatGrid>
        <StatTile
          icon="cash-multiple"
          value={formatMoney(incomeBani)}
          label={t(`progress:income.${role}`)}
        />
        <StatTile
          icon="check-decagram-outline"
          tone="info"
          value={formatNumber(progress.completedOrderCount)}
          label={t('progress:completedOrders')}
        />
      </StatGrid>
      {progress.completedOrderCount > 0 ? (
        <WeeklyChart key={role} weeks={progress.weeks} />
      ) : (
        <Card>
          <EmptyState
            icon="chart-bar"
            title={t('progress:empty.title')}
            message={t(`progress:empty.${role}`)}
          />
        </Card>
      )}
    </>
  );
}
