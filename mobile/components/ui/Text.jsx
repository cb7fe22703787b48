import { Text as NativeText } from 'react-native';
import { useAppTheme } from '../../styles';

/** `variant` is a key of `typography`, `color` a key of `colors`, and `tone` a key of `tones`. */
export function Text({ variant = 'body', color = 'text', tone, align, flex, style, ...props }) {
  const { colors, tones, typography } = useAppTheme();
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[
        typography[variant],
        { color: textColor, textAlign: align },
        flex && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
