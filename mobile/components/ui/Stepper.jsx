import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { IconButton } from './IconButton';
import { FieldError, Input } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** At a larger scale, a 320-point screen cuts the placeholder "10–500" to "10–50". */
const MAX_FONT_SCALE = 1.2;

/** A numeric Input between two buttons. `decrease` and `increase` are `{ label, disabled, onPress }`. */
export function Stepper({ label, value, error, decrease, increase, ...inputProps }) {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Row gap="sm">
        <IconButton variant="tonal" icon="minus" {...decrease} />
        <Input
          large
          hideLabel
          label={label}
          accessibilityHint={error}
          invalid={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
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
