import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../styles';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  violet: 'information-outline',
  neutral: 'information-outline',
};

/** A tinted inline message. `action` is `{ label, onPress }`. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  role,
  style,
  children,
  ...props
}) {
  const { tones } = useAppTheme();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].background }, style]}
      {...props}
    >
      {!isNarrowLayout && <Icon name={icon} size={20} tone={tone} />}
      <Column flex gap="sm">
        <Column accessible role={role} gap="none">
          {Boolean(title) && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          )}
        </Column>
        {children}
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} tone={tone} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -10,
  },
  actionLabel: { flexShrink: 1 },
});
