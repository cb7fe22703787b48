import { calculateCost } from '@naveta/rules';

import { formatIsoTimeSql, selectRow, selectRows } from '../../db/query.js';
import { slicePage } from '../../http/cursor.js';
import { listDeposits } from '../deposits/service.js';
import { listWithdrawals } from '../withdrawals/view.js';

const PAGE_SIZE = 50;

const TRANSACTIONS_SQL = `
  SELECT entry.sequence, entry.id, entry.user_id AS "userId", entry.order_id AS "orderId",
    entry.type, entry.amount_bani AS "amountBani", entry.status,
    ${formatIsoTimeSql('entry.created_at')} AS "createdAt",
    event.id AS "eventId", event.kind AS "eventKind", event.withdrawal_id AS "withdrawalId"
  FROM transactions AS entry JOIN ledger_events AS event ON event.id = entry.event_id`;

// The row comparison and the order name both columns of transactions_user. With sequence alone,
// the planner may walk the primary key through the rows of every user.
const PAGE_SQL = `${TRANSACTIONS_SQL}
  WHERE entry.user_id >= $userId AND (entry.user_id, entry.sequence) < ($userId, $cursor)
  ORDER BY entry.user_id DESC, entry.sequence DESC
  LIMIT ${PAGE_SIZE + 1}`;

const EXPORT_SQL = `${TRANSACTIONS_SQL} WHERE entry.user_id = $userId ORDER BY entry.sequence DESC`;

const HOLDS_SQL = `
  SELECT id AS "orderId", status, declared_count AS "declaredCount", area_text AS "areaText"
  FROM orders WHERE collector_id = $userId AND ended_at IS NULL
  ORDER BY claimed_at`;

// One statement has one snapshot, so the figures always agree with the holds and the rows.
const WALLET_SQL = `
  SELECT balance_bani AS "balanceBani", reserved_bani AS "reservedBani",
    (SELECT coalesce(json_agg(hold), '[]') FROM (${HOLDS_SQL}) AS hold) AS holds,
    (SELECT coalesce(json_agg(page), '[]') FROM (${PAGE_SQL}) AS page) AS "transactionRows",
    EXISTS (
      SELECT FROM deposits WHERE user_id = $userId AND status = 'pending'
    ) AS "hasPendingDeposits"
  FROM users WHERE id = $userId`;

function toTransactionView({ sequence, ...transaction }) {
  return transaction;
}

export async function getWallet(context, { userId, cursor = Number.MAX_SAFE_INTEGER }) {
  const wallet = await selectRow(context, WALLET_SQL, { userId, cursor });
  const { page, nextCursor } = slicePage(wallet.transactionRows, PAGE_SIZE, (row) => row.sequence);
  const withdrawalIds = page.map((row) => row.withdrawalId).filter(Boolean);
  return {
    balanceBani: wallet.balanceBani,
    reservedBani: wallet.reservedBani,
    holds: wallet.holds.map((hold) => ({ ...hold, amountBani: calculateCost(hold.declaredCount) })),
    pendingDeposits: wallet.hasPendingDeposits
      ? await listDeposits(context, { userId, status: 'pending' })
      : [],
    transactions: page.map(toTransactionView),
    withdrawals:
      withdrawalIds.length > 0 ? await listWithdrawals(context, { id: withdrawalIds }) : [],
    nextCursor,
  };
}

export async function exportTransactions(context, userId) {
  const rows = await selectRows(context, EXPORT_SQL, { userId });
  return { transactions: rows.map(toTransactionView) };
}
