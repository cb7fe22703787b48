import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess } from '../support/assertions.js';
import { createDisputedOrder } from '../support/orders.js';
import {
  applyDecision,
  callOperator,
  createDeposit,
  createWithdrawal,
  dumpDatabase,
  startAuditedServer,
} from './support.js';

const server = await startAuditedServer();

/** Empties a wallet of 50 RON through a paid withdrawal. */
async function withdrawEverything(user, fields) {
  const { withdrawal } = await createWithdrawal(server, { user, amountBani: 48_00, ...fields });
  await applyDecision(server, 'pay_withdrawal', withdrawal.id, 'OP 1');
  return withdrawal;
}

describe('deleting an account', () => {
  it('waits for a pending deposit', async () => {
    const { user } = await createDeposit(server, { token: 'challenge' });
    assertError(await user.delete('/me'), 422, 'deletion_blocked_by_pending_money');
  });

  it('waits for a pending withdrawal', async () => {
    const { user } = await createWithdrawal(server, { amountBani: 48_00 });
    assertError(await user.delete('/me'), 422, 'deletion_blocked_by_pending_money');
  });

  it("waits for an operator's unapplied decision", async () => {
    const user = await server.createUser();
    await callOperator(server, 'suspend_user', user.id, 'Fraud');
    assertError(await user.delete('/me'), 422, 'deletion_blocked_by_pending_money');
  });

  it('waits for a balance of 12 RON to be withdrawn', async () => {
    const user = await server.createUser({ balanceBani: 12_00 });
    assertError(await user.delete('/me'), 422, 'deletion_blocked_by_balance');
  });

  it('erases the IBAN, holder and reason of a rejected withdrawal', async () => {
    const { user, withdrawal } = await createWithdrawal(server, { holderName: 'Zamfira Uscatu' });
    await applyDecision(server, 'reject_withdrawal', withdrawal.id, 'Zamfira is not the holder');
    await withdrawEverything(user, { holderName: 'Ana Pop' });
    assertSuccess(await user.delete('/me'));
    assert.doesNotMatch(await dumpDatabase(server), new RegExp(`Zamfira|${withdrawal.iban}`));
  });

  it('keeps the IBAN and holder of a paid withdrawal', async () => {
    const user = await server.createUser({ balanceBani: 50_00 });
    const { id, iban } = await withdrawEverything(user);
    assertSuccess(await user.delete('/me'));
    const stored = await server.context.models.Withdrawal.findByPk(id);
    assert.deepEqual([stored.iban, stored.holderName], [iban, 'Ana Pop']);
  });

  for (const role of ['recycler', 'collector']) {
    it(`erases an operator's note on a dispute of the ${role}`, async () => {
      const collector = await server.createCollector({ balanceBani: 50_00 });
      const { order, ...parties } = await createDisputedOrder(server, { collector });
      await applyDecision(server, 'resolve_dispute', order.id, 0, 'Phoned Eftimie');
      await withdrawEverything(collector);
      assertSuccess(await parties[role].delete('/me'));
      assert.doesNotMatch(await dumpDatabase(server), /Eftimie/);
    });
  }
});

describe('the data export', () => {
  it('holds the deposits, withdrawals and transactions', async () => {
    const { user, deposit } = await createDeposit(server);
    const { withdrawal } = await createWithdrawal(server, { user });
    const { deposits, withdrawals, transactions } = assertSuccess(await user.get('/me/export'));
    assert.deepEqual([deposits, withdrawals, transactions.length], [[deposit], [withdrawal], 4]);
  });
});
