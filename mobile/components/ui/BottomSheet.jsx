import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../styles';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/**
 * A modal sheet that scrolls its children and keeps `footer` above the keyboard.
 * iOS presents one modal at a time: change the content instead of opening a second sheet.
 */
export function BottomSheet({ visible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <FadeIn distance={80} onAccessibilityEscape={onClose} style={[styles.sheet, safeAreaStyle]}>
          <Row style={styles.titleRow}>
            <Text flex role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  titleRow: { paddingTop: spacing.md, paddingLeft: 20, paddingRight: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: 20, paddingTop: spacing.md },
}));
