import { isWithinReportWindow } from '@naveta/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { BottomSheet, Button, Row } from '../ui';
import { BlockForm } from './BlockForm';
import { ClaimPicker, getDefaultClaimNumber } from './ClaimPicker';
import { getCounterpartyRole, listClaims } from './counterparty';
import { ReportForm } from './ReportForm';

/** Report and Block, with their sheet. A collector who only previews an order can only report it. */
export function SafetyActions({ order }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const [action, setAction] = useState('report');
  // Fixed when the sheet opens, so that a claim made meanwhile cannot change who is meant.
  const [claimNumber, setClaimNumber] = useState();
  // The form outlives the sheet, so closing the sheet loses no text.
  const reportForm = useForm({ defaultValues: { kind: null, details: '' } });

  const hasCounterparty = order.role !== 'recycler' || listClaims(order).length > 0;
  if (!hasCounterparty || !isWithinReportWindow(order, now)) return null;

  const counterpartyRole = getCounterpartyRole(order);
  const titles = {
    report: t(`door:report.title.${order.role ? counterpartyRole : 'order'}`),
    block: t(`door:block.title.${counterpartyRole}`),
  };

  function openSheet(nextAction) {
    setAction(nextAction);
    setClaimNumber(getDefaultClaimNumber(order));
    setIsOpen(true);
  }

  const closeSheet = () => setIsOpen(false);
  const formProps = {
    order,
    claimNumber,
    claimPicker: <ClaimPicker order={order} value={claimNumber} onChange={setClaimNumber} />,
    onClose: closeSheet,
  };

  return (
    <Row wrap gap="none" justify="center">
      <Button
        compact
        variant="dangerText"
        icon="flag-outline"
        label={titles.report}
        onPress={() => openSheet('report')}
      />
      {Boolean(order.role) && (
        <Button
          compact
          variant="dangerText"
          icon="account-cancel-outline"
          label={titles.block}
          onPress={() => openSheet('block')}
        />
      )}
      <BottomSheet visible={isOpen} title={titles[action]} onClose={closeSheet}>
        {action === 'report' ? (
          <ReportForm {...formProps} form={reportForm} onBlock={() => setAction('block')} />
        ) : (
          <BlockForm {...formProps} />
        )}
      </BottomSheet>
    </Row>
  );
}
