import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useAppTheme } from '../../styles';

export const ICON_FONT = MaterialCommunityIcons.font;

/** A decorative icon, hidden from screen readers. `color` and `tone` are theme keys. */
export function Icon({ name, size = 22, color = 'textSecondary', tone, style }) {
  const { colors, tones } = useAppTheme();
  const iconColor = tone ? tones[tone].foreground : colors[color];
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={iconColor} style={style} />
  );
}
