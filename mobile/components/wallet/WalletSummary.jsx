import { calculateAvailable, calculateMaxWithdrawal } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Section } from '../ui';
import { AmountRow } from './AmountRow';
import { PendingDepositCard } from './PendingDepositCard';
import { WithdrawalGoal } from './WithdrawalGoal';

function HoldCard({ hold }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBottles, formatMoney } = useFormatters();
  const title = formatBottles(hold.declaredCount);
  const subtitle = `${t(`common:status.${hold.status}`)} · ${hold.areaText}`;
  const amount = formatMoney(hold.amountBani);
  return (
    <Card
      testID="wallet-hold"
      aria-label={`${title}, ${amount}, ${subtitle}`}
      onPress={() => navigation.navigate('Order', { orderId: hold.orderId })}
    >
      <AmountRow
        isLink
        icon="lock-outline"
        tone={hold.status === 'disputed' ? 'danger' : 'warning'}
        {...{ title, subtitle, amount }}
      />
    </Card>
  );
}

/** The header of the transaction list: pending deposits, the withdrawal goal and holds. */
export function WalletSummary({ wallet }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const availableBani = calculateAvailable(wallet);
  const hasActivity = wallet.activity.length > 0;
  const isBelowMinimum = calculateMaxWithdrawal(availableBani) === 0;
  return (
    <>
      {wallet.pendingDeposits.map((deposit) => (
        <PendingDepositCard key={deposit.id} deposit={deposit} />
      ))}
      {user.activeRole === 'recycler' && isBelowMinimum && hasActivity && (
        <WithdrawalGoal availableBani={availableBani} />
      )}
      {wallet.holds.length > 0 && (
        <Section title={t('wallet:holds')}>
          {wallet.holds.map((hold) => (
            <HoldCard key={hold.orderId} hold={hold} />
          ))}
        </Section>
      )}
      {hasActivity && <Section title={t('wallet:transactions')} />}
    </>
  );
}
