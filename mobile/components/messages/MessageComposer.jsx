import { getMessageText, listPhrases, MESSAGE_TEXT_FIELD, parseText } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSendMessage } from '../../hooks/door/useMessages';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../styles';
import { DiscardGuard } from '../common';
import { ChoiceChip, FieldError, IconButton, Input, Row, Text } from '../ui';

function PhraseStrip({ role, disabled, onSelect }) {
  const { language } = usePreferences();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {listPhrases(role).map((phrase) => (
        <ChoiceChip
          key={phrase}
          label={getMessageText({ phrase }, language)}
          disabled={disabled}
          onPress={() => onSelect(phrase)}
        />
      ))}
    </ScrollView>
  );
}

/** One-tap phrases and a text field. Text leaves the field only once the server has it. */
export function MessageComposer({ order }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const sending = useSendMessage();
  const [draft, setDraft] = useState('');

  const text = draft.trim();
  const textError = text ? parseText(text, MESSAGE_TEXT_FIELD).error : null;
  const error = textError ?? (isOnline ? sending.error : null);

  /** Keeps whatever was typed while the request was in flight. */
  function removeSentText() {
    setDraft((current) => (current.startsWith(draft) ? current.slice(draft.length) : current));
  }

  const sendText = () => sending.mutate({ orderId: order.id, text }, { onSuccess: removeSentText });
  const sendPhrase = (phrase) => sending.mutate({ orderId: order.id, phrase });

  return (
    <>
      {isOnline && !text && (
        <PhraseStrip role={order.role} disabled={sending.isPending} onSelect={sendPhrase} />
      )}
      {!isOnline && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('door:messages.offline')}
        </Text>
      )}
      <FieldError message={error && getErrorMessage(error)} />
      <Row gap="sm" align="flex-end">
        <Input
          multiline
          hideLabel
          label={t('door:messages.field')}
          placeholder={t('door:messages.field')}
          value={draft}
          onChangeText={setDraft}
          style={styles.field}
          inputStyle={styles.input}
        />
        {sending.isPending ? (
          <ActivityIndicator
            aria-label={t('door:messages.sending')}
            color={colors.primary}
            style={styles.send}
          />
        ) : (
          <IconButton
            variant="filled"
            icon="send"
            label={t('door:messages.send')}
            disabled={!isOnline || !text || Boolean(textError)}
            onPress={sendText}
            style={styles.send}
          />
        )}
      </Row>
      <DiscardGuard hasUnsavedChanges={Boolean(text)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  field: { flex: 1 },
  input: { minHeight: 50, maxHeight: 112, textAlignVertical: 'center' },
  send: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, marginBottom: spacing.xs },
});
