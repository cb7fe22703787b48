import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Button, Row } from '../ui';
import { BlockSheet } from './BlockSheet';
import { canReportOrder, getCounterpartyRole, getReportSubject } from './counterparty';

/** Report and Block. A collector who only previews an order can only report it. */
export function SafetyActions({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);
  if (!canReportOrder(order, now)) return null;

  return (
    <Row wrap gap="none" justify="center">
      <Button
        compact
        variant="dangerText"
        icon="flag-outline"
        label={t(`door:report.title.${getReportSubject(order)}`)}
        onPress={() => navigation.navigate('Report', { orderId: order.id })}
      />
      {Boolean(order.role) && (
        <Button
          compact
          variant="dangerText"
          icon="account-cancel-outline"
          label={t(`door:block.title.${getCounterpartyRole(order)}`)}
          onPress={() => setIsBlockSheetOpen(true)}
        />
      )}
      {isBlockSheetOpen && <BlockSheet order={order} onClose={() => setIsBlockSheetOpen(false)} />}
    </Row>
  );
}
