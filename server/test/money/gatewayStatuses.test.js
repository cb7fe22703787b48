import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@naveta/rules';

import { DEPOSIT_TIMEOUT_MS } from '../../src/features/deposits/reconcile.js';
import {
  createDeposit,
  fetchBalance,
  fetchDeposit,
  fetchOutcome,
  findViewRow,
  listNotifications,
  startAuditedServer,
} from './support.js';

const server = await startAuditedServer();
const { gateway } = server;

function createDepositAnswered(payment) {
  return createDeposit(server, { fault: { payment } });
}

describe('succeeded', () => {
  it('credits when amount_received is absent', async () => {
    const created = await createDepositAnswered({ amount_received: null });
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  for (const payment of [{ amount: 10_00 }, { currency: 'EUR' }, { amount_received: 99_99 }]) {
    it(`hands ${JSON.stringify(payment)} to the operator, and credits nothing`, async () => {
      const created = await createDepositAnswered(payment);
      await server.runJobsAfter(DAY_MS);
      assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
      const row = await findViewRow(server, 'stuck_deposits', created.deposit.id);
      assert.equal(row.problem, 'mismatched');
    });
  }

  it("credits nothing for another payment's answer", async () => {
    const created = await createDepositAnswered({ payment_id: 'pay_other' });
    await server.runJobsAfter(DAY_MS);
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });
});

describe('a final status without a charge', () => {
  for (const status of ['failed', 'cancelled', 'cancelled_post_capture', 'expired']) {
    it(`fails the deposit on ${status}`, async () => {
      assert.deepEqual(await fetchOutcome(await createDepositAnswered({ status })), ['failed', 0]);
    });
  }
});

describe('a status that needs the operator', () => {
  for (const status of [
    'partially_captured',
    'requires_merchant_action',
    'requires_capture',
    'conflicted',
    'review',
    'partially_captured_and_capturable',
    'partially_authorized_and_requires_capture',
    'partially_captured_and_processing',
    'a_future_status',
  ]) {
    it(`keeps ${status} pending, and lists it as stuck`, async () => {
      const created = await createDepositAnswered({ status });
      await server.runJobsAfter(DAY_MS);
      assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
      const row = await findViewRow(server, 'stuck_deposits', created.deposit.id);
      assert.equal(row.gateway_status, status);
    });
  }
});

describe('processing', () => {
  it('is never failed, however long it lasts', async () => {
    const created = await createDepositAnswered({ status: 'processing' });
    await server.runJobsAfter(7 * DAY_MS);
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });

  it('is credited by the worker once it succeeds, with no webhook', async () => {
    const created = await createDepositAnswered({ status: 'processing' });
    await server.runJobsAfter(5000);
    gateway.updatePayment(created.deposit.id, { status: 'succeeded' });
    await server.runJobsAfter(MINUTE_MS);
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  for (const [status, expectedText] of [
    ['succeeded', /98\.00 RON was added/],
    ['failed', /100\.00 RON did not go through/],
  ]) {
    it(`notifies the user when it ends as ${status}`, async () => {
      const { user, deposit } = await createDepositAnswered({ status: 'processing' });
      gateway.updatePayment(deposit.id, { status });
      await server.runJobsAfter(MINUTE_MS);
      assert.match((await listNotifications(user))[0].text, expectedText);
    });
  }
});

describe('a status that waits for the customer', () => {
  for (const status of [
    'requires_customer_action',
    'requires_payment_method',
    'requires_confirmation',
  ]) {
    it(`keeps a fresh ${status} pending`, async () => {
      const created = await createDepositAnswered({ status });
      await server.runJobsAfter(DEPOSIT_TIMEOUT_MS / 2);
      assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
    });

    it(`cancels a stale ${status} at the gateway, and then fails the deposit`, async () => {
      const created = await createDepositAnswered({ status });
      await server.runJobsAfter(DEPOSIT_TIMEOUT_MS);
      assert.equal(gateway.payments.get(created.deposit.id).status, 'cancelled');
      assert.deepEqual(await fetchOutcome(created), ['failed', 0]);
    });
  }
});

describe('3-D Secure', () => {
  function answerChallenge(deposit, status) {
    return fetch(deposit.actionUrl, { method: 'POST', body: new URLSearchParams({ status }) });
  }

  it("credits as soon as the user returns from the bank's approval", async () => {
    const { user, deposit } = await createDeposit(server, { token: 'challenge' });
    await answerChallenge(deposit, 'succeeded');
    await server.runJobs();
    assert.equal(await fetchBalance(user), 98_00);
  });

  it('sends the browser back to the app', async () => {
    const { deposit } = await createDeposit(server, { token: 'challenge' });
    const { url } = await answerChallenge(deposit, 'failed');
    assert.equal(url, gateway.settings.PAYMENTS_APP_RETURN_URL);
  });

  it('does not take the return trip as proof of payment', async () => {
    const created = await createDeposit(server, { token: 'challenge' });
    await server.anonymous.get(`/payments/return/${created.deposit.id}?status=succeeded`);
    await server.runJobs();
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });

  it("withdraws the bank's page once the bank stops waiting", async () => {
    const { user, deposit } = await createDeposit(server, { token: 'challenge' });
    await answerChallenge(deposit, 'processing');
    await server.runJobs();
    assert.equal((await fetchDeposit(user, deposit)).actionUrl, null);
  });

  for (const nextAction of [
    { type: 'redirect_to_url', redirect_to_url: 'javascript:alert(1)' },
    { type: 'three_ds_invoke' },
  ]) {
    it(`offers no page for ${JSON.stringify(nextAction)}`, async () => {
      const payment = { status: 'requires_customer_action', next_action: nextAction };
      const { deposit } = await createDepositAnswered(payment);
      assert.deepEqual([deposit.status, deposit.actionUrl], ['pending', null]);
    });
  }
});
