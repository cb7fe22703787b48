import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Returns a shared value that runs from 0 to 1 on mount. With "reduce motion" it starts at 1. */
export function useEntranceProgress(durationMs) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [durationMs, progress]);
  return progress;
}

/** Fades its children in on mount while they rise by `distance` points. */
export function FadeIn({ distance = 12, style, ...props }) {
  const progress = useEntranceProgress(250);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: distance * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...props} />;
}
