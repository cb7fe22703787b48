import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, useAppTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PAGE_COLORS = {
  track: 'skeleton',
  thumb: 'primary',
  selected: 'onPrimary',
  unselected: 'text',
};
const HEADER_COLORS = {
  track: 'headerTile',
  thumb: 'headerButton',
  selected: 'onHeaderButton',
  unselected: 'onHeader',
};

/** Selects one of two or three `options`, each `{ value, label, icon? }`. Wraps with large text. */
export function SegmentedControl({ label, options, value, onChange, onHeader = false, style }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const colorKeys = onHeader ? HEADER_COLORS : PAGE_COLORS;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[colorKeys.track] }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colorKeys.selected : colorKeys.unselected;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors[colorKeys.thumb] }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 16 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: 13,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
