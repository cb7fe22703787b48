import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A titled group of cards. `action` is `{ label, onPress }`. */
export function Section({ title, action, children }) {
  return (
    <Column>
      <Row wrap justify="space-between" style={styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button compact variant="text" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
  action: { marginVertical: -10, marginHorizontal: -spacing.md },
});
