import { formatIban, parseIban } from '@naveta/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCreateValidator, useErrorMessage } from '../../hooks/useErrorMessage';
import { findBankName } from '../../utils/bankNames';
import { Input } from '../ui';

/** Errors that further typing cannot fix. They show at once, and the others on validation. */
const IMMEDIATE_ERROR_CODES = ['iban_not_romanian', 'iban_checksum'];
/** The screen width at which a whole IBAN fits on one line of normal text. */
const SINGLE_LINE_WIDTH = 360;

/** The form's value is the text as shown: submit `parseIban(text).value`. */
export function IbanField({ control, ...inputProps }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const getErrorMessage = useErrorMessage();
  const validateIban = useCreateValidator()(parseIban);
  const { field, fieldState } = useController({
    control,
    name: 'iban',
    rules: { validate: validateIban },
  });
  const { value: iban, error } = parseIban(field.value);
  const isImmediateError = IMMEDIATE_ERROR_CODES.includes(error?.code);

  const bankName = iban && findBankName(iban);
  const validHint = bankName ? t('wallet:iban.bank', { bankName }) : t('wallet:iban.valid');
  const isNarrow = width / fontScale < SINGLE_LINE_WIDTH;

  // Regrouping moves the cursor to the end, so an edit in the middle is regrouped only on blur.
  function handleChangeText(text) {
    const isEditAtEnd = text.startsWith(field.value) || field.value.startsWith(text);
    const isValid = !parseIban(text).error;
    field.onChange(isEditAtEnd || isValid ? formatIban(text) : text);
  }

  function handleBlur() {
    field.onChange(formatIban(field.value));
    field.onBlur();
  }

  return (
    <Input
      ref={field.ref}
      label={t('wallet:iban.label')}
      placeholder="RO00 BANK 0000 0000 0000 0000"
      hint={iban ? validHint : t('wallet:iban.hint')}
      error={isImmediateError ? getErrorMessage(error) : error && fieldState.error?.message}
      value={field.value}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      multiline={isNarrow && fontScale > 1}
      inputStyle={isNarrow && styles.narrow}
      submitBehavior="blurAndSubmit"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  narrow: { minHeight: 50, fontSize: 14, textAlignVertical: 'center' },
});
