import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ErrorNotice, OnlineButton, Screen } from '../components/common';
import { Card, ListCard, ListRow, Text } from '../components/ui';
import { useExportData, useSignOutEverywhere } from '../hooks/account/useAccount';
import { useOpenPublicPage } from '../hooks/account/useOpenPublicPage';

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  const dataExport = useExportData();
  const signOutEverywhere = useSignOutEverywhere();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen title={t('account:privacy.title')}>
      <Card title={t('account:privacy.dataTitle')}>
        <Text color="textSecondary">{t('account:privacy.dataMessage')}</Text>
        <ErrorNotice error={dataExport.error} />
        <OnlineButton
          variant="secondary"
          icon="tray-arrow-down"
          label={t('account:privacy.export')}
          loading={dataExport.isPending}
          onPress={() => dataExport.mutate({ title: t('account:privacy.dataTitle') })}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          tone="info"
          title={t('account:pages.privacy')}
          onPress={() => openPublicPage('/privacy')}
        />
        <ListRow
          icon="file-document-outline"
          tone="violet"
          title={t('account:pages.terms')}
          onPress={() => openPublicPage('/terms')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="account-cancel-outline"
          tone="neutral"
          title={t('account:privacy.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="cellphone-lock"
          tone="warning"
          title={t('account:privacy.signOutEverywhere')}
          subtitle={t('account:privacy.signOutEverywhereHint')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          destructive
          icon="trash-can-outline"
          title={t('account:deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <ConfirmDialog
        destructive
        visible={isConfirmingSignOut}
        icon="cellphone-lock"
        title={t('account:privacy.signOutEverywhereTitle')}
        message={t('account:privacy.signOutEverywhereMessage')}
        confirmLabel={t('account:privacy.signOutEverywhere')}
        mutation={signOutEverywhere}
        onConfirm={() => signOutEverywhere.mutate()}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
