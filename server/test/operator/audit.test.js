import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import pg from 'pg';

import {
  applyDecision,
  createDeposit,
  createWithdrawal,
  startAuditedServer,
} from '../money/support.js';
import { createClaimedOrder, createCompletedOrder } from '../support/orders.js';

const server = await startAuditedServer();

/** Runs `sql` on the row `id`, reads the audit, and rolls the change back. */
async function auditPlantedError(sql, id) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query(sql, [id]);
    return (await client.query('SELECT * FROM operator.ledger_audit ORDER BY check_name')).rows;
  } finally {
    await client.end();
  }
}

async function listFailedChecks(sql, id) {
  return (await auditPlantedError(sql, id)).map((row) => row.check_name);
}

describe('operator.ledger_audit', () => {
  it('names the user whose balance gained one ban', async () => {
    const { id } = await server.createUser({ balanceBani: 50_00 });
    const sql = 'UPDATE users SET balance_bani = balance_bani + 1 WHERE id = $1';
    const [totalRow, userRow] = await auditPlantedError(sql, id);
    assert.equal(totalRow.actual_bani - totalRow.expected_bani, 1);
    assert.deepEqual(userRow, {
      check_name: 'user_available',
      subject_id: id,
      expected_bani: 50_00,
      actual_bani: 50_01,
    });
  });

  it('catches a hold that no order explains, although the rows still sum up', async () => {
    const { id } = await server.createUser();
    const sql = 'UPDATE users SET balance_bani = 500, reserved_bani = 500 WHERE id = $1';
    assert.deepEqual(await listFailedChecks(sql, id), ['total', 'user_reserved']);
  });

  it('catches an order that was ended without freeing its hold', async () => {
    const { order } = await createClaimedOrder(server);
    const sql = `
      UPDATE orders SET status = 'cancelled', ended_at = now(), deadline_at = NULL WHERE id = $1`;
    assert.deepEqual(await listFailedChecks(sql, order.id), ['order_hold', 'user_reserved']);
  });

  it('catches a settlement that differs from the final count', async () => {
    const { order } = await createCompletedOrder(server);
    const sql = 'UPDATE orders SET final_count = 39 WHERE id = $1';
    const expectedChecks = ['order_fee', 'order_payment', 'order_reward'];
    assert.deepEqual(await listFailedChecks(sql, order.id), expectedChecks);
  });

  it('catches a reward that was paid twice, with the balance to match', async () => {
    const { recycler } = await createCompletedOrder(server);
    const sql = `
      WITH copied_row AS (
        INSERT INTO transactions (event_id, user_id, order_id, created_at, amount_bani, type, status)
        SELECT event_id, user_id, order_id, created_at, amount_bani, type, status
        FROM transactions WHERE user_id = $1
      )
      UPDATE users SET balance_bani = balance_bani * 2 WHERE id = $1`;
    assert.deepEqual(await listFailedChecks(sql, recycler.id), ['order_reward', 'total']);
  });

  it('catches a confirmed deposit that was never credited', async () => {
    const { deposit } = await createDeposit(server, { token: 'decline' });
    const sql = "UPDATE deposits SET status = 'done', failure_reason = NULL WHERE id = $1";
    const expectedChecks = ['deposit_credit', 'deposit_fee', 'total'];
    assert.deepEqual(await listFailedChecks(sql, deposit.id), expectedChecks);
  });

  it('catches rows that are done while their withdrawal is pending', async () => {
    const { user } = await createWithdrawal(server);
    const sql = "UPDATE transactions SET status = 'done' WHERE user_id = $1 AND status = 'pending'";
    assert.deepEqual(await listFailedChecks(sql, user.id), ['withdrawal_pending_rows']);
  });
});

describe('operator.fees_by_day', () => {
  it('sums the fees kept on each day in Bucharest', async () => {
    server.clock.setTime('2026-07-01T21:30:00Z');
    const collector = await server.createCollector({ balanceBani: 98_00 });
    await createCompletedOrder(server, { collector, actualCount: 30 });
    await createWithdrawal(server, { user: collector });
    const { withdrawal } = await createWithdrawal(server, { user: collector });
    await applyDecision(server, 'reject_withdrawal', withdrawal.id, 'Closed');

    const sql =
      "SELECT * FROM operator.fees_by_day WHERE day BETWEEN '2026-07-01' AND '2026-07-02'";
    assert.deepEqual(await server.selectRows(sql), [
      {
        day: '2026-07-02',
        deposit_fees_ron: '2.00',
        platform_fees_ron: '1.50',
        withdrawal_fees_ron: '2.00',
        total_ron: '5.50',
      },
    ]);
  });
});
