import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { Row } from './Layout';
import { RowLabel } from './ListRow';

/** A switch that its label also toggles. `padded` suits a ListCard; pass false anywhere else. */
export function SwitchRow({ value, onChange, disabled = false, padded = true, ...labelProps }) {
  return (
    <Row style={padded && styles.padded}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        aria-label={labelProps.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
