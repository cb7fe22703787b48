import { calculateCost } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateGain } from '../../utils/orderFigures';
import { StatusChip } from '../common';
import { OrderHints } from '../door';
import { Card, Column, Divider, Row, Text, ValueRow } from '../ui';
import { OrderAge } from './RelativeTime';
import { SettlementCapNotice } from './SettlementCapNotice';

/** The count, status and money of a live order, from the side of the user's role in it. */
export function OrderSummaryCard({ order }) {
  const { t } = useTranslation();
  const { formatBottles, formatMoney } = useFormatters();
  const { role, declaredCount, actualCount, confirmedCount } = order;
  return (
    <Card testID="order-summary">
      <Column gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="title">{formatBottles(declaredCount)}</Text>
          <StatusChip status={order.status} />
        </Row>
        <OrderAge order={order} />
      </Column>
      <OrderHints order={order} />
      <Divider />
      {actualCount !== null && (
        <ValueRow label={t('orders:figures.collectorCount')} value={formatBottles(actualCount)} />
      )}
      {confirmedCount !== null && (
        <ValueRow label={t('orders:figures.recyclerCount')} value={formatBottles(confirmedCount)} />
      )}
      {role === 'collector' && (
        <ValueRow
          label={t('orders:figures.reserved')}
          value={formatMoney(calculateCost(declaredCount))}
        />
      )}
      <ValueRow
        strong
        color="primary"
        label={t(`orders:figures.gain.${role}`)}
        value={formatMoney(calculateGain(order))}
      />
      <SettlementCapNotice order={order} count={actualCount} />
    </Card>
  );
}
