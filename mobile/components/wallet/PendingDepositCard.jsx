import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../ui';
import { AmountRow } from './AmountRow';
import { BankPageButton } from './BankPageButton';

export function PendingDepositCard({ deposit }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const step = deposit.actionUrl ? 'challenge' : 'pending';
  return (
    <Card testID="pending-deposit">
      <AmountRow
        icon="clock-outline"
        tone="warning"
        title={t('wallet:pendingDeposit')}
        subtitle={t(`wallet:deposit.steps.${step}.title`)}
        amount={formatMoney(deposit.netBani)}
        amountColor="textSecondary"
      />
      {step === 'challenge' && (
        <BankPageButton compact variant="secondary" offlineReason={null} deposit={deposit} />
      )}
    </Card>
  );
}
