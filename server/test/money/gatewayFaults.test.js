import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@naveta/rules';

import { runInTransaction } from '../../src/db/transactions.js';
import { DEPOSIT_TIMEOUT_MS } from '../../src/features/deposits/reconcile.js';
import {
  createDeposit as saveDeposit,
  submitDeposit,
} from '../../src/features/deposits/service.js';
import { assertSuccess } from '../support/assertions.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  GOOGLE_WALLET,
  createDeposit,
  fetchBalance,
  fetchOutcome,
  findViewRow,
  sendDeposit,
  startAuditedServer,
} from './support.js';

const POOL_SIZE = 3;
const server = await startAuditedServer({ settings: { DATABASE_POOL_SIZE: POOL_SIZE } });
const { gateway, context } = server;

// A queued fault hits the next call, so no earlier test's deposit may still be looked up.
afterEach(async () => {
  gateway.setMode('up');
  await server.selectRows("UPDATE deposits SET next_lookup_at = '2999-01-01'");
});

/** The state that a process leaves when it is killed before it calls the gateway. */
async function saveUnsentDeposit() {
  const user = await server.createUser();
  const fields = { userId: user.id, amountBani: 100_00, walletKind: 'google_pay' };
  const id = await runInTransaction(context, () => saveDeposit(context, fields));
  return { user, deposit: { id, ...fields } };
}

describe('a decline under HTTP 200', () => {
  it('fails a payment whose status is failed', async () => {
    const created = await createDeposit(server, { token: 'decline' });
    assert.equal(created.deposit.failureReason, 'declined');
    assert.deepEqual(await fetchOutcome(created), ['failed', 0]);
  });

  it('fails a blocked payment, HE_03', async () => {
    const created = await createDeposit(server, { fault: { skip: true, error: [200, 'HE_03'] } });
    assert.deepEqual(await fetchOutcome(created), ['failed', 0]);
  });
});

describe('a payment id that is already used, 400 HE_01', () => {
  it('retrieves the first outcome', async () => {
    const created = await createDeposit(server, { fault: { error: [400, 'HE_01'] } });
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });
});

describe('no such payment, 404 HE_02', () => {
  it('stays pending while the charge may be in flight', async () => {
    const created = await saveUnsentDeposit();
    await server.runJobsAfter(DEPOSIT_TIMEOUT_MS / 2);
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });

  it('fails after the timeout', async () => {
    const created = await saveUnsentDeposit();
    await server.runJobsAfter(DEPOSIT_TIMEOUT_MS);
    assert.deepEqual(await fetchOutcome(created), ['failed', 0]);
  });

  it('does not fail on an answer to a lookup that began before the timeout', async () => {
    const created = await saveUnsentDeposit();
    const beforeReply = () => server.clock.advance(DEPOSIT_TIMEOUT_MS);
    gateway.queueFault('retrieve', { beforeReply });
    await server.runJobsAfter(5000);
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });

  it("does not fail on a proxy's own 404 page", async () => {
    const created = await saveUnsentDeposit();
    gateway.queueFault('retrieve', { rawBody: '<h1>Not Found</h1>' });
    await server.runJobsAfter(DAY_MS);
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });

  it('hands a payment that the gateway once showed to the operator', async () => {
    const { deposit } = await createDeposit(server, { token: 'challenge' });
    gateway.payments.delete(deposit.id);
    await server.runJobsAfter(DAY_MS);
    const row = await findViewRow(server, 'stuck_deposits', deposit.id);
    assert.deepEqual([row.status, row.problem], ['pending', 'not_found']);
  });

  it('sends no charge from a process that was paused after saving the deposit', async () => {
    const { deposit } = await saveUnsentDeposit();
    server.clock.advance(2 * MINUTE_MS);
    await submitDeposit(context, deposit.id, GOOGLE_WALLET);
    assert.equal(gateway.payments.has(deposit.id), false);
  });
});

describe('a bad API key, 401 IR_01', () => {
  const fault = { skip: true, error: [401, 'IR_01'] };

  it('tells the user that payments are unavailable', async () => {
    const { deposit } = await createDeposit(server, { fault });
    assert.deepEqual([deposit.status, deposit.failureReason], ['failed', 'unavailable']);
  });

  it('alerts the operator', async () => {
    const { deposit } = await createDeposit(server, { fault });
    assert.equal((await findViewRow(server, 'stuck_deposits', deposit.id)).problem, 'bad_api_key');
  });

  it('leaves a deposit pending when only its lookup is refused', async () => {
    const created = await createDeposit(server, { fault: { dropReply: true } });
    gateway.queueFault('retrieve', fault);
    await server.runJobsAfter(DAY_MS);
    assert.deepEqual(await fetchOutcome(created), ['pending', 0]);
  });
});

