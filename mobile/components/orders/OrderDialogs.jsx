import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { useCancelOrder, useRequestRelease } from '../../hooks/orders/useOrderActions';
import { ConfirmDialog } from '../common';
import { Notice } from '../ui';

function ReportedNotice() {
  const { t } = useTranslation();
  return <Notice tone="success" message={t('orders:question.reported')} />;
}

/** `isReported` is true when the recycler has just reported that the bottles were taken. */
export function CancelDialog({ order, isReported, onClose }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const cancellation = useCancelOrder({
    onError(error) {
      if (error.code !== 'order_changed') return;
      // The refetched order replaces this dialog, so an inline error would not be seen.
      onClose();
      showToast({ tone: 'warning', message: t('orders:cancel.tooLate') });
    },
  });
  return (
    <ConfirmDialog
      visible
      destructive
      icon="close-circle-outline"
      title={t('orders:cancel.title')}
      message={t('orders:cancel.message')}
      confirmLabel={t('orders:cancel.submit')}
      cancelLabel={t('orders:cancel.keep')}
      mutation={cancellation}
      onConfirm={() => cancellation.mutate({ orderId: order.id })}
      onCancel={onClose}
    >
      {isReported && <ReportedNotice />}
    </ConfirmDialog>
  );
}

export function ReleaseRequestDialog({ order, isReported, onClose }) {
  const { t } = useTranslation();
  const request = useRequestRelease({ onSuccess: onClose });
  return (
    <ConfirmDialog
      visible
      icon="hand-back-left-outline"
      title={t('orders:releaseRequest.title')}
      message={t('orders:releaseRequest.message')}
      confirmLabel={t('orders:releaseRequest.submit')}
      cancelLabel={t('orders:releaseRequest.dismiss')}
      mutation={request}
      onConfirm={() => request.mutate({ orderId: order.id })}
      onCancel={onClose}
    >
      {isReported && <ReportedNotice />}
    </ConfirmDialog>
  );
}
