import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppTheme } from '../../styles';
import { HEADER_OVERLAP } from './HeaderGradient';

// iOS draws the spinner behind the content, where a HeaderExtension would hide it.
const ABOVE_CONTENT = { zIndex: 1 };

/** Returns a RefreshControl that spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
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
