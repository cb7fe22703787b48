import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useShowToast } from '../../context/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppTheme } from '../../styles';
import { HEADER_OVERLAP } from './HeaderGradient';

// iOS draws the spinner behind the content, where a HeaderExtension would hide it.
const ABOVE_CONTENT = { zIndex: 1 };

/**
 * Returns a RefreshControl that spins for a pull only, not for a background refetch.
 * `onRefresh` resolves with one or more query results; the first error among them is shown.
 */
export function useRefreshControl(onRefresh) {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    const results = [await onRefresh()].flat();
    setIsRefreshing(false);
    const error = results.find((result) => result?.error)?.error;
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  return (
    <RefreshControl
      // A refetch stays paused while offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      progressViewOffset={HEADER_OVERLAP}
      tintColor={colors.lime}
      style={ABOVE_CONTENT}
    />
  );
}
