import { calculateProfit, calculateSettlement, RECYCLER_RATE_BANI } from '@naveta/rules';

const REFERENCE_LENGTH = 8;

function listCountLines({ declaredCount, actualCount, finalCount }) {
  const lines = [{ name: 'posted', count: declaredCount }];
  if (actualCount !== null) lines.push({ name: 'pickedUp', count: actualCount });
  if (finalCount !== null && finalCount !== actualCount) {
    lines.push({ name: 'paidFor', count: finalCount });
  }
  return lines;
}

function listRecyclerLines({ finalCount, rewardBani }) {
  const total = { name: 'received', amountBani: rewardBani, isTotal: true };
  return finalCount > 0 ? [{ name: 'rate', amountBani: RECYCLER_RATE_BANI }, total] : [total];
}

function listCollectorLines({ finalCount, rewardBani, platformFeeBani, costBani, refundBani }) {
  return [
    { name: 'payout', amountBani: rewardBani },
    { name: 'fee', amountBani: platformFeeBani },
    { name: 'paid', amountBani: costBani, isTotal: true },
    { name: 'refunded', amountBani: refundBani },
    { name: 'profit', amountBani: calculateProfit(finalCount) },
  ].filter((line) => line.isTotal || line.amountBani > 0);
}

/** Builds the receipt of an ended order, for the user's role in it. It names no person or place. */
export function buildReceipt(order) {
  const settlement = calculateSettlement(order.declaredCount, order.finalCount ?? 0);
  const listMoneyLines = order.role === 'recycler' ? listRecyclerLines : listCollectorLines;
  return {
    reference: order.id.slice(-REFERENCE_LENGTH).toUpperCase(),
    countLines: listCountLines(order),
    moneyLines: listMoneyLines(settlement),
  };
}
