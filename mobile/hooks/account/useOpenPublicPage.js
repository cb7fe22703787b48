import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useApiClient } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';

/** Returns `openPublicPage(path)`, which shows a page of the backend in the app's language. */
export function useOpenPublicPage() {
  const { t } = useTranslation();
  const { baseUrl } = useApiClient();
  const { language } = usePreferences();
  const showToast = useShowToast();
  return (path) =>
    openBrowserAsync(`${baseUrl}${path}?lang=${language}`).catch(() =>
      showToast({ tone: 'danger', message: t('account:pages.openFailed') }),
    );
}
