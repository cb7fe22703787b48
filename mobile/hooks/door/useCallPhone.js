import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';

/** Returns `callPhone(phone)`, which opens the dialler. It needs no data connection. */
export function useCallPhone() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (phone) =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ tone: 'danger', message: t('door:details.callFailed') }),
    );
}
