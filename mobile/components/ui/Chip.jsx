import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../styles';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A read-only pill. */
export function Chip({ label, tone = 'neutral', icon, style }) {
  const { tones } = useAppTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tones[tone].background }, style]}>
      {icon && <InlineIcon name={icon} size={14} tone={tone} />}
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
