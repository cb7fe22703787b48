// Each function runs inside the caller's transaction.

import {
  WITHDRAWAL_FEE_BANI,
  assertFundsAvailable,
  buildWithdrawalEntries,
  buildWithdrawalRefundEntries,
  getIbanEnding,
} from '@naveta/rules';
import { Transaction } from 'sequelize';

import { finalizeWithdrawalEntries, postLedgerEvent } from '../../ledger/ledger.js';
import { assertUserActive, lockCaller, lockUser } from '../../users/locks.js';
import { notifyIbanChange } from '../account/profile.js';
import { notifyUser } from '../notifications/notifyUser.js';

/** The mail cannot be switched off: it is how the owner of a stolen phone learns of a withdrawal. */
function notifyWithdrawalStep(context, user, withdrawal, kind) {
  const { amountBani, feeBani, iban, reference, rejectionReason } = withdrawal;
  return notifyUser(context, user, {
    kind,
    mail: 'always',
    params: {
      amountBani,
      feeBani,
      totalBani: amountBani + feeBani,
      ibanEnding: getIbanEnding(iban),
      reference,
      rejectionReason,
    },
  });
}

/** Debits the amount and its fee at once, remembers the account, and returns the withdrawal's id. */
export async function requestWithdrawal(context, { userId, amountBani, iban, holderName }) {
  const user = await lockCaller(context, userId);
  assertUserActive(user);
  assertFundsAvailable(user, amountBani + WITHDRAWAL_FEE_BANI);

  await notifyIbanChange(context, user, iban);
  await user.update({ iban, holderName: holderName ?? user.holderName });
  const withdrawal = await context.models.Withdrawal.create({
    userId,
    amountBani,
    feeBani: WITHDRAWAL_FEE_BANI,
    iban,
    holderName: user.holderName || user.displayName || null,
    createdAt: context.clock.now(),
  });
  const entries = buildWithdrawalEntries(withdrawal);
  await postLedgerEvent(context, { kind: 'withdrawal', withdrawalId: withdrawal.id, entries });
  await notifyWithdrawalStep(context, user, withdrawal, 'withdrawal_requested');
  return withdrawal.id;
}

async function lockWithdrawalAndUser(context, withdrawalId) {
  const withdrawal = await context.models.Withdrawal.findByPk(withdrawalId, {
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  return { withdrawal, user: await lockUser(context, withdrawal.userId) };
}

export async function payWithdrawal(context, withdrawalId) {
  const { withdrawal, user } = await lockWithdrawalAndUser(context, withdrawalId);
  await withdrawal.update({ status: 'paid', endedAt: context.clock.now() });
  await finalizeWithdrawalEntries(context, withdrawalId, 'done');
  await notifyWithdrawalStep(context, user, withdrawal, 'withdrawal_paid');
}

/** Refunds the amount and the fee. */
export async function rejectWithdrawal(context, withdrawalId, rejectionReason) {
  const { withdrawal, user } = await lockWithdrawalAndUser(context, withdrawalId);
  await withdrawal.update({ status: 'rejected', rejectionReason, endedAt: context.clock.now() });
  await finalizeWithdrawalEntries(context, withdrawalId, 'failed');
  const entries = buildWithdrawalRefundEntries(withdrawal);
  await postLedgerEvent(context, { kind: 'withdrawal_refund', withdrawalId, entries });
  await notifyWithdrawalStep(context, user, withdrawal, 'withdrawal_rejected');
}
