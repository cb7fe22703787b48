import { formatIban } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { findBankName } from '../../utils/bankNames';
import { Column, Divider, Text, ValueRow } from '../ui';

/** A null `amountBani` draws dashes, for a form that holds no valid amount yet. */
export function WithdrawalTotals({ amountBani, feeBani }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasAmount = amountBani !== null;
  return (
    <Column gap="sm">
      <ValueRow
        label={t('wallet:withdrawal.received')}
        value={hasAmount ? formatMoney(amountBani) : '–'}
      />
      <ValueRow
        testID="withdrawal-fee"
        label={t('wallet:withdrawal.fee')}
        value={formatMoney(feeBani)}
      />
      <Divider />
      <ValueRow
        strong
        testID="withdrawal-total"
        label={t('wallet:withdrawal.total')}
        value={hasAmount ? formatMoney(amountBani + feeBani) : '–'}
      />
    </Column>
  );
}

export function BankAccount({ iban, holderName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={styles.account}>
      <Text variant="caption" color="textSecondary">
        {findBankName(iban) ?? t('wallet:withdrawal.account')}
      </Text>
      {Boolean(holderName) && <Text variant="bodyStrong">{holderName}</Text>}
      <Text selectable variant="label">
        {formatIban(iban)}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  account: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.fill },
}));