describe('an unreadable wallet token, 422 IR_24', () => {
  const fault = { error: [422, 'IR_24'], payment: { status: 'requires_payment_method' } };

  it('cancels the payment, and then fails the deposit', async () => {
    const { deposit } = await createDeposit(server, { fault });
    const paymentStatus = gateway.payments.get(deposit.id).status;
    assert.deepEqual([paymentStatus, deposit.status], ['cancelled', 'failed']);
  });

  it('fails at once when the gateway kept no payment', async () => {
    const { deposit } = await createDeposit(server, { fault: { skip: true, error: fault.error } });
    assert.equal(deposit.status, 'failed');
  });

  it('stays pending while the payment cannot be cancelled', async () => {
    gateway.queueFault('cancel', { skip: true, error: [500, 'HE_00'] });
    const { deposit } = await createDeposit(server, { fault });
    assert.equal(deposit.status, 'pending');
  });
});

describe('a locked payment, 422 HE_00', () => {
  const fault = { skip: true, error: [422, 'HE_00'] };

  it('is tried again', async () => {
    assert.deepEqual(await fetchOutcome(await createDeposit(server, { fault })), ['done', 98_00]);
  });

  it('is no decline when it stays locked', async () => {
    gateway.queueFault('create', fault);
    assert.deepEqual(await fetchOutcome(await createDeposit(server, { fault })), ['pending', 0]);
  });
});

describe('an unknown outcome', () => {
  for (const [name, fault] of Object.entries({
    'a lost reply': { dropReply: true },
    '500 HE_00': { error: [500, 'HE_00'] },
    '400 CE_00': { error: [400, 'CE_00'] },
    '502 CE_01': { error: [502, 'CE_01'] },
    'a truncated body': { rawBody: '{"status":"succ' },
    'a body of another shape': { rawBody: 'null' },
  })) {
    it(`answers pending after ${name}, and credits the charge within 5 s`, async () => {
      const created = await createDeposit(server, { fault });
      assert.equal(created.deposit.status, 'pending');
      await server.runJobsAfter(5000);
      assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
    });
  }

  it('credits a charge whose process was killed before it read the answer', async () => {
    const created = await saveUnsentDeposit();
    await context.gateway.createPayment(created.deposit, { wallet: GOOGLE_WALLET });
    await server.runJobsAfter(5000);
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  it('credits after an outage of days', async () => {
    const created = await createDeposit(server, { fault: { dropReply: true } });
    gateway.setMode('down');
    await server.runJobsAfter(3 * DAY_MS);
    gateway.setMode('up');
    await server.runJobsAfter(DAY_MS);
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  it('credits once when the worker sees the charge before the request does', async () => {
    const fault = { beforeReply: () => server.runJobsAfter(5000) };
    assert.deepEqual(await fetchOutcome(await createDeposit(server, { fault })), ['done', 98_00]);
  });

  it('credits once with several workers', async () => {
    const { user } = await createDeposit(server, { fault: { dropReply: true } });
    server.clock.advance(5000);
    await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);
    assert.equal(await fetchBalance(user), 98_00);
  });
});

describe('a stalled gateway', () => {
  it('times out as pending, and the charge is credited later', async () => {
    gateway.setMode('stalled');
    const created = await createDeposit(server);
    assert.equal(created.deposit.status, 'pending');
    gateway.setMode('up');
    await server.runJobsAfter(5000);
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  it('holds no database connection, even with more charges in flight than the pool has', async () => {
    const user = await server.createUser();
    const heldReplies = [];
    const responses = Array.from({ length: 2 * POOL_SIZE }, () => {
      const beforeReply = () => new Promise((resolve) => heldReplies.push(resolve));
      gateway.queueFault('create', { beforeReply });
      return sendDeposit(user);
    });
    await waitUntil(() => heldReplies.length === responses.length);

    const openTransactions = await server.selectRows(`
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND state = 'idle in transaction'`);
    for (const sendReply of heldReplies) sendReply();
    (await Promise.all(responses)).forEach(assertSuccess);
    assert.deepEqual(openTransactions, []);
  });
});
