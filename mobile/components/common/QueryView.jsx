import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState, SkeletonCards } from '../ui';

function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = onRetry && {
    variant: 'secondary',
    icon: 'refresh',
    label: t('common:actions.retry'),
    onPress: onRetry,
  };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common:error.title')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

/**
 * Renders `children(data)` whenever `query` has data, even cached data after a failed refetch.
 * Otherwise renders the offline state, the error state or `skeleton`.
 */
export function QueryView({ query, skeleton = <SkeletonCards />, isEmpty, empty, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('common:offline.title')}
        message={t('common:offline.message')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
