import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { Icon, Text, Touchable } from '../ui';

/** Larger text on the floating controls would hide the map. The list's rows scale fully. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

/** A one-line button that floats over the map. */
export function MapPill({ icon, label, filled = false, onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.pill, filled && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={20} color={filled ? 'onToast' : 'primary'} />
      <Text
        variant="label"
        color={filled ? 'onToast' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  filled: { paddingRight: spacing.lg, backgroundColor: colors.toast },
  label: { flexShrink: 1 },
}));
