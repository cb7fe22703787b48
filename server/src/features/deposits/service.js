import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, RuleError, calculateDeposit } from '@naveta/rules';

import { runInTransaction } from '../../db/transactions.js';
import { assertUserActive, lockCaller } from '../../users/locks.js';
import { incrementRevisions } from '../../users/revision.js';
import { lockDeposit } from './locks.js';
import { failDeposit } from './outcomes.js';
import { applyReport, lookUpPayment } from './reconcile.js';
import { toDepositView } from './view.js';

/** For all gateway calls of one request together. The app itself aborts after 10 s. */
const SUBMISSION_TIMEOUT_MS = 7000;
/** An older deposit is never sent, so that no charge starts when the worker may be failing it. */
const MAX_SUBMISSION_AGE_MS = MINUTE_MS;
const SUBMISSION_POLL_INTERVAL_MS = 150;
/** Saved with the deposit, so that the lookup happens even if this process dies in mid-charge. */
const FIRST_LOOKUP_DELAY_MS = 5000;

/** Saves a pending deposit, and returns its id. */
export async function createDeposit(context, { userId, amountBani, walletKind }) {
  if (!context.gateway) throw new RuleError('deposits_unavailable');
  assertUserActive(await lockCaller(context, userId));

  const createdAt = context.clock.now();
  const deposit = await context.models.Deposit.create({
    userId,
    amountBani,
    feeBani: calculateDeposit(amountBani).feeBani,
    walletKind,
    createdAt,
    nextLookupAt: new Date(createdAt.getTime() + FIRST_LOOKUP_DELAY_MS),
  });
  await incrementRevisions(context, [userId]);
  return deposit.id;
}

/** With a bad API key the gateway created nothing, and no lookup could confirm that. */
function failUnauthorizedDeposit(context, depositId) {
  return runInTransaction(context, async () => {
    const deposit = await lockDeposit(context, depositId);
    if (deposit.status !== 'pending') return;
    await failDeposit(context, deposit, 'unavailable');
    await deposit.update({ nextLookupAt: null });
  });
}

/** Charges the wallet's token for a saved deposit. The token lives only as long as this call. */
export async function submitDeposit(context, depositId, wallet) {
  const { gateway, models, settings, clock, logger } = context;
  const deposit = await models.Deposit.findByPk(depositId);
  if (deposit.status !== 'pending' || clock.now() - deposit.createdAt > MAX_SUBMISSION_AGE_MS) {
    return;
  }

  const signal = AbortSignal.timeout(SUBMISSION_TIMEOUT_MS);
  const returnUrl = `${settings.PUBLIC_URL}/payments/return/${depositId}`;
  const chargeReport = await gateway.createPayment(deposit, { wallet, returnUrl, signal });
  const { state, errorCode } = chargeReport;

  if (state === 'refused' || state === 'not_found') {
    logger.warn({ depositId, errorCode }, 'the gateway refused a charge request');
    await deposit.update({ chargeRefused: true });
  }
  const needsLookup = deposit.chargeRefused || state === 'duplicate';
  const report = needsLookup ? await lookUpPayment(context, deposit, signal) : chargeReport;
  await applyReport(context, deposit, report);
  if (state === 'bad_api_key') await failUnauthorizedDeposit(context, depositId);
  await deposit.update({ submittedAt: clock.now() });
}

/** Lets a repeated request answer as the first one does, without calling the gateway again. */
export async function waitForSubmission({ models, clock }, depositId) {
  const deposit = await models.Deposit.findByPk(depositId);
  const deadline = deposit.createdAt.getTime() + SUBMISSION_TIMEOUT_MS;
  while (deposit.status === 'pending' && !deposit.submittedAt && clock.now() < deadline) {
    await sleep(SUBMISSION_POLL_INTERVAL_MS);
    await deposit.reload();
  }
}

/** Makes the worker look up the deposits that match the Sequelize `where` at once. */
export async function requestLookup({ models, clock }, where) {
  await models.Deposit.update({ nextLookupAt: clock.now() }, { where });
}

export async function getDeposit({ models }, { id, userId }) {
  const deposit = await models.Deposit.findOne({ where: { id, userId }, raw: true });
  if (!deposit) throw new RuleError('not_found');
  return toDepositView(deposit);
}

/** Lists the deposits that match the Sequelize `where`, newest first. */
export async function listDeposits({ models }, where) {
  const deposits = await models.Deposit.findAll({
    where,
    order: [['createdAt', 'DESC']],
    raw: true,
  });
  return deposits.map(toDepositView);
}
