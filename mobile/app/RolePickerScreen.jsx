import { ROLES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { RoleCard } from '../components/account/RoleCard';
import { RoleSwitchError } from '../components/account/RoleSwitchError';
import { Screen } from '../components/common';
import { Notice, Text } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useUpdateUser } from '../hooks/account/useUpdateUser';

export default function RolePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { activeRole } = useSession().user;
  const isOnline = useIsOnline();
  const roleSwitch = useUpdateUser();

  function selectRole(role) {
    if (role === activeRole) navigation.goBack();
    else roleSwitch.mutate({ activeRole: role });
  }

  return (
    <Screen
      title={t('account:roles.title')}
      subtitle={activeRole ? undefined : t('account:step', { number: 2 })}
    >
      {!isOnline && <Notice tone="neutral" message={t('common:offline.actionDisabled')} />}
      <RoleSwitchError mutation={roleSwitch} />
      {ROLES.map((role) => (
        <RoleCard
          key={role}
          role={role}
          isActive={role === activeRole}
          loading={roleSwitch.isPending && roleSwitch.variables.activeRole === role}
          disabled={!isOnline || roleSwitch.isPending}
          onPress={() => selectRole(role)}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('account:roles.hint')}
      </Text>
    </Screen>
  );
}
