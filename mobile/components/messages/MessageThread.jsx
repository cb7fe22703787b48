import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles';
import { QueryView, useContentPadding } from '../common';
import { Chip, Column, EmptyState, Skeleton, Text } from '../ui';
import { MessageBubble } from './MessageBubble';

function ThreadSkeleton() {
  return (
    <Column flex justify="flex-end">
      <Skeleton width="60%" height={40} radius={18} />
      <Column align="flex-end">
        <Skeleton width="45%" height={40} radius={18} />
      </Column>
    </Column>
  );
}

function MessageList({ messages, counterpartyName }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <Text variant="small" color="textSecondary" align="center">
        {t('door:messages.privacy')}
      </Text>
      <Column gap="sm" justify="flex-end" aria-live="polite" style={styles.messages}>
        {messages.map((message, index) => {
          const { id, createdAt } = message;
          const startsDay = index === 0 || !isSameDay(createdAt, messages[index - 1].createdAt);
          return (
            <Fragment key={id}>
              {startsDay && (
                <Chip
                  label={isToday(createdAt) ? t('door:messages.today') : formatDate(createdAt)}
                  style={styles.day}
                />
              )}
              <MessageBubble message={message} counterpartyName={counterpartyName} />
            </Fragment>
          );
        })}
      </Column>
    </>
  );
}

/** The messages of `query`. The latest stays in view when one arrives or the keyboard opens. */
export function MessageThread({ query, counterpartyName }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const scrollRef = useRef(null);

  function scrollToLatest() {
    if (query.data?.messages.length > 0) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <QueryView
        query={query}
        skeleton={<ThreadSkeleton />}
        isEmpty={({ messages }) => messages.length === 0}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('door:messages.emptyTitle')}
            message={query.data?.canSend && t('door:messages.emptyMessage')}
          />
        }
      >
        {({ messages }) => <MessageList messages={messages} counterpartyName={counterpartyName} />}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  messages: { flexGrow: 1 },
  day: { alignSelf: 'center', marginVertical: spacing.xs },
});
