// Brings a deposit in line with the gateway. The gateway is never called inside a transaction.

import { HOUR_MS, MINUTE_MS } from '@naveta/rules';

import { runInTransaction } from '../../db/transactions.js';
import { lockUser } from '../../users/locks.js';
import { incrementRevisions } from '../../users/revision.js';
import { lockDeposit } from './locks.js';
import { creditDeposit, failDeposit, notifyDepositOutcome } from './outcomes.js';

/** Time for 3-D Secure. It is also far longer than a charge request can stay in flight. */
export const DEPOSIT_TIMEOUT_MS = 10 * MINUTE_MS;
const MIN_LOOKUP_INTERVAL_MS = 2000;
const MAX_LOOKUP_INTERVAL_MS = HOUR_MS;

const PROBLEM_STATES = ['mismatched', 'needs_review', 'bad_api_key'];
const UNANSWERED_STATES = ['unknown', 'locked', 'bad_api_key', 'refused'];
const FAILURE_REASONS_BY_STATE = {
  declined: 'declined',
  cancelled: 'not_completed',
  never_created: 'not_completed',
};

/**
 * Retrieves the payment, and cancels it if it is abandoned. Resolves with the gateway's report, or
 * with the state 'never_created' once a missing payment can no longer appear.
 */
export async function lookUpPayment({ gateway, clock }, deposit, signal) {
  // Computed before the call, so that a slow answer cannot make an early "not found" look final.
  const isAbandoned =
    deposit.chargeRefused || clock.now() - deposit.createdAt >= DEPOSIT_TIMEOUT_MS;
  const report = await gateway.retrievePayment(deposit, { signal });
  if (!isAbandoned) return report;

  if (report.state === 'not_found' && deposit.gatewayStatus === null) {
    return { state: 'never_created' };
  }
  if (report.state === 'awaiting_customer') {
    const cancellationReport = await gateway.cancelPayment(deposit, { signal });
    if (cancellationReport.gatewayStatus) return cancellationReport;
  }
  return report;
}

function findProblem(deposit, { state, gatewayStatus }) {
  const isMissing = state === 'not_found' && deposit.gatewayStatus !== null;
  if (isMissing || PROBLEM_STATES.includes(state)) return state;
  return gatewayStatus ? null : deposit.problem;
}

async function updatePendingDeposit(context, deposit, report) {
  const { state, gatewayStatus, actionUrl } = report;
  const hasNewAction = Boolean(gatewayStatus) && actionUrl !== deposit.actionUrl;
  await deposit.update({
    problem: findProblem(deposit, report),
    ...(gatewayStatus && { gatewayStatus, actionUrl }),
  });

  const failureReason = FAILURE_REASONS_BY_STATE[state];
  if (state === 'succeeded') await creditDeposit(context, deposit);
  else if (failureReason) await failDeposit(context, deposit, failureReason);
  else if (hasNewAction) await incrementRevisions(context, [deposit.userId]);
}

/**
 * A charge can appear after its deposit failed. It goes to the operator instead of the wallet if
 * they closed the deposit, and so may have refunded it, or if the account no longer exists.
 */
async function updateFailedDeposit(context, deposit, { state, gatewayStatus }) {
  const isNewMismatch = state === 'mismatched' && deposit.problem !== 'mismatched';
  if (state !== 'succeeded' && !isNewMismatch) return;

  const user = await lockUser(context, deposit.userId);
  const canCredit = state === 'succeeded' && deposit.failureReason !== 'closed' && !user.deletedAt;
  await deposit.update({ gatewayStatus });
  if (canCredit) await creditDeposit(context, deposit);
  else await deposit.update({ problem: 'charged_after_failure' });
}

/** The interval grows with the deposit's age. An ended deposit needs only one readable answer. */
function calculateNextLookupTime(deposit, report, now) {
  if (deposit.status !== 'pending' && !UNANSWERED_STATES.includes(report.state)) return null;
  const intervalMs = Math.max((now - deposit.createdAt) / 5, MIN_LOOKUP_INTERVAL_MS);
  return new Date(now.getTime() + Math.min(intervalMs, MAX_LOOKUP_INTERVAL_MS));
}

/**
 * Applies `report` under the deposit's lock, so that any number of requests and workers can report
 * on one payment. `snapshot` is the deposit as it was before the gateway was called.
 */
export function applyReport(context, snapshot, report) {
  const { state, gatewayStatus, errorCode, chargeback } = report;
  if (errorCode || PROBLEM_STATES.includes(state)) {
    const level = PROBLEM_STATES.includes(state) ? 'error' : 'warn';
    const fields = { depositId: snapshot.id, state, gatewayStatus, errorCode };
    context.logger[level](fields, 'the gateway did not confirm a deposit');
  }

  return runInTransaction(context, async () => {
    const deposit = await lockDeposit(context, snapshot.id);
    const previousStatus = deposit.status;

    if (previousStatus === 'pending') await updatePendingDeposit(context, deposit, report);
    if (previousStatus === 'failed') await updateFailedDeposit(context, deposit, report);
    if (snapshot.status === 'done' && gatewayStatus) {
      const problem = state === 'succeeded' ? null : 'changed_after_credit';
      await deposit.update({ gatewayStatus, problem });
    }
    if (chargeback && deposit.status === 'done') {
      const { status: chargebackStatus, amountBani: chargebackBani } = chargeback;
      await deposit.update({ chargebackStatus, chargebackBani });
    }
    if (snapshot.lookedUpAt && deposit.status !== previousStatus) {
      await notifyDepositOutcome(context, deposit);
    }

    // A lookup that was requested during the gateway call still has to happen.
    if (deposit.nextLookupAt?.getTime() === snapshot.nextLookupAt.getTime()) {
      const nextLookupAt = calculateNextLookupTime(deposit, report, context.clock.now());
      await deposit.update({ nextLookupAt });
    }
  });
}
