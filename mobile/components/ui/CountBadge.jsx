import { View } from 'react-native';
import { createStyleHook } from '../../styles';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Renders nothing for 0. Screen readers skip it, so put the count in the parent's label. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
