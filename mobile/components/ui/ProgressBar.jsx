import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook } from '../../styles';
import { useEntranceProgress } from './FadeIn';

/** `fraction` runs from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ fraction, label, onHeader = false }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const entrance = useEntranceProgress(800);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent * entrance.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onHeader && styles.trackOnHeader]}
    >
      <Animated.View style={[styles.fill, onHeader && styles.fillOnHeader, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.brand },
  trackOnHeader: { backgroundColor: colors.headerControl },
  fillOnHeader: { backgroundColor: colors.accent },
}));
