import { ACTUAL_COUNT_RANGE, canTransition, parseBottleCount } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountDraft } from '../../hooks/orders/useCountDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OnlineButton } from '../common';
import { CounterpartyCard, DoorDetailsCard } from '../door';
import { Notice } from '../ui';
import { ActionBar } from './ActionBar';
import { AddressCard } from './AddressCard';
import { CountTogetherNotice } from './CountTogetherNotice';
import { NavigateButton } from './NavigateButton';
import { OrderLayout } from './OrderLayout';
import { OrderSummaryCard } from './OrderSummaryCard';
import { PickupSheet } from './PickupSheet';
import { ReleaseSheet } from './ReleaseSheet';

/** Offers to keep a count while offline, and afterwards shows that it has not been sent. */
function CountDraftNotice({ order, onOpen }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draftText] = useCountDraft(order);
  const { value: draftCount } = parseBottleCount(draftText ?? '', ACTUAL_COUNT_RANGE);

  if (draftCount) {
    const label = isOnline ? t('orders:draft.send') : t('orders:draft.change');
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title={t('orders:draft.title', { draftCount })}
        message={t('orders:draft.message')}
        action={{ label, onPress: onOpen }}
      />
    );
  }
  if (isOnline) return null;
  return (
    <Notice
      icon="pencil-outline"
      message={t('orders:draft.offer')}
      action={{ label: t('orders:draft.create'), onPress: onOpen }}
    />
  );
}

/** A claimed order as its collector sees it. */
export function ClaimedOrder({ order, query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState(null);
  const openPickupSheet = () => setOpenSheet('pickup');
  const openReleaseSheet = () => setOpenSheet('release');
  const closeSheet = () => setOpenSheet(null);

  const footer = (
    <ActionBar message={!isOnline && t('orders:pickup.offline')}>
      <NavigateButton order={order} />
      <OnlineButton
        label={t('orders:pickup.open')}
        offlineReason={null}
        onPress={openPickupSheet}
      />
    </ActionBar>
  );

  return (
    <>
      <OrderLayout order={order} query={query} footer={footer}>
        {order.releaseRequested && (
          <Notice
            role="alert"
            tone="warning"
            icon="hand-back-left-outline"
            title={t('orders:releaseRequest.received')}
            action={{ label: t('orders:releaseRequest.respond'), onPress: openReleaseSheet }}
          />
        )}
        <AddressCard order={order} />
        <CountDraftNotice order={order} onOpen={openPickupSheet} />
        <DoorDetailsCard order={order} />
        <CounterpartyCard order={order} />
        <OrderSummaryCard order={order} />
        <CountTogetherNotice order={order} />
        {canTransition(order, 'release') && (
          <OnlineButton
            variant="dangerText"
            icon="undo-variant"
            label={t('orders:release.open')}
            onPress={openReleaseSheet}
          />
        )}
      </OrderLayout>
      {openSheet === 'pickup' && <PickupSheet order={order} onClose={closeSheet} />}
      {openSheet === 'release' && <ReleaseSheet order={order} onClose={closeSheet} />}
    </>
  );
}
