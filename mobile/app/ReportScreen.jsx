import {
  canTransition,
  getReportDetailsField,
  parseText,
  REPORT_DETAILS_FIELD,
  REPORT_KINDS,
} from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  ErrorNotice,
  OnlineButton,
  QueryView,
  Screen,
  TextField,
} from '../components/common';
import { BlockSheet } from '../components/door/BlockSheet';
import { ClaimPicker } from '../components/door/ClaimPicker';
import { getDefaultClaimNumber, getReportSubject } from '../components/door/counterparty';
import { Button, Card, EmptyState, Notice, RadioList } from '../components/ui';
import { useOrder } from '../hooks/orders/useOrder';
import { useReportOrder } from '../hooks/door/useTrust';

function ReportSent({ title, order, claimNumber, canBlock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);
  const blockAction = {
    variant: 'dangerText',
    icon: 'account-cancel-outline',
    label: t('door:report.blockToo'),
    onPress: () => setIsBlockSheetOpen(true),
  };
  return (
    <Screen
      title={title}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="check"
        title={t('door:report.sentTitle')}
        message={t('door:report.sentMessage')}
        action={canBlock && blockAction}
      />
      {isBlockSheetOpen && (
        <BlockSheet
          order={order}
          initialClaimNumber={claimNumber}
          onClose={() => setIsBlockSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function ReportForm({ order }) {
  const { t } = useTranslation();
  const report = useReportOrder();
  const [claimNumber, setClaimNumber] = useState(getDefaultClaimNumber(order));
  const [kind, setKind] = useState(null);
  const { control, formState, handleSubmit } = useForm({ defaultValues: { details: '' } });
  const title = t(`door:report.title.${getReportSubject(order)}`);
  if (report.isSuccess) {
    return (
      <ReportSent
        title={title}
        order={order}
        claimNumber={claimNumber}
        canBlock={report.data.canBlock}
      />
    );
  }

  const kindOptions = REPORT_KINDS[order.role ?? 'collector'].map((value) => ({
    value,
    label: t(`door:report.kinds.${value}`),
  }));
  const submitReport = handleSubmit(({ details }) =>
    report.mutate({ orderId: order.id, claimNumber, kind, details }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={report.error} />
          <OnlineButton
            label={t('door:report.send')}
            disabledReason={!kind && t('door:report.kindRequired')}
            loading={report.isPending}
            onPress={submitReport}
          />
        </>
      }
    >
      {canTransition(order, 'dispute') && <Notice message={t('door:report.notADispute')} />}
      <Card>
        <ClaimPicker order={order} value={claimNumber} onChange={setClaimNumber} />
        <RadioList
          label={t('door:report.kindLabel')}
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
        {kind === 'unsafe' && <Notice tone="warning" message={t('door:report.emergency')} />}
      </Card>
      <Card>
        <TextField
          multiline
          control={control}
          name="details"
          label={t('door:report.details')}
          hint={t('door:report.detailsHint', { maxLength: REPORT_DETAILS_FIELD.maxLength })}
          parse={(text) => parseText(text, getReportDetailsField(kind))}
        />
      </Card>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}

export default function ReportScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  // The form keeps the order as first loaded, so that a claim ending meanwhile loses no text.
  const [order, setOrder] = useState(query.data);
  if (!order && query.data) setOrder(query.data);
  if (order) return <ReportForm order={order} />;

  return (
    <Screen title={t('door:report.title.order')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
