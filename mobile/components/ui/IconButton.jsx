import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  tonal: 'primary',
  raised: 'primary',
  filled: 'onPrimary',
  onHeader: 'onHeader',
};

/** A round button that shows only an icon. `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
      {...props}
    >
      <View style={[styles.disc, styles[variant], disabled && styles.disabled]}>
        <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii, shadows }) => ({
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tonal: { backgroundColor: tones.success.background },
  raised: { backgroundColor: colors.card, boxShadow: shadows.medium },
  filled: { backgroundColor: colors.primary },
  onHeader: { backgroundColor: colors.headerControl },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
