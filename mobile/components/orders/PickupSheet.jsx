import { ACTUAL_COUNT_RANGE, calculateSettlement } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useCountForm } from '../../hooks/orders/useCountForm';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePickUpOrder } from '../../hooks/orders/useOrderActions';
import { playErrorHaptic, playSuccessHaptic } from '../../services/device/haptics';
import { BottomSheet, Button, Column, Text, ValueRow } from '../ui';
import { ActionBar } from './ActionBar';
import { CountField } from './CountField';
import { SettlementCapNotice } from './SettlementCapNotice';

function PickupCost({ order, count }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { costBani, refundBani } = calculateSettlement(order.declaredCount, count);
  return (
    <Column gap="sm">
      <ValueRow strong label={t('orders:pickup.cost')} value={formatMoney(costBani)} />
      {refundBani > 0 && (
        <ValueRow label={t('orders:pickup.refund')} value={formatMoney(refundBani)} />
      )}
      <SettlementCapNotice order={order} count={count} />
    </Column>
  );
}

/** Asks the collector for the actual count. Offline, it keeps the count on the phone instead. */
export function PickupSheet({ order, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isGuarded = useDoubleTapGuard();
  const pickup = usePickUpOrder({ onSuccess: playSuccessHaptic, onError: playErrorHaptic });
  const { count, fieldProps, handleSubmit } = useCountForm(order, {
    defaultCount: order.declaredCount,
    range: ACTUAL_COUNT_RANGE,
  });

  const footer = isOnline ? (
    <ActionBar error={pickup.error}>
      <Button
        label={t('orders:pickup.submit')}
        disabled={isGuarded}
        loading={pickup.isPending}
        onPress={handleSubmit((actualCount) => pickup.mutate({ orderId: order.id, actualCount }))}
      />
    </ActionBar>
  ) : (
    <ActionBar message={t('orders:draft.offline')}>
      <Button label={t('orders:draft.keep')} onPress={handleSubmit(onClose)} />
    </ActionBar>
  );

  return (
    <BottomSheet visible title={t('orders:pickup.title')} footer={footer} onClose={onClose}>
      <CountField label={t('orders:pickup.count')} {...fieldProps} />
      {count !== undefined && <PickupCost order={order} count={count} />}
      <Text variant="caption" color="textSecondary">
        {t('orders:pickup.advice')}
      </Text>
    </BottomSheet>
  );
}
