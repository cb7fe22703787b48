import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, useAppTheme } from '../../styles';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { border: 'primary', content: 'primary' },
  text: { content: 'primary' },
  danger: { background: 'danger', content: 'onDanger' },
  dangerText: { content: 'danger' },
  onHeader: { background: 'headerButton', content: 'onHeaderButton' },
};

function getColorKeys(variant, disabled) {
  const { background, border } = VARIANTS[variant];
  if (!disabled) return VARIANTS[variant];
  return {
    background: background && 'skeleton',
    border: border && 'border',
    content: 'textSecondary',
  };
}

/**
 * A button whose label wraps; Paper's Button cuts it to one line.
 * A `disabledReason` disables the button and is shown under it.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  disabledReason,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const showsIcon = Boolean(icon) && !loading && !isNarrowLayout;
  const isDisabled = disabled || Boolean(disabledReason);
  const { background, border, content } = getColorKeys(variant, isDisabled);
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        accessibilityHint={disabledReason || undefined}
        disabled={isDisabled || loading}
        onPress={() => onPress()}
        style={[styles.button, compact && styles.compact, colorStyle]}
        {...props}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {showsIcon && <InlineIcon name={icon} size={compact ? 18 : 20} color={content} />}
        <Text variant={compact ? 'label' : 'bodyStrong'} color={content} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {Boolean(disabledReason) && (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: { gap: spacing.sm, maxWidth: '100%' },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 16,
    borderWidth: 1.5,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
