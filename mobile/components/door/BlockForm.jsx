import { HELD_STATUSES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useBlockCounterparty } from '../../hooks/useTrust';
import { ErrorNotice, OnlineButton } from '../common';
import { Button, Column, EmptyState, Notice } from '../ui';
import { getDefaultClaimNumber } from './ClaimPicker';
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

export function BlockForm({ order, claimNumber, claimPicker, onClose }) {
  const { t } = useTranslation();
  const block = useBlockCounterparty();

  if (block.isSuccess) {
    return (
      <Column gap="xs">
        <EmptyState
          icon="shield-check-outline"
          title={t('door:block.doneTitle')}
          message={t('door:block.doneMessage')}
        />
        <Button label={t('common:actions.done')} onPress={onClose} />
      </Column>
    );
  }

  return (
    <>
      {claimPicker}
      <Column>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <IconLine key={name} icon={icon} variant="body" color="text">
            {t(`door:block.consequences.${name}`)}
          </IconLine>
        ))}
      </Column>
      <LiveOrderNotice order={order} claimNumber={claimNumber} />
      <ErrorNotice error={block.error} />
      <OnlineButton
        variant="danger"
        label={t('door:block.confirm')}
        loading={block.isPending}
        onPress={() => block.mutate({ orderId: order.id, claimNumber })}
      />
    </>
  );
}
