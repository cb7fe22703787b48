import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../../styles';

/** How far a screen's body extends under the header's rounded corners. */
export const HEADER_OVERLAP = radii.xl;

const OVERSCROLL_HEIGHT = 600;

/** The gradient runs horizontally, so that two stacked gradients join without a seam. */
export function HeaderGradient(props) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      {...props}
    />
  );
}

/** Continues the header at the top of a padded scroll view, and scrolls away with the content. */
export function HeaderExtension({ children }) {
  return (
    <View style={styles.container}>
      <HeaderGradient style={styles.overscroll} />
      <HeaderGradient style={styles.extension}>{children}</HeaderGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -(HEADER_OVERLAP + spacing.lg), marginHorizontal: -spacing.lg },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    right: 0,
    left: 0,
    height: OVERSCROLL_HEIGHT,
  },
  extension: {
    gap: spacing.lg,
    paddingTop: HEADER_OVERLAP + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: 20,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
});
