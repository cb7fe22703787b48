import { canTransition } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OnlineButton } from '../common';
import { CounterpartyCard, DoorDetailsCard } from '../door';
import { Button, Notice } from '../ui';
import { ActionBar } from './ActionBar';
import { AddressCard } from './AddressCard';
import { CountTogetherNotice } from './CountTogetherNotice';
import { CancelDialog, ReleaseRequestDialog } from './OrderDialogs';
import { OrderLayout } from './OrderLayout';
import { OrderSummaryCard } from './OrderSummaryCard';
import { QuestionCard } from './QuestionCard';

/** An open, claimed or disputed order as its recycler sees it. */
export function PostedOrder({ order, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // A dialog belongs to one version of the order, so a change of status closes it.
  const [dialog, setDialog] = useState(null);
  const openDialog = (fields) => setDialog({ ...fields, version: order.version });
  const isDialogOpen = dialog?.version === order.version;
  const dialogProps = { order, isReported: dialog?.isReported, onClose: () => setDialog(null) };

  const canCancel = canTransition(order, 'cancel');
  const isClaimed = order.status === 'claimed';
  const canRequestRelease = isClaimed && !order.releaseRequested;

  const footer = canCancel && (
    <ActionBar message={!isOnline && t('common:offline.actionDisabled')}>
      <Button
        variant="dangerText"
        label={t('orders:cancel.open')}
        disabled={!isOnline}
        onPress={openDialog}
      />
      {!order.pendingQuestion && (
        <Button label={t('common:actions.done')} onPress={() => navigation.popToTop()} />
      )}
    </ActionBar>
  );

  return (
    <>
      <OrderLayout order={order} query={query} footer={footer}>
        {order.pendingQuestion && <QuestionCard order={order} onBottlesGone={openDialog} />}
        {order.releaseRequested && (
          <Notice
            tone="warning"
            icon="hand-back-left-outline"
            title={t('orders:releaseRequest.sentTitle')}
            message={t('orders:releaseRequest.sentMessage')}
          />
        )}
        <CounterpartyCard order={order} />
        <OrderSummaryCard order={order} />
        {isClaimed && <CountTogetherNotice order={order} />}
        <AddressCard order={order} />
        <DoorDetailsCard order={order} />
        {canRequestRelease && (
          <OnlineButton
            variant="dangerText"
            label={t('orders:releaseRequest.open')}
            onPress={openDialog}
          />
        )}
      </OrderLayout>
      {isDialogOpen && canCancel && <CancelDialog {...dialogProps} />}
      {isDialogOpen && canRequestRelease && <ReleaseRequestDialog {...dialogProps} />}
    </>
  );
}
