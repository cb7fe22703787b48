// Every amount is an integer number of bani. 1 RON is 100 bani.

export const RECYCLER_RATE_BANI = 20;
export const PLATFORM_FEE_BANI = 5;
export const COLLECTOR_PRICE_BANI = RECYCLER_RATE_BANI + PLATFORM_FEE_BANI;
/** What a return point pays for one SGR container. */
export const CONTAINER_DEPOSIT_BANI = 50;

export const DEPOSIT_FEE_PERCENT = 2;
export const WITHDRAWAL_FEE_BANI = 200;

export function calculateReward(bottleCount) {
  return bottleCount * RECYCLER_RATE_BANI;
}

export function calculateCost(bottleCount) {
  return bottleCount * COLLECTOR_PRICE_BANI;
}

/** An estimate: the return point pays the container deposit, the app does not. */
export function calculateProfit(bottleCount) {
  return bottleCount * CONTAINER_DEPOSIT_BANI - calculateCost(bottleCount);
}

/** The fee rounds half up. */
export function calculateDeposit(amountBani) {
  const feeBani = Math.floor((amountBani * DEPOSIT_FEE_PERCENT + 50) / 100);
  return { feeBani, netBani: amountBani - feeBani };
}

export function calculateAvailable({ balanceBani, reservedBani }) {
  return balanceBani - reservedBani;
}

/** Splits the hold on an order. Bottles beyond `declaredCount` are not paid for. */
export function calculateSettlement(declaredCount, actualCount) {
  const finalCount = Math.min(declaredCount, actualCount);
  return {
    finalCount,
    rewardBani: calculateReward(finalCount),
    platformFeeBani: finalCount * PLATFORM_FEE_BANI,
    costBani: calculateCost(finalCount),
    refundBani: calculateCost(declaredCount - finalCount),
  };
}
