import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text flex variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/**
 * A text input with its label above and its `hint` or `error` below, all of which wrap.
 * `suffix` is a unit, `trailing` an element, and `large` suits an amount or a code.
 */
export function Input({
  label,
  hideLabel = false,
  hint,
  error,
  invalid = Boolean(error),
  icon,
  suffix,
  trailing,
  large = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.container, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
        {icon && <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={large ? 1.4 : 2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            large && styles.large,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="bodyStrong" color="textSecondary">
            {suffix}
          </Text>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii, spacing }) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${tones.danger.background}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontSize: 28, fontWeight: '700' },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
}));
