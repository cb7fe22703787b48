import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyleHook } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A padded surface that spaces its children. With `onPress` the whole card is one button. */
export function Card({ title, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.surface, styles.padded, style]} {...props}>
      {Boolean(title) && (
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

/** A card of edge-to-edge rows with dividers between them. */
export function ListCard({ style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  surface: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
