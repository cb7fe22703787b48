import { useInfiniteQuery } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import { createWithdrawal, fetchWallet } from '../../services/api/wallet';
import { playErrorHaptic, playSuccessHaptic } from '../../services/device/haptics';
import { mergeWalletPages } from '../../utils/walletActivity';
import { useApiMutation } from '../useApiMutation';
import { BALANCE_KEYS, WALLET_KEY } from '../../services/queryKeys';

function selectMergedPage(data) {
  return { ...data, pages: [mergeWalletPages(data.pages)] };
}

/** Returns the wallet's infinite query. Its pages are merged into one, as an event can span two. */
export function useWalletActivity() {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: WALLET_KEY,
    queryFn: ({ pageParam, signal }) => fetchWallet(apiClient, { cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectMergedPage,
  });
}

export function useCreateWithdrawal() {
  return useApiMutation({
    request: createWithdrawal,
    persistKeysAs: 'withdrawal',
    invalidates: BALANCE_KEYS,
    onSuccess: () => playSuccessHaptic(),
    onError: () => playErrorHaptic(),
  });
}
