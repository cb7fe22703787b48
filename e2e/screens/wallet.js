import { DAY_MS } from '@naveta/rules';
import {
  IBAN,
  applyDecision,
  createWithdrawal,
  sendDeposit,
} from '@naveta/server/test/money/support.js';

import {
  createClaimedOrder,
  createCompletedOrder,
  getVisibleText,
  setOffline,
} from '../support/index.js';

async function openDeposit({ server, openApp, t }, query = '') {
  const collector = await server.createCollector({ balanceBani: 5_00 });
  const page = await openApp(collector, { path: `/wallet/deposit${query}` });
  await page.getByRole('textbox', { name: t('wallet:amount') }).waitFor();
  return page;
}

async function openWalletSheet(context) {
  const page = await openDeposit(context);
  await page.getByRole('button', { name: 'Test Wallet' }).click();
  await page.getByRole('dialog').waitFor();
  return page;
}

async function answerWalletSheet(page, choice, expectedText) {
  await page.getByRole('button', { name: choice }).click();
  await getVisibleText(page, expectedText).waitFor();
  return page;
}

async function openWithdrawalForm({ server, openApp, t }, { amount, iban }) {
  const recycler = await server.createRecycler({ balanceBani: 50_00 });
  const page = await openApp(recycler, { path: '/wallet/withdraw' });
  await page.getByRole('textbox', { name: t('wallet:amount') }).fill(amount);
  await page.getByRole('textbox', { name: 'IBAN' }).fill(iban);
  await page.getByRole('textbox', { name: 'IBAN' }).blur();
  return page;
}

async function openWithdrawalReview(context) {
  const page = await openWithdrawalForm(context, { amount: '30', iban: IBAN });
  await page.getByRole('button', { name: context.t('common:actions.continue') }).click();
  await page.getByRole('dialog').waitFor();
  return page;
}

/** A recycler with a reward and a paid withdrawal yesterday, and a rejected withdrawal today. */
async function openRecyclerWallet({ server, openApp }) {
  server.clock.advance(-DAY_MS);
  const { recycler: user } = await createCompletedOrder(server, { declaredCount: 320 });
  const paid = await createWithdrawal(server, { user, iban: IBAN });
  await applyDecision(server, 'pay_withdrawal', paid.withdrawal.id, 'OP 114');
  server.clock.advance(DAY_MS);
  const { withdrawal } = await createWithdrawal(server, { user, iban: IBAN, amountBani: 25_00 });
  await applyDecision(server, 'reject_withdrawal', withdrawal.id, 'Contul bancar este închis.');
  const page = await openApp(user, { path: '/wallet' });
  await page.getByTestId('wallet-event-withdrawal_refund').waitFor();
  return page;
}

export const screens = {
  async collector({ server, openApp }) {
    server.clock.advance(-DAY_MS);
    const collector = await server.createCollector({ balanceBani: 98_00 });
    server.clock.advance(DAY_MS);
    await createCompletedOrder(server, { collector, actualCount: 30 });
    await createClaimedOrder(server, { collector, declaredCount: 60 });
    const page = await openApp(collector, { path: '/wallet' });
    await page.getByTestId('wallet-hold').waitFor();
    return page;
  },

  recycler: openRecyclerWallet,

  async empty({ server, openApp, t }) {
    const page = await openApp(await server.createRecycler(), { path: '/wallet' });
    await getVisibleText(page, t('wallet:empty.title')).waitFor();
    return page;
  },

  async 'offline-with-pending-deposit'({ server, openApp, t }) {
    const { recycler } = await createCompletedOrder(server);
    await sendDeposit(recycler, { token: 'challenge' });
    const page = await openApp(recycler, { path: '/wallet' });
    await page.getByTestId('pending-deposit').waitFor();
    await setOffline(page, true);
    await getVisibleText(page, t('wallet:offline')).waitFor();
    return page;
  },

  async 'rejected-withdrawal-sheet'(context) {
    const page = await openRecyclerWallet(context);
    const name = context.t('wallet:withdrawal.status.rejected');
    await page.getByRole('button', { name }).click();
    await page.getByRole('dialog').waitFor();
    return page;
  },

  deposit: (context) => openDeposit(context, '?neededBani=4850'),

  async 'deposit-declined'(context) {
    const page = await openWalletSheet(context);
    return answerWalletSheet(page, 'Decline', context.t('wallet:deposit.failures.declined'));
  },

  async 'deposit-challenge'(context) {
    const page = await openWalletSheet(context);
    const expectedText = context.t('wallet:deposit.steps.challenge.message');
    return answerWalletSheet(page, '3-D Secure', expectedText);
  },

  async 'deposit-pending'(context) {
    context.server.gateway.queueFault('create', { payment: { status: 'processing' } });
    const page = await openWalletSheet(context);
    return answerWalletSheet(page, 'Approve', context.t('wallet:deposit.steps.pending.message'));
  },

  async 'deposit-unconfirmed'(context) {
    const page = await openWalletSheet(context);
    await page.route(`${context.server.url}/wallet/deposit`, (route) => route.abort());
    const expectedText = context.t('wallet:deposit.steps.unconfirmed.message');
    return answerWalletSheet(page, 'Approve', expectedText);
  },

  async 'deposit-done'(context) {
    const page = await openWalletSheet(context);
    return answerWalletSheet(page, 'Approve', context.t('wallet:deposit.steps.done.message'));
  },

  withdraw: (context) => openWithdrawalForm(context, { amount: '30', iban: IBAN }),

  'withdraw-errors': (context) =>
    openWithdrawalForm(context, { amount: '49', iban: 'RO49AAAA1B31007593840001' }),

  'withdraw-review': openWithdrawalReview,

  async 'withdraw-requested'(context) {
    const page = await openWithdrawalReview(context);
    await page.getByRole('button', { name: context.t('wallet:withdraw.confirm') }).click();
    await getVisibleText(page, context.t('wallet:withdraw.requestedTitle')).waitFor();
    return page;
  },

  async 'withdraw-below-minimum'({ server, openApp, t }) {
    const { recycler } = await createCompletedOrder(server);
    const page = await openApp(recycler, { path: '/wallet/withdraw' });
    await getVisibleText(page, t('wallet:goal.title')).waitFor();
    return page;
  },
};
