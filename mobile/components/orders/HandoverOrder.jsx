import {
  calculateSettlement,
  canTransition,
  CONFIRMED_COUNT_RANGE,
  getConfirmationAction,
} from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountForm } from '../../hooks/orders/useCountForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useConfirmOrder } from '../../hooks/orders/useOrderActions';
import { playErrorHaptic, playSuccessHaptic } from '../../services/device/haptics';
import { ConfirmDialog, OnlineButton, StatusChip } from '../common';
import { CounterpartyCard } from '../door';
import { Button, Card, Column, Divider, Notice, Row, Text, ValueRow } from '../ui';
import { ActionBar } from './ActionBar';
import { AddressCard } from './AddressCard';
import { CountField } from './CountField';
import { OrderLayout } from './OrderLayout';
import { ProblemSheet } from './ProblemSheet';
import { SettlementCapNotice } from './SettlementCapNotice';

function HandoverCard({ order, fieldProps, isLowered }) {
  const { t } = useTranslation();
  const { formatBottles, formatMoney } = useFormatters();
  const { declaredCount, actualCount } = order;
  const { rewardBani } = calculateSettlement(declaredCount, actualCount);
  return (
    <Card testID="order-summary">
      <Column gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="title">{formatBottles(actualCount)}</Text>
          <StatusChip status={order.status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('orders:handover.recorded', { declaredCount })}
        </Text>
      </Column>
      <Divider />
      <CountField label={t('orders:handover.count')} {...fieldProps} />
      {isLowered ? (
        <Notice tone="warning" message={t('orders:handover.lowered')} />
      ) : (
        <ValueRow
          strong
          color="primary"
          label={t('orders:handover.reward')}
          value={formatMoney(rewardBani)}
        />
      )}
      <SettlementCapNotice order={order} count={actualCount} />
    </Card>
  );
}

/** A picked-up order as its recycler sees it: confirm the count, lower it, or report a problem. */
export function HandoverOrder({ order, query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const confirmation = useConfirmOrder({ onSuccess: playSuccessHaptic, onError: playErrorHaptic });
  const { count, fieldProps, handleSubmit } = useCountForm(order, {
    defaultCount: order.actualCount,
    range: { ...CONFIRMED_COUNT_RANGE, max: order.actualCount },
  });
  const isLowered = count !== undefined && getConfirmationAction(order, count) === 'dispute';
  const sendCount = () => confirmation.mutate({ orderId: order.id, count });
  const openWarning = () => setOpenModal('warning');

  const footer = (
    <ActionBar
      error={openModal ? null : confirmation.error}
      message={!isOnline && t('orders:handover.offline')}
    >
      <OnlineButton
        icon="check"
        label={t('orders:handover.submit')}
        offlineReason={null}
        loading={confirmation.isPending}
        onPress={handleSubmit(isLowered ? openWarning : sendCount)}
      />
    </ActionBar>
  );

  return (
    <>
      <OrderLayout order={order} query={query} footer={footer}>
        <HandoverCard order={order} fieldProps={fieldProps} isLowered={isLowered} />
        {canTransition(order, 'dispute') && (
          <Card>
            <Text variant="caption" color="textSecondary" align="center">
              {t('orders:problem.hint')}
            </Text>
            <Button
              compact
              variant="secondary"
              label={t('orders:problem.title')}
              onPress={() => setOpenModal('problem')}
            />
          </Card>
        )}
        <CounterpartyCard order={order} />
        <AddressCard order={order} />
      </OrderLayout>
      {openModal === 'warning' && (
        <ConfirmDialog
          visible
          destructive
          icon="scale-unbalanced"
          title={t('orders:handover.warning.title')}
          message={t('orders:handover.warning.message', {
            actualCount: order.actualCount,
            confirmedCount: count,
          })}
          confirmLabel={t('orders:handover.warning.submit')}
          cancelLabel={t('orders:handover.warning.dismiss')}
          mutation={confirmation}
          onConfirm={sendCount}
          onCancel={closeModal}
        />
      )}
      <ProblemSheet order={order} visible={openModal === 'problem'} onClose={closeModal} />
    </>
  );
}
