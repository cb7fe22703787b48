import { parseBottleCount } from '@naveta/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateValidator } from '../../hooks/useErrorMessage';
import { createStyleHook } from '../../styles';
import { Column, FieldError, IconButton, Input, Row, Text } from '../ui';

/** The form field `count`: a bottle count within `range`, typed or stepped by one. */
export function CountField({ control, label, range, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <Column gap="sm">
      <Text variant="label" align="center">
        {label}
      </Text>
      <Row justify="center">
        <IconButton
          variant="tonal"
          icon="minus"
          label={t('orders:count.decrease')}
          disabled={Boolean(error) || count === range.min}
          onPress={() => changeText(String(count - 1))}
        />
        <Input
          large
          hideLabel
          selectTextOnFocus
          ref={field.ref}
          label={label}
          inputMode="numeric"
          returnKeyType="done"
          value={field.value}
          onChangeText={changeText}
          onBlur={field.onBlur}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          variant="tonal"
          icon="plus"
          label={t('orders:count.increase')}
          disabled={Boolean(error) || count === range.max}
          onPress={() => changeText(String(count + 1))}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createStyleHook(() => ({
  field: { flex: 1, maxWidth: 140 },
  input: { paddingVertical: 8, textAlign: 'center' },
}));
