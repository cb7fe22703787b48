import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateUser } from '../../hooks/account/useUpdateUser';
import { ErrorNotice } from '../common';
import { ListCard, SwitchRow } from '../ui';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGE_PREFERENCES = ['system', 'ro', 'en'];
const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function PreferencesCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const preferences = usePreferences();
  const mailUpdate = useUpdateUser();
  const { orderMailEnabled } = mailUpdate.isPending ? mailUpdate.variables : user;
  return (
    <>
      <ListCard>
        <ChoiceRow
          icon="web"
          tone="info"
          title={t('account:language.title')}
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`account:language.options.${value}`),
          }))}
          value={preferences.languagePreference}
          onChange={preferences.setLanguagePreference}
        />
        <ChoiceRow
          icon="theme-light-dark"
          tone="violet"
          title={t('account:theme.title')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`account:theme.options.${value}`),
          }))}
          value={preferences.themePreference}
          onChange={preferences.setThemePreference}
        />
        <SwitchRow
          icon="email-outline"
          tone="warning"
          title={t('account:profile.orderMail')}
          subtitle={
            isOnline ? t('account:profile.orderMailHint') : t('common:offline.actionDisabled')
          }
          value={orderMailEnabled}
          disabled={!isOnline || mailUpdate.isPending}
          onChange={(isEnabled) => mailUpdate.mutate({ orderMailEnabled: isEnabled })}
        />
      </ListCard>
      <ErrorNotice error={mailUpdate.error} />
    </>
  );
}
