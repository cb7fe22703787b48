import { calculateDeposit, DEPOSIT_FEE_PERCENT } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Divider, ValueRow } from '../ui';

/** A null `amountBani` draws dashes, for a form that holds no valid amount yet. */
export function DepositTotals({ amountBani, children }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { feeBani, netBani } = calculateDeposit(amountBani ?? 0);
  const formatValue = (valueBani) => (amountBani === null ? '–' : formatMoney(valueBani));
  return (
    <Card>
      <ValueRow label={t('wallet:deposit.charged')} value={formatValue(amountBani)} />
      <ValueRow
        testID="deposit-fee"
        label={t('wallet:deposit.fee', { percent: DEPOSIT_FEE_PERCENT })}
        value={formatValue(feeBani)}
      />
      <Divider />
      <ValueRow
        strong
        testID="deposit-net"
        color="primary"
        label={t('wallet:deposit.net')}
        value={formatValue(netBani)}
      />
      {children}
    </Card>
  );
}
