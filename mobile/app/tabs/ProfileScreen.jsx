import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreferencesCard } from '../../components/account/PreferencesCard';
import { AccountCard } from '../../components/account/AccountCard';
import { ConfirmDialog, Screen } from '../../components/common';
import { ListCard, ListRow, Section } from '../../components/ui';
import { useCurrentUserQuery, useSession } from '../../context/SessionContext';

const maskIban = (iban) => `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const userQuery = useCurrentUserQuery();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen title={t('common:tabs.Profile')} query={userQuery}>
      <AccountCard />
      <ListCard>
        <ListRow
          icon="history"
          tone="violet"
          title={t('account:profile.history')}
          subtitle={t('account:profile.historyHint')}
          onPress={() => navigation.navigate('History')}
        />
        {user.activeRole === 'recycler' && (
          <ListRow
            icon="map-marker-outline"
            tone="warning"
            title={t('account:profile.addresses')}
            subtitle={t('account:profile.addressesHint')}
            onPress={() => navigation.navigate('SavedAddresses')}
          />
        )}
      </ListCard>
      <Section title={t('account:profile.accountSection')}>
        <ListCard>
          <ListRow
            icon="account-outline"
            tone="success"
            title={t('account:displayName.label')}
            subtitle={user.displayName}
            onPress={() => navigation.navigate('EditName')}
          />
          <ListRow
            icon="bank-outline"
            tone="info"
            title={t('account:bank.title')}
            subtitle={user.iban ? maskIban(user.iban) : t('account:bank.empty')}
            onPress={() => navigation.navigate('BankAccount')}
          />
          <ListRow
            icon="account-switch-outline"
            tone="violet"
            title={t('account:profile.role')}
            subtitle={t(`common:roles.${user.activeRole}`)}
            onPress={() => navigation.navigate('RolePicker')}
          />
          <ListRow
            icon="shield-lock-outline"
            tone="neutral"
            title={t('account:privacy.title')}
            subtitle={t('account:profile.privacyHint')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
      </Section>
      <Section title={t('account:profile.preferencesSection')}>
        <PreferencesCard />
      </Section>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          tone="success"
          title={t('account:profile.help')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          destructive
          icon="logout"
          title={t('account:profile.signOut')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListCard>
      <ConfirmDialog
        destructive
        visible={isConfirmingSignOut}
        icon="logout"
        title={t('account:profile.signOutTitle')}
        message={t('account:profile.signOutMessage')}
        confirmLabel={t('account:profile.signOut')}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
