import { calculateCost, MAX_RELEASES, RELEASE_REASONS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useReleaseOrder } from '../../hooks/orders/useOrderActions';
import { ErrorNotice, OnlineButton } from '../common';
import { BottomSheet, RadioList, Text } from '../ui';

export function ReleaseSheet({ order, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isGuarded = useDoubleTapGuard();
  const [reason, setReason] = useState(null);
  const reservedBani = calculateCost(order.declaredCount);
  const release = useReleaseOrder({
    onSuccess() {
      onClose();
      // The user may have left the screen while the request was in flight.
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t('orders:release.done', { reservedBani }) });
    },
  });

  const options = RELEASE_REASONS.map((value) => ({
    value,
    label: t(`orders:release.reasons.${value}`),
  }));
  const footer = (
    <>
      <ErrorNotice error={release.error} />
      <OnlineButton
        variant="danger"
        label={t('orders:release.submit')}
        disabled={isGuarded}
        loading={release.isPending}
        onPress={() => release.mutate({ orderId: order.id, reason })}
      />
    </>
  );

  return (
    <BottomSheet visible title={t('orders:release.title')} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{t('orders:release.message', { reservedBani })}</Text>
      <RadioList
        label={t('orders:release.reason')}
        options={options}
        value={reason}
        onChange={setReason}
      />
      <Text variant="caption" color="textSecondary">
        {t('orders:release.limit', { max: MAX_RELEASES })}
      </Text>
    </BottomSheet>
  );
}
