import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { OnlineButton } from '../common';

/** Counts down to `resendAt`, in epoch milliseconds, and is enabled from then on. */
export function ResendButton({ resendAt, loading, onPress }) {
  const { t } = useTranslation();
  const seconds = Math.ceil((resendAt - useNow(1000)) / 1000);
  return (
    <OnlineButton
      compact
      variant="text"
      icon="refresh"
      label={seconds > 0 ? t('account:code.resendIn', { seconds }) : t('account:code.resend')}
      disabled={seconds > 0}
      loading={loading}
      offlineReason={null}
      onPress={onPress}
    />
  );
}
