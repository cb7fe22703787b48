import { useController } from 'react-hook-form';
import { useCreateValidator } from '../../hooks/useErrorMessage';
import { Input } from '../ui';

/** An Input bound to react-hook-form. `parse` is a rules parser that validates the text. */
export function TextField({ control, name, parse, rules, onChangeText, onBlur, ...inputProps }) {
  const createValidator = useCreateValidator();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: parse && createValidator(parse), ...rules },
  });

  function handleChangeText(text) {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleBlur() {
    field.onBlur();
    onBlur?.();
  }

  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}
