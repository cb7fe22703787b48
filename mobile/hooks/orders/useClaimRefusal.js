import { assertCanClaim, RuleError } from '@naveta/rules';
import { useSession } from '../../context/SessionContext';
import { selectClaims, useMyOrders } from './useMyOrders';

/** Returns the RuleError with which the server would refuse a claim on `order`, or null. */
export function useClaimRefusal(order) {
  const { user } = useSession();
  const claimedOrderCount = selectClaims(useMyOrders().data?.orders).length;
  try {
    // Only the server knows the collector's releases.
    assertCanClaim({ order, user, claimedOrderCount, releaseTimes: [] });
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}
