import { COLLECTOR_PRICE_BANI, RECYCLER_RATE_BANI } from '@naveta/rules';
import { isSameDay } from 'date-fns/isSameDay';

const HOLD_TYPES = ['reserve', 'release', 'refund'];

/** True for a row that moves reserved funds and leaves the balance alone. */
export function isHoldRow(row) {
  return row.orderId !== null && HOLD_TYPES.includes(row.type);
}

function sumAmounts(rows) {
  return rows.reduce((total, row) => total + row.amountBani, 0);
}

/** `transactions` are newest first. Each group lists its rows in the order of writing. */
function groupRowsByEvent(transactions) {
  const rowsByEventId = new Map();
  for (const row of transactions) {
    rowsByEventId.set(row.eventId, [row, ...(rowsByEventId.get(row.eventId) ?? [])]);
  }
  return [...rowsByEventId.values()];
}

function countBottles(rows) {
  const payoutRow = rows.find((row) => row.type === 'payout_recycler');
  if (payoutRow) return Math.abs(payoutRow.amountBani) / RECYCLER_RATE_BANI;
  return Math.abs(sumAmounts(rows)) / COLLECTOR_PRICE_BANI;
}

function getEventKind({ eventKind }, amountBani) {
  if (eventKind !== 'settlement') return eventKind;
  return amountBani > 0 ? 'earning' : 'payment';
}

/** `amountBani` is the change of the balance or, with `isHoldOnly`, the size of the hold. */
function buildEvent(rows, withdrawals) {
  const [{ eventId, orderId, withdrawalId, createdAt }] = rows;
  const balanceRows = rows.filter((row) => !isHoldRow(row));
  const isHoldOnly = balanceRows.length === 0;
  const amountBani = isHoldOnly ? Math.abs(sumAmounts(rows)) : sumAmounts(balanceRows);
  return {
    type: 'event',
    id: eventId,
    kind: getEventKind(rows[0], amountBani),
    createdAt,
    amountBani,
    isHoldOnly,
    rows: [...balanceRows, ...rows.filter(isHoldRow)],
    orderId,
    bottleCount: orderId ? countBottles(rows) : null,
    withdrawal: withdrawals.find((withdrawal) => withdrawal.id === withdrawalId),
  };
}

/** Merges the pages of GET /wallet. `activity` holds day headings, each followed by its events. */
export function mergeWalletPages(pages) {
  const withdrawals = pages.flatMap((page) => page.withdrawals);
  const rowGroups = groupRowsByEvent(pages.flatMap((page) => page.transactions));
  // The oldest event may continue on the next page, and would show a wrong total until then.
  const completeGroups = pages.at(-1).nextCursor ? rowGroups.slice(0, -1) : rowGroups;
  const events = completeGroups.map((rows) => buildEvent(rows, withdrawals));

  const activity = events.flatMap((event, index) => {
    const startsDay = index === 0 || !isSameDay(event.createdAt, events[index - 1].createdAt);
    const heading = { type: 'day', id: `day-${event.id}`, date: event.createdAt };
    return startsDay ? [heading, event] : [event];
  });
  const [{ balanceBani, reservedBani, holds, pendingDeposits }] = pages;
  return { balanceBani, reservedBani, holds, pendingDeposits, withdrawals, activity };
}
