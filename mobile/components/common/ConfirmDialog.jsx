import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createStyleHook } from '../../styles';
import { Button, Column, FadeIn, IconTile, Text, useIsNarrowLayout } from '../ui';
import { ErrorNotice } from './ErrorNotice';
import { OnlineButton } from './OnlineButton';

/**
 * Asks before an action. Given the action's `mutation`, it shows its progress and its error, and
 * the confirm button is disabled while offline. Without `onConfirm` it only informs.
 */
export function ConfirmDialog({
  visible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  mutation,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  if (!visible) return null;

  const ConfirmButton = mutation ? OnlineButton : Button;
  const defaultCancelLabel = onConfirm ? t('common:actions.cancel') : t('common:actions.close');

  function handleCancel() {
    if (mutation?.isError) mutation.reset();
    onCancel();
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={handleCancel}
        overlayAccessibilityLabel={t('common:actions.dismiss')}
        contentContainerStyle={styles.surface}
      >
        <FadeIn role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Column gap="sm" align="center">
              {icon && !isNarrowLayout && (
                <IconTile round icon={icon} size={56} tone={destructive ? 'danger' : 'success'} />
              )}
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              )}
            </Column>
            {children}
            <ErrorNotice error={mutation?.error} />
            <Column gap="xs">
              {onConfirm && (
                <ConfirmButton
                  variant={destructive ? 'danger' : 'primary'}
                  label={confirmLabel}
                  loading={mutation?.isPending}
                  onPress={onConfirm}
                />
              )}
              <Button
                variant="text"
                label={cancelLabel ?? defaultCancelLabel}
                onPress={handleCancel}
              />
            </Column>
          </ScrollView>
        </FadeIn>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  surface: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '92%',
    alignSelf: 'center',
    borderRadius: radii.xl,
  },
  dialog: { flexShrink: 1, borderRadius: radii.xl, backgroundColor: colors.card },
  content: { gap: spacing.lg, padding: 20, paddingTop: spacing.xl, paddingBottom: spacing.md },
}));
