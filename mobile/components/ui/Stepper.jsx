import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { IconButton } from './IconButton';
import { FieldError, Input } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A numeric Input between two buttons. `decrease` and `increase` are `{ label, disabled, onPress }`. */
export function Stepper({ label, value, error, decrease, increase, ...inputProps }) {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Row>
        <IconButton variant="tonal" icon="minus" {...decrease} />
        <Input
          large
          hideLabel
          label={label}
          accessibilityHint={error}
          invalid={Boolean(error)}
          inputMode="numeric"
          returnKeyType="done"
          value={value}
          style={styles.field}
          inputStyle={[styles.input, value === '' && styles.placeholder]}
          {...inputProps}
        />
        <IconButton variant="tonal" icon="plus" {...increase} />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { paddingVertical: spacing.sm, textAlign: 'center' },
  placeholder: { fontWeight: '300' },
});
