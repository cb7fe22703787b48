import {
  calculateDeposit,
  COLLECTOR_PRICE_BANI,
  DEPOSIT_RANGE,
  formatAmount,
  parseAmount,
} from '@naveta/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import { TextField } from '../common';
import { Card, ChoiceChip, Notice, Row, Text } from '../ui';
import { DepositTotals } from './DepositTotals';

const QUICK_PICKS_RON = [20, 50, 100, 200];

export const parseDepositAmount = (text) => parseAmount(text, DEPOSIT_RANGE);

function QuickPicks({ amountBani, onPick }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={t('wallet:deposit.quickPicks')}>
      {QUICK_PICKS_RON.map((amountRon) => (
        <ChoiceChip
          key={amountRon}
          role="radio"
          label={String(amountRon)}
          aria-label={`${amountRon} RON`}
          selected={amountBani === amountRon * 100}
          onPress={() => onPick(amountRon * 100)}
          style={styles.quickPick}
        />
      ))}
    </Row>
  );
}

/** `form` is a react-hook-form of `amount`. `neededBani` is what a claim still lacks, or 0. */
export function DepositFields({ form: { control, setValue }, neededBani }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const amountBani = parseDepositAmount(useWatch({ control, name: 'amount' })).value ?? null;
  const { netBani } = calculateDeposit(amountBani ?? 0);
  const coverage = netBani >= neededBani ? 'enough' : 'short';

  function setAmount(pickedBani) {
    setValue('amount', formatAmount(pickedBani, language), { shouldValidate: true });
  }

  return (
    <>
      <Card>
        <TextField
          large
          selectTextOnFocus
          control={control}
          name="amount"
          label={t('wallet:amount')}
          hint={t('wallet:deposit.amountHint', DEPOSIT_RANGE)}
          parse={parseDepositAmount}
          placeholder={formatAmount(0, language)}
          suffix="RON"
          inputMode="decimal"
        />
        <QuickPicks amountBani={amountBani} onPick={setAmount} />
      </Card>
      <DepositTotals amountBani={amountBani}>
        {amountBani !== null && (
          <Text variant="caption" color="textSecondary">
            {t('wallet:deposit.bottles', {
              bottleCount: Math.floor(netBani / COLLECTOR_PRICE_BANI),
            })}
          </Text>
        )}
      </DepositTotals>
      {neededBani > 0 && (
        <Notice
          tone={coverage === 'enough' ? 'success' : 'warning'}
          message={t(`wallet:deposit.coverage.${coverage}`, { neededBani })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quickPick: { flexGrow: 1, minWidth: '22%' },
});
