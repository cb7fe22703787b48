import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import {
  blockCounterparty,
  deleteBlock,
  fetchBlocks,
  rateOrder,
  reportOrder,
} from '../../services/api/trust';
import { playSuccessHaptic } from '../../services/device/haptics';
import { useApiMutation } from '../useApiMutation';
import { useOrderMutation } from '../orders/useOrderActions';
import { MESSAGES_KEY, NEARBY_ORDERS_KEY } from '../../services/queryKeys';

const BLOCKS_KEY = ['blocks'];
const KEYS_AFFECTED_BY_BLOCKS = [BLOCKS_KEY, NEARBY_ORDERS_KEY, MESSAGES_KEY];

export function useRateOrder() {
  return useOrderMutation(rateOrder, { onSuccess: playSuccessHaptic });
}

export function useReportOrder() {
  return useApiMutation({ request: reportOrder });
}

export function useBlocks() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: ({ signal }) => fetchBlocks(apiClient, { signal }),
  });
}

export function useBlockCounterparty() {
  return useApiMutation({ request: blockCounterparty, invalidates: KEYS_AFFECTED_BY_BLOCKS });
}

export function useDeleteBlock() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: deleteBlock,
    invalidates: KEYS_AFFECTED_BY_BLOCKS,
    onSuccess(_body, { id }) {
      queryClient.setQueryData(
        BLOCKS_KEY,
        (data) => data && { blocks: data.blocks.filter((block) => block.id !== id) },
      );
    },
  });
}
