import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A centred icon, title and hint. `action` holds the props of a Button. */
export function EmptyState({ icon, tone = 'success', title, message, action, children }) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <FadeIn style={styles.container}>
      <View style={[styles.ring, { borderColor: tones[tone].background }]}>
        <IconTile round icon={icon} tone={tone} size={80} />
      </View>
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </FadeIn>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  container: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  ring: { marginBottom: spacing.sm, padding: spacing.sm, borderRadius: radii.pill, borderWidth: 2 },
  text: { maxWidth: 288, textAlign: 'center' },
  action: { minWidth: 180, marginTop: spacing.md },
}));
