import {
  getReportDetailsField,
  parseText,
  REPORT_DETAILS_FIELD,
  REPORT_KINDS,
} from '@naveta/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReportOrder } from '../../hooks/useTrust';
import { ErrorNotice, OnlineButton, TextField } from '../common';
import { Button, Column, EmptyState, FieldError, Notice } from '../ui';
import { RadioList } from './RadioList';

function ReportSent({ canBlock, onBlock, onClose }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <EmptyState
        icon="flag-checkered"
        title={t('door:report.sentTitle')}
        message={t('door:report.sentMessage')}
      />
      <Button label={t('common:actions.done')} onPress={onClose} />
      {canBlock && (
        <Button variant="dangerText" label={t('door:report.blockToo')} onPress={onBlock} />
      )}
    </Column>
  );
}

/** `form` is a react-hook-form of `{ kind, details }`. */
export function ReportForm({ order, claimNumber, claimPicker, form, onBlock, onClose }) {
  const { t } = useTranslation();
  const report = useReportOrder();
  const { field: kindField, fieldState: kindState } = useController({
    control: form.control,
    name: 'kind',
    rules: { required: t('door:report.kindRequired') },
  });
  if (report.isSuccess) {
    return <ReportSent canBlock={report.data.canBlock} onBlock={onBlock} onClose={onClose} />;
  }

  const kindOptions = REPORT_KINDS[order.role ?? 'collector'].map((kind) => ({
    value: kind,
    label: t(`door:report.kinds.${kind}`),
  }));
  const canDispute = order.role === 'recycler' && order.status === 'picked_up';
  const submitReport = form.handleSubmit((values) =>
    report.mutate({ orderId: order.id, claimNumber, ...values }, { onSuccess: () => form.reset() }),
  );

  return (
    <>
      {canDispute && <Notice message={t('door:report.notADispute')} />}
      {claimPicker}
      <Column gap="sm">
        <RadioList
          label={t('door:report.kindLabel')}
          options={kindOptions}
          value={kindField.value}
          onChange={kindField.onChange}
        />
        <FieldError message={kindState.error?.message} />
      </Column>
      {kindField.value === 'unsafe' && (
        <Notice tone="warning" message={t('door:report.emergency')} />
      )}
      <TextField
        multiline
        control={form.control}
        name="details"
        label={t('door:report.details')}
        hint={t('door:report.detailsHint', { maxLength: REPORT_DETAILS_FIELD.maxLength })}
        parse={(text) => parseText(text, getReportDetailsField(form.getValues('kind')))}
      />
      <ErrorNotice error={report.error} />
      <OnlineButton
        label={t('door:report.send')}
        loading={report.isPending}
        onPress={submitReport}
      />
    </>
  );
}
