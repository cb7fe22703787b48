import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  applyDecision,
  callOperator,
  createDeposit,
  createWithdrawal,
  fetchBalance,
  fetchOutcome,
  findViewRow,
  listLedgerRows,
  startAuditedServer,
} from '../money/support.js';
import { assertWallet } from '../support/assertions.js';
import { createClaimedOrder } from '../support/orders.js';

const server = await startAuditedServer();

async function chargeBack(deposit, dispute) {
  await server.gateway.disputePayment(deposit.id, dispute);
  await server.runJobs();
}

async function createChargedBackDeposit(dispute) {
  const created = await createDeposit(server);
  await chargeBack(created.deposit, dispute);
  return created;
}

/** Returns the reversed amount and the loss, in RON. */
async function reverseDeposit({ id }) {
  await applyDecision(server, 'reverse_deposit', id, 'Chargeback lost');
  const row = await findViewRow(server, 'reversed_deposits', id);
  return [row.reversed_ron, row.loss_ron];
}

describe('a chargeback', () => {
  it('moves no money by itself', async () => {
    assert.deepEqual(await fetchOutcome(await createChargedBackDeposit()), ['done', 98_00]);
  });

  it('is listed with what the user has available', async () => {
    const { deposit } = await createChargedBackDeposit();
    const row = await findViewRow(server, 'charged_back_deposits', deposit.id);
    assert.deepEqual(
      [row.chargeback_status, row.charged_back_ron, row.available_ron],
      ['dispute_lost', '100.00', '98.00'],
    );
  });

  it('leaves the list when it is won', async () => {
    const { deposit } = await createChargedBackDeposit({ status: 'dispute_opened' });
    await chargeBack(deposit, { status: 'dispute_won' });
    assert.equal(await findViewRow(server, 'charged_back_deposits', deposit.id), undefined);
  });

  it('leaves the list as soon as its reversal is decided', async () => {
    const { deposit } = await createChargedBackDeposit();
    await callOperator(server, 'reverse_deposit', deposit.id, 'Chargeback lost');
    assert.equal(await findViewRow(server, 'charged_back_deposits', deposit.id), undefined);
  });
});

describe('operator.reverse_deposit', () => {
  it('takes back the deposit and gives up its fee', async () => {
    const { user, deposit } = await createChargedBackDeposit();
    assert.deepEqual(await reverseDeposit(deposit), ['100.00', '0.00']);
    assert.deepEqual((await listLedgerRows(user)).slice(2), [
      ['deposit', -100_00, 'done'],
      ['deposit_fee', 2_00, 'done'],
    ]);
  });

  it('records what the wallet cannot cover as a loss', async () => {
    const { user, deposit } = await createChargedBackDeposit();
    await createWithdrawal(server, { user });
    assert.deepEqual(await reverseDeposit(deposit), ['68.00', '32.00']);
  });

  it('works on an empty wallet', async () => {
    const { user, deposit } = await createChargedBackDeposit();
    await createWithdrawal(server, { user, amountBani: 96_00 });
    assert.deepEqual(await reverseDeposit(deposit), ['2.00', '98.00']);
  });

  it('leaves reserved funds to their order', async () => {
    const { user: collector, deposit } = await createChargedBackDeposit();
    await collector.patch('/me', { activeRole: 'collector' });
    await createClaimedOrder(server, { collector });
    await reverseDeposit(deposit);
    await assertWallet(collector, { balanceBani: 10_00, reservedBani: 10_00 });
  });

  it('takes only the disputed part of a partial chargeback', async () => {
    const { user, deposit } = await createChargedBackDeposit({ amountBani: 50_00 });
    await reverseDeposit(deposit);
    assert.equal(await fetchBalance(user), 49_00);
  });

  it('tells the user by e-mail', async () => {
    const { user, deposit } = await createChargedBackDeposit();
    await reverseDeposit(deposit);
    assert.match(server.mailbox.listMessages(user.email)[0].text, /we removed 98\.00 RON/);
  });

  it('refuses a second reversal', async () => {
    const { deposit } = await createChargedBackDeposit();
    await reverseDeposit(deposit);
    await assert.rejects(reverseDeposit(deposit), /was already decided by/);
  });

  it('refuses a deposit that was never credited', async () => {
    const { deposit } = await createDeposit(server, { token: 'decline' });
    await assert.rejects(reverseDeposit(deposit), /is failed, not done/);
  });

  it('refuses a chargeback that was won', async () => {
    const { deposit } = await createChargedBackDeposit({ status: 'dispute_won' });
    await assert.rejects(reverseDeposit(deposit), /was not charged back/);
  });
});

describe('operator.close_deposit', () => {
  function createDepositAnswered(status) {
    return createDeposit(server, { fault: { payment: { status } } });
  }

  it('ends a partly captured deposit with nothing credited', async () => {
    const created = await createDepositAnswered('partially_captured');
    await applyDecision(server, 'close_deposit', created.deposit.id, 'Refunded at the gateway');
    assert.deepEqual(await fetchOutcome(created), ['failed', 0]);
  });

  it('refuses a deposit that the gateway can still charge', async () => {
    const { deposit } = await createDepositAnswered('review');
    const decision = callOperator(server, 'close_deposit', deposit.id, 'Too slow');
    await assert.rejects(decision, /can still charge/);
  });
});

describe('a charge that appears after its deposit failed', () => {
  async function reportStatus(deposit, status) {
    server.gateway.updatePayment(deposit.id, { status });
    await server.gateway.sendWebhook(deposit.id);
    await server.runJobs();
  }

  async function createClosedDeposit() {
    const fault = { payment: { status: 'partially_captured' } };
    const { deposit } = await createDeposit(server, { fault });
    await applyDecision(server, 'close_deposit', deposit.id, 'Refunded at the gateway');
    return deposit;
  }

  async function assertListedUncredited(deposit) {
    const row = await findViewRow(server, 'stuck_deposits', deposit.id);
    assert.deepEqual([row?.status, row?.problem], ['failed', 'charged_after_failure']);
  }

  it('is listed and not credited when the operator closed the deposit', async () => {
    const deposit = await createClosedDeposit();
    await reportStatus(deposit, 'succeeded');
    await assertListedUncredited(deposit);
  });

  it('is listed and not credited when the account is deleted', async () => {
    const { user, deposit } = await createDeposit(server, { token: 'decline' });
    await user.delete('/me');
    await reportStatus(deposit, 'succeeded');
    await assertListedUncredited(deposit);
  });

  it('is listed and not credited when it is partial', async () => {
    const { deposit } = await createDeposit(server, { token: 'decline' });
    await reportStatus(deposit, 'partially_captured');
    await assertListedUncredited(deposit);
  });

  it('is not listed when the operator closed the deposit because of it', async () => {
    const deposit = await createClosedDeposit();
    await reportStatus(deposit, 'partially_captured');
    assert.equal(await findViewRow(server, 'stuck_deposits', deposit.id), undefined);
  });
});

describe('operator.stuck_deposits', () => {
  it('leaves out a deposit that has only just begun', async () => {
    const { deposit } = await createDeposit(server, { token: 'challenge' });
    assert.equal(await findViewRow(server, 'stuck_deposits', deposit.id), undefined);
  });

  it('lists a deposit that has been pending for 15 minutes', async () => {
    const { deposit } = await createDeposit(server, { token: 'challenge' });
    const sql = "UPDATE deposits SET created_at = now() - interval '16 minutes' WHERE id = $1";
    await server.selectRows(sql, [deposit.id]);
    const row = await findViewRow(server, 'stuck_deposits', deposit.id);
    assert.equal(row.problem, 'no_final_answer');
  });
});
