import {
  calculateMaxWithdrawal,
  formatAmount,
  parseAmount,
  parseIban,
  WITHDRAWAL_FEE_BANI,
  WITHDRAWAL_RANGE,
} from '@naveta/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useCreateValidator } from '../../hooks/useErrorMessage';
import { TextField } from '../common';
import { Card, ChoiceChip, Row } from '../ui';
import { HolderNameField, parseHolderName } from './HolderNameField';
import { IbanField } from './IbanField';
import { WithdrawalTotals } from './WithdrawalDetails';

const parseWithdrawalAmount = (text) => parseAmount(text, WITHDRAWAL_RANGE);

/** Turns the values of a valid form into the body of the request. */
export function buildWithdrawalRequest({ amount, iban, holderName }) {
  return {
    amountBani: parseWithdrawalAmount(amount).value,
    iban: parseIban(iban).value,
    holderName: parseHolderName(holderName).value,
  };
}

/** `form` is a react-hook-form of `amount`, `iban` and `holderName`. */
export function WithdrawalFields({ form, availableBani, onSubmit }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const createValidator = useCreateValidator();
  const { control, setFocus, setValue } = form;
  const maxBani = calculateMaxWithdrawal(availableBani);
  const amountBani = parseWithdrawalAmount(useWatch({ control, name: 'amount' })).value ?? null;

  const amountValidators = {
    format: createValidator(parseWithdrawalAmount),
    funds: (text) =>
      parseWithdrawalAmount(text).value <= maxBani ||
      t('wallet:withdraw.overdrawn', { maxBani, feeBani: WITHDRAWAL_FEE_BANI }),
  };

  return (
    <>
      <Card>
        <TextField
          large
          control={control}
          name="amount"
          label={t('wallet:amount')}
          hint={t('wallet:withdraw.amountHint', { availableBani })}
          rules={{ validate: amountValidators }}
          placeholder={formatAmount(0, language)}
          suffix="RON"
          inputMode="decimal"
        />
        <Row>
          <ChoiceChip
            icon="arrow-collapse-up"
            label={t('wallet:withdraw.all')}
            onPress={() =>
              setValue('amount', formatAmount(maxBani, language), { shouldValidate: true })
            }
          />
        </Row>
        <WithdrawalTotals amountBani={amountBani} feeBani={WITHDRAWAL_FEE_BANI} />
      </Card>
      <Card>
        <IbanField
          control={control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('holderName')}
        />
        <HolderNameField control={control} onSubmitEditing={() => onSubmit()} />
      </Card>
    </>
  );
}
