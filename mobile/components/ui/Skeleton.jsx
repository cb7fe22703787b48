import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../../styles';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** A pulsing placeholder block. Reanimated skips the pulse under "reduce motion". */
export function Skeleton({ width = '100%', height = 16, radius = 8 }) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 1000 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blockStyle = { width, height, borderRadius: radius, backgroundColor: colors.skeleton };
  return <Animated.View style={[blockStyle, pulseStyle]} />;
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common:loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={44} height={44} radius={14} />
            <Column flex gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="85%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
