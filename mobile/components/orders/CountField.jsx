import { parseBottleCount } from '@naveta/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateValidator } from '../../hooks/useErrorMessage';
import { Stepper } from '../ui';

/** The form field `count`: a bottle count within `range`, typed or stepped by one. */
export function CountField({ control, label, range, onChangeText }) {
  const { t } = useTranslation();
  const createValidator = useCreateValidator();
  const parseCount = (text) => parseBottleCount(text, range);
  const { field, fieldState } = useController({
    control,
    name: 'count',
    rules: { validate: createValidator(parseCount) },
  });
  const { value: count, error } = parseCount(field.value);

  function changeText(text) {
    field.onChange(text);
    onChangeText(text);
  }

  return (
    <Stepper
      selectTextOnFocus
      ref={field.ref}
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={field.onBlur}
      decrease={{
        label: t('orders:count.decrease'),
        disabled: Boolean(error) || count === range.min,
        onPress: () => changeText(String(count - 1)),
      }}
      increase={{
        label: t('orders:count.increase'),
        disabled: Boolean(error) || count === range.max,
        onPress: () => changeText(String(count + 1)),
      }}
    />
  );
}
