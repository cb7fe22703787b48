import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { Button } from '../ui';

/** Writes a Romanian E.164 number as people dial it at home. Other numbers stay as they are. */
export function formatPhone(phone) {
  return phone.replace(/^\+40(\d{3})(\d{3})(\d{3})$/, '0$1\u00a0$2\u00a0$3');
}

/** Opens the dialler, which needs no data connection. */
export function CallButton({ phone }) {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function openDialler() {
    openURL(`tel:${phone}`).catch(() =>
      showToast({ message: t('door:details.callFailed'), tone: 'danger' }),
    );
  }

  return (
    <Button
      variant="secondary"
      icon="phone-outline"
      label={t('door:details.call', { phone: formatPhone(phone) })}
      onPress={openDialler}
    />
  );
}
