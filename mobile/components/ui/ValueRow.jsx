import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Row } from './Layout';
import { Text } from './Text';

/** A label with its value on the right. `strong` marks a total; `color` applies to the value. */
export function ValueRow({ label, value, strong = false, color = 'text', ...props }) {
  return (
    <Row accessible wrap gap="none" align="baseline" style={styles.row} {...props}>
      <Text
        variant={strong ? 'bodyStrong' : 'body'}
        color={strong ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'bodyStrong'} color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
