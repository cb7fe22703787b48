import { SIGN_IN_CODE_LENGTH } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';
import { Column, FieldError, Row, Text } from '../ui';

/** One text input, so that paste and autofill work, laid invisibly over a cell for each digit. */
export function CodeField({ value, error, onChangeText, onSubmitEditing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <Text variant="label">{t('account:code.label')}</Text>
      <View>
        <Row aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                isFocused && index === value.length && styles.activeCell,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.6}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('account:code.label')}
          accessibilityHint={error}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmitEditing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  cells: { gap: 6 },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touch to a view with an opacity below 0.01. The tiny font makes any tap land after
  // the last digit.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
