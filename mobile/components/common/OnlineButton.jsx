import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui';

/**
 * A Button for an action that needs the backend. While offline it is disabled and shows
 * `offlineReason`; pass null where a neighbouring button already gives the reason.
 */
export function OnlineButton({ offlineReason, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return <Button {...props} />;
  const reason = offlineReason === undefined ? t('common:offline.actionDisabled') : offlineReason;
  return <Button {...props} disabled disabledReason={reason} />;
}
