import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import {
  applyDecision,
  callOperator,
  createWithdrawal,
  fetchWallet,
  findViewRow,
  generateIban,
  sendDeposit,
  startAuditedServer,
} from '../money/support.js';
import { createCompletedOrder } from '../support/orders.js';

const server = await startAuditedServer();

/** A recycler who earned 50 RON. */
async function createEarner() {
  return (await createCompletedOrder(server, { declaredCount: 250 })).recycler;
}

async function fetchPendingRow(fields) {
  const { withdrawal } = await createWithdrawal(server, fields);
  return findViewRow(server, 'pending_withdrawals', withdrawal.id);
}

describe('operator.pending_withdrawals', () => {
  it('shows the amount in RON, the account and the reference', async () => {
    const { withdrawal } = await createWithdrawal(server, { amountBani: 19_99 });
    const row = await findViewRow(server, 'pending_withdrawals', withdrawal.id);
    assert.deepEqual(
      [row.amount_ron, row.holder_name, row.iban, row.reference],
      ['19.99', 'Ana Pop', withdrawal.iban, withdrawal.reference],
    );
  });

  it('lists the oldest first', async () => {
    const first = await createWithdrawal(server);
    const second = await createWithdrawal(server);
    const rows = await server.selectRows('SELECT id FROM operator.pending_withdrawals');
    assert.deepEqual(rows.slice(-2), [{ id: first.withdrawal.id }, { id: second.withdrawal.id }]);
  });

  it('does not flag a withdrawal of earnings', async () => {
    assert.deepEqual((await fetchPendingRow({ user: await createEarner() })).flags, []);
  });

  it('flags the withdrawal that takes the total past the earnings', async () => {
    const user = await createEarner();
    await sendDeposit(user);
    const rows = [await fetchPendingRow({ user }), await fetchPendingRow({ user })];
    assert.deepEqual([rows[0].flags, rows[1].flags], [[], ['exceeds_earnings']]);
  });

  it("flags an IBAN of another user's earlier withdrawal", async () => {
    const other = await createWithdrawal(server, { amountBani: 10_00 });
    await createWithdrawal(server, { user: other.user });
    const row = await fetchPendingRow({ user: await createEarner(), iban: other.withdrawal.iban });
    assert.deepEqual(row.flags, ['shared_iban']);
  });

  it("flags an IBAN in another user's profile", async () => {
    const iban = generateIban();
    await server.createUser({ iban });
    const row = await fetchPendingRow({ user: await createEarner(), iban });
    assert.deepEqual(row.flags, ['shared_iban']);
  });

  it('flags a user with a chargeback', async () => {
    const user = await createEarner();
    await server.gateway.disputePayment((await sendDeposit(user)).body.id);
    await server.runJobs();
    assert.deepEqual((await fetchPendingRow({ user })).flags, ['chargeback']);
  });

  it('flags a suspended user', async () => {
    const { user, withdrawal } = await createWithdrawal(server, { user: await createEarner() });
    await applyDecision(server, 'suspend_user', user.id, 'Stolen phone');
    const row = await findViewRow(server, 'pending_withdrawals', withdrawal.id);
    assert.deepEqual(row.flags, ['suspended']);
  });

  for (const [holderName, expectedText] of [
    ['=1+1', "'=1+1"],
    ['+40 Pop', "'+40 Pop"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Ana;=1+1', "Ana;'=1+1"],
    ['Ana","=1+1', 'Ana","\'=1+1'],
    ["Ștefan D'Alba-Pop", "Ștefan D'Alba-Pop"],
  ]) {
    it(`keeps the holder ${holderName} as text in a spreadsheet`, async () => {
      assert.equal((await fetchPendingRow({ holderName })).holder_name, expectedText);
    });
  }

  it('drops a withdrawal as soon as it is decided', async () => {
    const { withdrawal } = await createWithdrawal(server);
    await callOperator(server, 'pay_withdrawal', withdrawal.id, 'OP 1');
    assert.equal(await findViewRow(server, 'pending_withdrawals', withdrawal.id), undefined);
  });
});

describe('deciding a withdrawal', () => {
  for (const [name, buildQuery] of Object.entries({
    'a string literal': (id) => [`SELECT operator.pay_withdrawal('${id}', 'OP 1')`],
    'an untyped parameter': (id) => ["SELECT operator.pay_withdrawal($1, 'OP 1')", [id]],
    'a text parameter': (id) => ["SELECT operator.pay_withdrawal($1::text, 'OP 1')", [id]],
    'a uuid': (id) => ["SELECT operator.pay_withdrawal($1::uuid, 'OP 1')", [id]],
    'a named argument': (id) => [
      `SELECT operator.pay_withdrawal(id => '${id}', bank_reference => 'OP 1')`,
    ],
  })) {
    it(`takes the id as ${name}`, async () => {
      const { user, withdrawal } = await createWithdrawal(server);
      await server.selectRows(...buildQuery(withdrawal.id));
      await server.runJobs();
      assert.equal((await fetchWallet(user)).withdrawals[0].status, 'paid');
    });
  }

  it('refuses a second decision, also before the first is applied', async () => {
    const { withdrawal } = await createWithdrawal(server);
    await callOperator(server, 'pay_withdrawal', withdrawal.id, 'OP 1');
    const rejection = callOperator(server, 'reject_withdrawal', withdrawal.id, 'Closed');
    await assert.rejects(rejection, /was already paid by/);
  });

  it('accepts one of two simultaneous decisions', async () => {
    const { withdrawal } = await createWithdrawal(server);
    const results = await Promise.allSettled([
      callOperator(server, 'pay_withdrawal', withdrawal.id, 'OP 1'),
      callOperator(server, 'reject_withdrawal', withdrawal.id, 'Closed'),
    ]);
    assert.deepEqual(results.map((result) => result.status).sort(), ['fulfilled', 'rejected']);
  });

  it('refuses an unknown id', async () => {
    const payment = callOperator(server, 'pay_withdrawal', randomUUID(), 'OP 1');
    await assert.rejects(payment, /No withdrawal has the id/);
  });

  for (const reason of [null, ' \n']) {
    it(`refuses the reason ${JSON.stringify(reason)}`, async () => {
      const { withdrawal } = await createWithdrawal(server);
      const rejection = callOperator(server, 'reject_withdrawal', withdrawal.id, reason);
      await assert.rejects(rejection, /reason must have 1 to 500 characters/);
    });
  }
});

describe('a bare UPDATE of a withdrawal', () => {
  function updateWithdrawal({ id }, assignments) {
    return server.selectRows(`UPDATE withdrawals SET ${assignments} WHERE id = $1`, [id]);
  }

  it('cannot end it with no decision', async () => {
    const { withdrawal } = await createWithdrawal(server);
    const update = updateWithdrawal(withdrawal, "status = 'paid', ended_at = now()");
    await assert.rejects(update, /withdrawals_end_needs_decision/);
  });

  it('cannot end it against its decision', async () => {
    const { withdrawal } = await createWithdrawal(server);
    await callOperator(server, 'pay_withdrawal', withdrawal.id, 'OP 1');
    const update = updateWithdrawal(withdrawal, "status = 'rejected', ended_at = now()");
    await assert.rejects(update, /withdrawals_end_needs_decision/);
  });

  it('cannot reopen it', async () => {
    const { withdrawal } = await createWithdrawal(server);
    await applyDecision(server, 'pay_withdrawal', withdrawal.id, 'OP 1');
    const update = updateWithdrawal(withdrawal, "status = 'pending', ended_at = NULL");
    await assert.rejects(update, /append-only/);
  });

  it('cannot change its amount', async () => {
    const { withdrawal } = await createWithdrawal(server);
    await assert.rejects(updateWithdrawal(withdrawal, 'amount_bani = 9000'), /append-only/);
  });
});
