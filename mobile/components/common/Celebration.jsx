import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useAppTheme } from '../../styles';
import { Column, Text } from '../ui';
import { useEntranceProgress } from '../ui/FadeIn';
import { Logo } from './Logo';

/** Where each piece of confetti comes to rest, in points from the logo's centre. */
const CONFETTI = [
  { x: -104, y: 6, size: 8, color: 'brand' },
  { x: -86, y: -34, size: 12, color: 'accent' },
  { x: -76, y: 38, size: 10, color: 'lime' },
  { x: -66, y: -2, size: 6, color: 'accent' },
  { x: -50, y: -50, size: 8, color: 'lime' },
  { x: 48, y: -52, size: 7, color: 'accent' },
  { x: 70, y: -14, size: 10, color: 'brand' },
  { x: 68, y: 40, size: 12, color: 'accent' },
  { x: 92, y: -42, size: 9, color: 'lime' },
  { x: 104, y: 12, size: 7, color: 'lime' },
];

function ConfettiPiece({ x, y, size, color, isRound, progress }) {
  const { colors } = useAppTheme();
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${x * 4 * progress.get()}deg` },
    ],
  }));
  const shapeStyle = isRound
    ? { width: size, height: size, borderRadius: size }
    : { width: size * 1.6, height: size / 2, borderRadius: 2 };
  return (
    <Animated.View
      style={[styles.piece, shapeStyle, { backgroundColor: colors[color] }, burstStyle]}
    />
  );
}

/** The logo in a burst of confetti, over a `title`, a large `value` and a `message`. */
export function Celebration({ title, value, message }) {
  const { tones } = useAppTheme();
  const progress = useEntranceProgress(900);
  const popStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.5, 1.08, 1]) }],
  }));
  return (
    <Column accessible gap="xs" align="center" testID="celebration">
      <View style={styles.stage}>
        {CONFETTI.map((piece, index) => (
          <ConfettiPiece key={index} isRound={index % 2 === 1} progress={progress} {...piece} />
        ))}
        <Animated.View
          style={[styles.disc, { backgroundColor: tones.success.background }, popStyle]}
        >
          <Logo size={60} />
        </Animated.View>
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {Boolean(value) && (
        <Text variant="display" color="primary" align="center">
          {value}
        </Text>
      )}
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { height: 124, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 18, borderRadius: 48 },
  piece: { position: 'absolute' },
});
