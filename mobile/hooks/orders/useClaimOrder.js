import { useQueryClient } from '@tanstack/react-query';
import { claimOrder, fetchOrder } from '../../services/api/orders';
import { playErrorHaptic, playSuccessHaptic } from '../../services/device/haptics';
import { removeNearbyOrder } from '../map/nearbyOrdersCache';
import { useOrderMutation } from './useOrderActions';

/** Returns true if `error` means that nobody can claim the order any more. */
export function isOrderUnavailable(error) {
  return ['order_taken', 'order_not_found'].includes(error?.code);
}

/**
 * The idempotency key of a claim whose reply was lost does not outlive the screen. A later retry
 * is refused with `order_taken`, so check whether the order's collector is this user.
 */
async function claimOrRecoverOrder(client, variables) {
  try {
    return await claimOrder(client, variables);
  } catch (error) {
    if (error.code !== 'order_taken') throw error;
    const order = await fetchOrder(client, variables).catch(() => null);
    if (order?.role !== 'collector') throw error;
    return order;
  }
}

/** Returns the mutation that claims `{ orderId, version }`. Won or lost, the pin leaves the map. */
export function useClaimOrder() {
  const queryClient = useQueryClient();
  return useOrderMutation(claimOrRecoverOrder, {
    onSuccess(order) {
      removeNearbyOrder(queryClient, order.id);
      playSuccessHaptic();
    },
    onError(error, { orderId }) {
      if (isOrderUnavailable(error)) removeNearbyOrder(queryClient, orderId);
      playErrorHaptic();
    },
  });
}
