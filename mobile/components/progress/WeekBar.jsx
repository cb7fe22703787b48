import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Text, Touchable } from '../ui';
import { useEntranceProgress } from '../ui/FadeIn';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 104;
/** Six bars share a 320-point screen. The selected week's total below them scales fully. */
const MAX_LABEL_SCALE = 1.2;

/** One week's bar. `fraction` is its height relative to the tallest bar. */
export function WeekBar({ week, fraction, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatPattern } = useFormatters();
  const styles = useStyles();
  const entrance = useEntranceProgress(600);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * fraction * entrance.get()),
  }));
  const startDate = parseISO(week.startDay);
  const labelProps = {
    variant: isSelected ? 'smallStrong' : 'small',
    color: isSelected ? 'text' : 'textSecondary',
    align: 'center',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  };

  return (
    <Touchable
      role="radio"
      aria-label={t('progress:chart.bar', {
        date: formatPattern(startDate, 'd MMMM'),
        bottles: week.bottles,
      })}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.plot}>
        {week.bottles > 0 && <Text {...labelProps}>{formatNumber(week.bottles)}</Text>}
        <Animated.View
          style={[
            styles.bar,
            week.bottles === 0 && styles.emptyBar,
            isSelected && styles.selectedBar,
            heightStyle,
          ]}
        />
      </View>
      <Text {...labelProps}>{formatPattern(startDate, 'd MMM')}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  column: { flex: 1, gap: 6 },
  plot: {
    height: MAX_BAR_HEIGHT + spacing.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { width: '62%', borderRadius: 8, backgroundColor: colors.brandMuted },
  emptyBar: { backgroundColor: colors.skeleton },
  selectedBar: { backgroundColor: colors.primary },
}));
