import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Explains a `failure` of getDevicePosition, followed by the caller's `advice`. */
export function LocationFailureNotice({ failure, advice }) {
  const { t } = useTranslation();
  const reason = failure && t(`map:location.failures.${failure}`);
  useAnnouncement(reason);
  if (!failure) return null;
  const settingsAction = { label: t('map:location.openSettings'), onPress: openSettings };
  return (
    <Notice
      role="status"
      tone="neutral"
      icon="crosshairs-off"
      message={advice ? `${reason} ${advice}` : reason}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
