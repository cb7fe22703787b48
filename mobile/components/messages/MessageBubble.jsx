import { getMessageText } from '@naveta/rules';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Icon, Row, Text } from '../ui';

export const MessageBubble = memo(function MessageBubble({ message, counterpartyName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = usePreferences();
  const { formatTime } = useFormatters();
  const { own, read } = message;
  const text = getMessageText(message, language);
  const time = formatTime(message.createdAt);
  const ownState = read ? 'read' : 'sent';
  const label = t(`door:messages.bubble.${own ? ownState : 'received'}`, {
    name: counterpartyName,
    time,
  });

  return (
    <View
      accessible
      role="article"
      aria-label={`${label} ${text}`}
      style={[styles.bubble, own ? styles.own : styles.received]}
    >
      <Text color={own ? 'onPrimary' : 'text'} style={styles.text}>
        {text}
      </Text>
      <Row gap="xs">
        <Text variant="small" color={own ? 'onPrimary' : 'textSecondary'}>
          {time}
        </Text>
        {own && <Icon name={read ? 'check-all' : 'check'} size={16} color="onPrimary" />}
      </Row>
    </View>
  );
});

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  bubble: {
    maxWidth: '86%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    boxShadow: shadows.small,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.primary,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
}));
