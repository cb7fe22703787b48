import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, Notice, Text, ValueRow } from '../ui';
import { BankAccount } from './WithdrawalDetails';
import { WithdrawalStatusChip } from './WithdrawalStatusChip';

export function WithdrawalReceipt({ withdrawal }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { status, amountBani, feeBani, createdAt, endedAt } = withdrawal;
  return (
    <Column gap="lg">
      <Column gap="sm" align="center">
        <WithdrawalStatusChip status={status} style={styles.chip} />
        <Text variant="display" align="center">
          {formatMoney(amountBani)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`wallet:withdrawal.explanation.${status}`, { totalBani: amountBani + feeBani })}
        </Text>
      </Column>
      {status === 'rejected' && (
        <Notice
          tone="danger"
          title={t('wallet:withdrawal.reason')}
          message={withdrawal.rejectionReason}
        />
      )}
      <BankAccount iban={withdrawal.iban} holderName={withdrawal.holderName} />
      <Column gap="sm">
        {status !== 'rejected' && (
          <ValueRow label={t('wallet:withdrawal.fee')} value={formatMoney(feeBani)} />
        )}
        <ValueRow label={t('wallet:withdrawal.reference')} value={withdrawal.reference} />
        <ValueRow label={t('wallet:withdrawal.requested')} value={formatDateTime(createdAt)} />
        {endedAt !== null && (
          <ValueRow
            label={t(`wallet:withdrawal.status.${status}`)}
            value={formatDateTime(endedAt)}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
