// The only code that writes ledger rows, balances or reserved funds.

import { calculateWalletChange } from '@naveta/rules';

import { executeStatement } from '../db/query.js';
import { assertInTransaction } from '../db/transactions.js';

const UPDATE_WALLET_SQL = `
  UPDATE users
  SET balance_bani = balance_bani + $balanceBani,
      reserved_bani = reserved_bani + $reservedBani,
      revision = revision + 1
  WHERE id = $userId`;

const FINALIZE_WITHDRAWAL_SQL = `
  UPDATE transactions SET status = $status
  WHERE event_id = (
    SELECT id FROM ledger_events WHERE withdrawal_id = $withdrawalId AND kind = 'withdrawal'
  )`;

/**
 * Writes one movement of money. The caller has locked the users in `entries`, which come from a
 * builder in rules/. `subject` is one of `orderId`, `depositId` and `withdrawalId`.
 */
export async function postLedgerEvent(context, { kind, entries, ...subject }) {
  assertInTransaction('postLedgerEvent');
  const { LedgerEvent, Transaction } = context.models;
  const createdAt = context.clock.now();

  const event = await LedgerEvent.create({ kind, ...subject, createdAt });
  await Transaction.bulkCreate(
    entries.map((entry) => ({ ...entry, eventId: event.id, orderId: event.orderId, createdAt })),
  );
  for (const userId of new Set(entries.map((entry) => entry.userId))) {
    const change = calculateWalletChange(entries, userId);
    await executeStatement(context, UPDATE_WALLET_SQL, { userId, ...change });
  }
}

/** Sets the pending rows of a withdrawal to `status`, which is 'done' or 'failed'. */
export async function finalizeWithdrawalEntries(context, withdrawalId, status) {
  assertInTransaction('finalizeWithdrawalEntries');
  await executeStatement(context, FINALIZE_WITHDRAWAL_SQL, { withdrawalId, status });
}
