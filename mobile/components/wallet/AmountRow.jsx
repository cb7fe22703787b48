import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Column, IconTile, Row, Text } from '../ui';

/** A tinted disc, a title with its subtitle, and an amount that drops below a long title. */
export function AmountRow({ icon, tone, title, subtitle, amount, amountColor, isVoid = false }) {
  return (
    <Row align="flex-start">
      <IconTile round size={40} icon={icon} tone={tone} />
      <Column flex gap="none">
        <Row wrap gap="none" justify="space-between" style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.text}>
            {title}
          </Text>
          <Text
            variant="bodyStrong"
            color={amountColor}
            style={[styles.text, styles.amount, isVoid && styles.void]}
          >
            {amount}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.sm },
  text: { flexShrink: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  void: { textDecorationLine: 'line-through' },
});
