import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmDialog, QueryView, Screen } from '../components/common';
import { Avatar, Button, Column, EmptyState, ListCard, Row, Text } from '../components/ui';
import { useBlocks, useDeleteBlock } from '../hooks/door/useTrust';
import { spacing } from '../styles';

function BlockedUserRow({ block }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteBlock();
  const name = block.displayName || t('door:counterparty.unnamed');
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Row style={styles.person}>
        <Avatar name={block.displayName} tone="neutral" />
        <Column flex gap="none">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t('door:blocked.since', {
              role: t(`common:roles.${block.role}`),
              createdAt: block.createdAt,
            })}
          </Text>
        </Column>
      </Row>
      <Button
        compact
        variant="secondary"
        label={t('door:blocked.unblock')}
        aria-label={t('door:blocked.unblockName', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="account-check-outline"
        title={t('door:blocked.confirmTitle', { name })}
        message={t('door:blocked.confirmMessage')}
        confirmLabel={t('door:blocked.confirm')}
        mutation={deletion}
        onConfirm={() => deletion.mutate({ id: block.id })}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
}

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlocks();
  return (
    <Screen title={t('door:blocked.title')} query={query}>
      <QueryView
        query={query}
        isEmpty={({ blocks }) => blocks.length === 0}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title={t('door:blocked.emptyTitle')}
            message={t('door:blocked.emptyMessage')}
          />
        }
      >
        {({ blocks }) => (
          <>
            <ListCard>
              {blocks.map((block) => (
                <BlockedUserRow key={block.id} block={block} />
              ))}
            </ListCard>
            <Text variant="caption" color="textSecondary" align="center">
              {t('door:blocked.explanation')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
