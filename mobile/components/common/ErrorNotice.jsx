import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Shows the translated message of `error` inline, or nothing if there is no error. */
export function ErrorNotice({ error, onRetry, ...props }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  if (!message) return null;
  const action = onRetry && { label: t('common:actions.retry'), onPress: onRetry };
  return <Notice role="alert" tone="danger" message={message} action={action} {...props} />;
}
