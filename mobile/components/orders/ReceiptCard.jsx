import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useShowToast } from '../../context/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { buildReceipt } from '../../utils/receipt';
import { StatusChip } from '../common';
import { Button, Card, Column, Divider, Row, Text, ValueRow } from '../ui';
import { SettlementCapNotice } from './SettlementCapNotice';

const renderRow = (row) => <ValueRow key={row.label} {...row} />;

export function ReceiptCard({ order }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatBottles, formatMoney, formatPattern } = useFormatters();
  const { reference, countLines, moneyLines } = buildReceipt(order);
  const endedAtText = formatPattern(order.endedAt, 'd MMM yyyy, HH:mm');
  const countRows = countLines.map(({ name, count }) => ({
    label: t(`orders:receipt.lines.${name}`),
    value: formatBottles(count),
  }));
  const moneyRows = moneyLines.map(({ name, amountBani, isTotal }) => ({
    label: t(`orders:receipt.lines.${name}`),
    value: formatMoney(amountBani),
    strong: isTotal,
  }));

  function shareReceipt() {
    const title = t('orders:receipt.shareTitle');
    const message = [
      title,
      t('orders:receipt.reference', { reference }),
      `${t(`common:status.${order.status}`)}: ${endedAtText}`,
      '',
      ...[...countRows, ...moneyRows].map(({ label, value }) => `${label}: ${value}`),
    ].join('\n');
    Share.share({ title, message }, { subject: title }).catch(() =>
      showToast({ tone: 'danger', message: t('orders:receipt.shareFailed') }),
    );
  }

  return (
    <Card testID="receipt">
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="title">
            {t('orders:receipt.title')}
          </Text>
          <StatusChip status={order.status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {`${order.areaText}\n${endedAtText}`}
        </Text>
      </Column>
      <Divider />
      {countRows.map(renderRow)}
      <Divider />
      {moneyRows.map(renderRow)}
      {order.status === 'completed' && (
        <SettlementCapNotice order={order} count={order.actualCount} />
      )}
      <Button
        compact
        variant="secondary"
        icon="share-variant-outline"
        label={t('orders:receipt.share')}
        onPress={shareReceipt}
      />
      <Text selectable variant="small" color="textSecondary" align="center">
        {t('orders:receipt.reference', { reference })}
      </Text>
    </Card>
  );
}
