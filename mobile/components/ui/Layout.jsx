import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';

/** Stacks its children vertically. `gap` is a key of `spacing`, or 'none'. */
export function Column({ gap = 'md', align, justify, flex, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && styles.flex, style]} {...props} />;
}

/** Lays its children out horizontally. With `wrap`, they move to a new line when out of space. */
export function Row({ align = 'center', wrap, style, ...props }) {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
