import { IBAN, createWithdrawal, fetchBalance } from '@naveta/server/test/money/support.js';
import { runPsql } from '@naveta/server/test/operator/support.js';

import {
  createDisputedOrder,
  createOpenOrder,
  expect,
  getVisibleText,
  test,
} from '../support/index.js';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function answerWalletSheet(page, choice) {
  await clickButton(page, 'Pay with Test Wallet');
  await clickButton(page, choice);
}

/** A collector with no money has typed a deposit of 100 RON. */
async function startDeposit({ server, openApp }) {
  const collector = await server.createCollector({ balanceBani: 0 });
  const page = await openApp(collector, { path: '/wallet' });
  await clickButton(page, 'Deposit');
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  return { collector, page };
}

/** A recycler with 50 RON has typed a withdrawal of 30 RON to `iban`. */
async function startWithdrawal({ server, openApp }, iban) {
  const recycler = await server.createRecycler({ balanceBani: 50_00 });
  const page = await openApp(recycler, { path: '/wallet' });
  await clickButton(page, 'Withdraw');
  await page.getByRole('textbox', { name: 'Amount' }).fill('30');
  await page.getByRole('textbox', { name: 'IBAN' }).pressSequentially(iban);
  await clickButton(page, 'Continue');
  return page;
}

test('check 2, deposit: 100 RON shows a fee of 2.00 RON and leaves 98.00 RON', async ({
  server,
  openApp,
}) => {
  const { page } = await startDeposit({ server, openApp });
  await expect(page.getByTestId('deposit-fee')).toHaveText('Fee (2%)2.00 RON');
  await answerWalletSheet(page, 'Approve');
  await clickButton(page, 'Done');

  await expect(page.getByTestId('wallet-balance')).toHaveText('98.00 RON');
  await expect(page.getByTestId('wallet-event-deposit')).toContainText(
    'Card payment+100.00 RONDeposit fee-2.00 RON',
  );
});

test('a declined payment credits nothing, and can be followed by another', async ({
  server,
  openApp,
}) => {
  const { collector, page } = await startDeposit({ server, openApp });
  await answerWalletSheet(page, 'Decline');
  await expect(page.getByRole('alert')).toContainText('The payment was declined');
  await answerWalletSheet(page, 'Approve');
  await expect(getVisibleText(page, 'Deposit complete')).toBeVisible();
  expect(await fetchBalance(collector)).toBe(98_00);
});

test('a cancelled wallet sheet charges nothing and shows no error', async ({ server, openApp }) => {
  const { page } = await startDeposit({ server, openApp });
  await answerWalletSheet(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(server.gateway.requests).toEqual([]);
});

test("3-D Secure is answered on the bank's page, and the app follows", async ({
  server,
  openApp,
}) => {
  const { page } = await startDeposit({ server, openApp });
  await answerWalletSheet(page, '3-D Secure');
  const bankPagePromise = page.context().waitForEvent('page');
  await clickButton(page, 'Confirm with your bank');
  await clickButton(await bankPagePromise, 'Approve');
  await expect(getVisibleText(page, 'Deposit complete')).toBeVisible();
});

test('a deposit is credited once when the app is killed during the charge', async ({
  server,
  openApp,
}) => {
  const { collector, page } = await startDeposit({ server, openApp });
  server.gateway.setMode('stalled');
  await answerWalletSheet(page, 'Approve');
  await expect.poll(() => server.gateway.payments.size).toBe(1);
  await page.close();
  server.gateway.setMode('up');

  const reopenedPage = await openApp(collector, { path: '/wallet' });
  await expect(reopenedPage.getByTestId('wallet-balance')).toHaveText('98.00 RON');
});

test('an order that needs more funds leads to Deposit and back', async ({ server, openApp }) => {
  const collector = await server.createCollector({ balanceBani: 5_00 });
  const { order } = await createOpenOrder(server, { collector });
  const page = await openApp(collector, { path: `/orders/${order.id}` });
  await expect(getVisibleText(page, '10.00 RON is needed')).toBeVisible();
  await clickButton(page, 'Deposit');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('20.00');
  await answerWalletSheet(page, 'Approve');
  await expect(page.getByRole('button', { name: 'Claim', exact: true })).toBeEnabled();
});

test('check 9, withdrawal: 30 of 50 RON leaves 18.00 RON, pending, with its fee', async ({
  server,
  openApp,
}) => {
  const page = await startWithdrawal({ server, openApp }, IBAN.toLowerCase());
  await clickButton(page, 'Confirm withdrawal');
  await clickButton(page, 'Done');

  await expect(page.getByTestId('wallet-balance')).toHaveText('18.00 RON');
  await expect(page.getByTestId('wallet-event-withdrawal')).toContainText(
    'PendingTo your bank-30.00 RONWithdrawal fee-2.00 RON',
  );
});

test('check 9, withdrawal: an invalid IBAN is rejected inline', async ({ server, openApp }) => {
  const page = await startWithdrawal({ server, openApp }, 'RO49AAAA1B31007593840001');
  await expect(page.getByRole('alert')).toContainText('This IBAN has a typing error');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a rejection in psql reaches the open Wallet, with its reason', async ({
  server,
  openApp,
}) => {
  const { user } = await createWithdrawal(server);
  const page = await openApp(user, { path: '/wallet' });
  const withdrawalCard = page.getByTestId('wallet-event-withdrawal');
  await expect(withdrawalCard).toContainText('Pending');

  await runPsql(
    server.databaseUrl,
    "SELECT operator.reject_withdrawal(id, 'The account is closed') FROM operator.pending_withdrawals;",
  );
  await expect(withdrawalCard).toContainText('RejectedThe account is closed');
  await expect(page.getByTestId('wallet-balance')).toHaveText('50.00 RON');
});

test("a dispute resolved in psql reaches both parties' screens", async ({ server, openApp }) => {
  const { recycler, collector, order } = await createDisputedOrder(server);
  const recyclerPage = await openApp(recycler, { path: `/orders/${order.id}` });
  const collectorPage = await openApp(collector, { path: '/wallet' });
  await expect(getVisibleText(recyclerPage, 'Disputed').first()).toBeVisible();
  await expect(collectorPage.getByTestId('wallet-hold')).toContainText('Disputed');

  await runPsql(
    server.databaseUrl,
    `SELECT operator.resolve_dispute('${order.id}', 30, 'Agreed');`,
  );
  await expect(getVisibleText(recyclerPage, '6.00 RON').first()).toBeVisible();
  await expect(collectorPage.getByTestId('wallet-balance')).toHaveText('92.50 RON');
  await expect(collectorPage.getByTestId('wallet-reserved')).toHaveText('0.00 RON');
});
