import { useQueryClient } from '@tanstack/react-query';
import { isClientError } from '../../services/api/ApiError';
import {
  answerQuestion,
  cancelOrder,
  confirmOrder,
  disputeOrder,
  pickUpOrder,
  releaseOrder,
  requestRelease,
} from '../../services/api/orders';
import { storeOrder } from './orderCache';
import { useApiMutation } from '../useApiMutation';
import { BALANCE_KEYS, MY_ORDERS_KEY, NEARBY_ORDERS_KEY } from '../../services/queryKeys';

/**
 * The mutation of a `request` that answers with an order. Pass `onSuccess` here and not to
 * `mutate`: a change of status can unmount the caller.
 */
export function useOrderMutation(request, { onSuccess, onError } = {}) {
  const queryClient = useQueryClient();
  return useApiMutation({
    request,
    // The answer can hold an address, which must not stay in the mutation cache.
    gcTime: 0,
    invalidates: [...BALANCE_KEYS, NEARBY_ORDERS_KEY],
    async onSuccess(order, variables) {
      await storeOrder(queryClient, order);
      onSuccess?.(order, variables);
    },
    onError(error, variables) {
      // A refusal means that the cached order or balance is out of date.
      if (isClientError(error)) queryClient.invalidateQueries({ queryKey: MY_ORDERS_KEY });
      onError?.(error, variables);
    },
  });
}

export const useAnswerQuestion = (callbacks) => useOrderMutation(answerQuestion, callbacks);
export const useCancelOrder = (callbacks) => useOrderMutation(cancelOrder, callbacks);
export const useConfirmOrder = (callbacks) => useOrderMutation(confirmOrder, callbacks);
export const useDisputeOrder = (callbacks) => useOrderMutation(disputeOrder, callbacks);
export const usePickUpOrder = (callbacks) => useOrderMutation(pickUpOrder, callbacks);
export const useReleaseOrder = (callbacks) => useOrderMutation(releaseOrder, callbacks);
export const useRequestRelease = (callbacks) => useOrderMutation(requestRelease, callbacks);
