import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Column, Icon, LeadingTile, Row, Text } from '../ui';

/** A tinted disc, a title with its subtitle, and an amount that drops below a long title. */
export function AmountRow({ icon, tone, title, subtitle, amount, amountColor, isLink, children }) {
  return (
    <Row align="flex-start">
      <LeadingTile round size={40} icon={icon} tone={tone} />
      <Column flex gap="none">
        <Row wrap gap="none" justify="space-between" style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="bodyStrong" color={amountColor} style={styles.amount}>
            {amount}
          </Text>
        </Row>
        <Row gap="xs">
          <Text flex variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {isLink && <Icon name="chevron-right" size={18} />}
        </Row>
        {children && (
          <Column gap="xs" style={styles.details}>
            {children}
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  amount: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  details: { paddingTop: spacing.sm },
});
