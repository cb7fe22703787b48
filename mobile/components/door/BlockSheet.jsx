import { HELD_STATUSES } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockCounterparty } from '../../hooks/door/useTrust';
import { ErrorNotice, OnlineButton } from '../common';
import { BottomSheet, Button, Column, EmptyState, Notice } from '../ui';
import { ClaimPicker } from './ClaimPicker';
import { getCounterpartyRole, getDefaultClaimNumber } from './counterparty';
import { IconLine } from './IconLine';

const CONSEQUENCE_ICONS = {
  orders: 'eye-off-outline',
  messages: 'message-off-outline',
  undo: 'undo-variant',
};

function LiveOrderNotice({ order, claimNumber }) {
  const { t } = useTranslation();
  const isCurrentClaim = claimNumber === getDefaultClaimNumber(order);
  if (!order.role || !isCurrentClaim || !HELD_STATUSES.includes(order.status)) return null;
  return (
    <Notice
      tone="warning"
      title={t('door:block.orderContinues')}
      message={order.status === 'claimed' && t(`door:block.howToRelease.${order.role}`)}
    />
  );
}

/** Mount it to open it. A claim made while it is open does not change who is blocked. */
export function BlockSheet({ order, initialClaimNumber = getDefaultClaimNumber(order), onClose }) {
  const { t } = useTranslation();
  const [claimNumber, setClaimNumber] = useState(initialClaimNumber);
  const block = useBlockCounterparty();
  const sheetProps = {
    visible: true,
    title: t(`door:block.title.${getCounterpartyRole(order)}`),
    onClose,
  };

  if (block.isSuccess) {
    return (
      <BottomSheet
        {...sheetProps}
        footer={<Button label={t('common:actions.done')} onPress={onClose} />}
      >
        <EmptyState
          icon="shield-check-outline"
          title={t('door:block.doneTitle')}
          message={t('door:block.doneMessage')}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={block.error} />
          <OnlineButton
            variant="danger"
            label={t('door:block.confirm')}
            loading={block.isPending}
            onPress={() => block.mutate({ orderId: order.id, claimNumber })}
          />
        </>
      }
    >
      <ClaimPicker order={order} value={claimNumber} onChange={setClaimNumber} />
      <LiveOrderNotice order={order} claimNumber={claimNumber} />
      <Column>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <IconLine key={name} icon={icon} variant="body" color="text">
            {t(`door:block.consequences.${name}`)}
          </IconLine>
        ))}
      </Column>
    </BottomSheet>
  );
}
