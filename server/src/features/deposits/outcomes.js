// The ways in which a deposit ends. Each function takes a locked deposit.

import {
  buildDepositEntries,
  buildDepositReversalEntries,
  calculateAvailable,
  calculateReversal,
} from '@naveta/rules';

import { postLedgerEvent } from '../../ledger/ledger.js';
import { lockUser } from '../../users/locks.js';
import { incrementRevisions } from '../../users/revision.js';
import { notifyUser } from '../notifications/notifyUser.js';

export async function creditDeposit(context, deposit) {
  await lockUser(context, deposit.userId);
  await deposit.update({
    status: 'done',
    failureReason: null,
    actionUrl: null,
    problem: null,
    endedAt: context.clock.now(),
  });
  const entries = buildDepositEntries(deposit);
  await postLedgerEvent(context, { kind: 'deposit', depositId: deposit.id, entries });
}

export async function failDeposit(context, deposit, failureReason) {
  const endedAt = context.clock.now();
  await deposit.update({ status: 'failed', failureReason, actionUrl: null, endedAt });
  await incrementRevisions(context, [deposit.userId]);
}

/** For a deposit that ended after its request was answered, when the user may have left. */
export async function notifyDepositOutcome(context, deposit) {
  const { status, amountBani, feeBani } = deposit;
  await notifyUser(context, await lockUser(context, deposit.userId), {
    kind: `deposit_${status}`,
    params: { amountBani, netBani: amountBani - feeBani },
  });
}

/** Takes a charged-back deposit out of the books. Reserved funds are left to their orders. */
export async function reverseDeposit(context, deposit) {
  const user = await lockUser(context, deposit.userId);
  const chargebackBani = deposit.chargebackBani ?? deposit.amountBani;
  const reversal = calculateReversal(chargebackBani, calculateAvailable(user));
  const { reversedBani, lossBani, takenBani } = reversal;

  await deposit.update({ reversedBani, lossBani, reversedAt: context.clock.now() });
  const entries = buildDepositReversalEntries({ userId: user.id, ...reversal });
  await postLedgerEvent(context, { kind: 'deposit_reversal', depositId: deposit.id, entries });
  await notifyUser(context, user, {
    kind: 'deposit_reversed',
    params: { chargebackBani, takenBani },
    mail: 'always',
  });
  return reversal;
}
