import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useWindowDimensions } from 'react-native';
import { useAppTheme } from '../../styles';

export const ICON_FONT = MaterialCommunityIcons.font;

const MAX_INLINE_SCALE = 1.5;

/** A decorative icon, hidden from screen readers. `color` and `tone` are theme keys. */
export function Icon({ name, size = 22, color = 'textSecondary', tone, style }) {
  const { colors, tones } = useAppTheme();
  const iconColor = tone ? tones[tone].foreground : colors[color];
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={iconColor} style={style} />
  );
}

/** An Icon beside a label. `size` grows with the device's text size. */
export function InlineIcon({ size, ...props }) {
  const { fontScale } = useWindowDimensions();
  return <Icon size={Math.round(size * Math.min(fontScale, MAX_INLINE_SCALE))} {...props} />;
}
