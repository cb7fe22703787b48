import { formatMoney } from '@naveta/rules';

import { createRowJob } from '../../worker/jobFactories.js';
import { lockDeposit } from '../deposits/locks.js';
import { failDeposit, notifyDepositOutcome, reverseDeposit } from '../deposits/outcomes.js';
import { resolveDispute } from '../orders/service.js';
import { payWithdrawal, rejectWithdrawal } from '../withdrawals/service.js';
import { advanceSuspension, reinstateUser } from './suspension.js';

/** By decision kind. A handler returns the outcome, or null when it needs another transaction. */
const DECISION_HANDLERS = {
  async pay_withdrawal(context, { withdrawalId }) {
    await payWithdrawal(context, withdrawalId);
    return 'paid';
  },

  async reject_withdrawal(context, { withdrawalId, note }) {
    await rejectWithdrawal(context, withdrawalId, note);
    return 'rejected and refunded';
  },

  async resolve_dispute(context, { orderId, bottleCount }) {
    await resolveDispute(context, { orderId, bottleCount });
    return bottleCount > 0 ? 'completed' : 'cancelled';
  },

  async reverse_deposit(context, { depositId }) {
    const deposit = await lockDeposit(context, depositId);
    const { takenBani, lossBani } = await reverseDeposit(context, deposit);
    return `took ${formatMoney(takenBani, 'en')}, lost ${formatMoney(lossBani, 'en')}`;
  },

  async close_deposit(context, { depositId }) {
    const deposit = await lockDeposit(context, depositId);
    if (deposit.status !== 'pending') return `skipped: the deposit was already ${deposit.status}`;
    await failDeposit(context, deposit, 'closed');
    await notifyDepositOutcome(context, deposit);
    return 'closed';
  },

  async suspend_user(context, { userId }) {
    return (await advanceSuspension(context, userId)) ? 'suspended' : null;
  },

  async reinstate_user(context, { userId }) {
    await reinstateUser(context, userId);
    return 'reinstated';
  },
};

async function applyDecision(context, decision) {
  const outcome = await DECISION_HANDLERS[decision.kind](context, decision);
  if (outcome) await decision.update({ outcome, appliedAt: context.clock.now() });
}

export const decisionJob = createRowJob({
  name: 'apply operator decisions',
  modelName: 'OperatorDecision',
  getDueFilter: () => ({ appliedAt: null }),
  sortAttribute: 'id',
  processRow: applyDecision,
});
