import { CONFIRMED_COUNT_RANGE, parseBottleCount, parseText, TEXT_FIELDS } from '@naveta/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisputeOrder } from '../../hooks/orders/useOrderActions';
import { DiscardGuard, ErrorNotice, OnlineButton, TextField } from '../common';
import { BottomSheet, Text } from '../ui';

const parseReason = (text) => parseText(text, TEXT_FIELDS.reason);

function parseOptionalCount(text) {
  return text.trim() === '' ? { value: null } : parseBottleCount(text, CONFIRMED_COUNT_RANGE);
}

/** Disputes a picked-up order. It stays mounted while closed, which keeps the typed text. */
export function ProblemSheet({ order, visible, onClose }) {
  const { t } = useTranslation();
  const dispute = useDisputeOrder();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: '', count: '' },
  });
  const submitProblem = handleSubmit(({ reason, count }) =>
    dispute.mutate({ orderId: order.id, reason, count: parseOptionalCount(count).value }),
  );

  const footer = (
    <>
      <ErrorNotice error={dispute.error} />
      <OnlineButton
        label={t('orders:problem.submit')}
        loading={dispute.isPending}
        onPress={submitProblem}
      />
    </>
  );

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('orders:problem.title')}
        footer={footer}
        onClose={onClose}
      >
        <TextField
          multiline
          control={control}
          name="reason"
          label={t('orders:problem.reason')}
          parse={parseReason}
        />
        <TextField
          control={control}
          name="count"
          label={t('orders:problem.count')}
          hint={t('orders:settlementCap.recycler', { declaredCount: order.declaredCount })}
          inputMode="numeric"
          parse={parseOptionalCount}
        />
        <Text variant="caption">{t('orders:problem.message')}</Text>
      </BottomSheet>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </>
  );
}
