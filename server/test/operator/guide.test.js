import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { it } from 'node:test';

import {
  callOperator,
  createDeposit,
  createWithdrawal,
  fetchBalance,
  fetchWallet,
  startAuditedServer,
} from '../money/support.js';
import {
  createCompletedOrder,
  createDisputedOrder,
  createReleasedOrder,
  sendOrderAction,
} from '../support/orders.js';
import { MORNING_SQL_BLOCKS, createOperator, runPsql } from './support.js';

const WAITING_VIEWS = [
  'pending_withdrawals',
  'open_batches',
  'open_disputes',
  'stuck_deposits',
  'charged_back_deposits',
  'open_reports',
];

const server = await startAuditedServer();

async function createReport() {
  const { recycler, order } = await createReleasedOrder(server);
  await sendOrderAction(recycler, order, 'answer', { question: 'bottles_taken', answer: true });
  return (await server.selectRows('SELECT id, reported_id FROM reports'))[0];
}

/** Creates one case for each step of the guide. `variables` replace the values of its \set lines. */
async function createMorningWork() {
  const { recycler } = await createCompletedOrder(server, { declaredCount: 250 });
  const batched = await createWithdrawal(server, { user: recycler, holderName: '=Pop, "Ană"' });
  const checked = await createWithdrawal(server);
  const refused = await createWithdrawal(server);
  const { order } = await createDisputedOrder(server);
  const stuck = await createDeposit(server, { fault: { payment: { amount_received: 1 } } });
  const chargedBack = await createDeposit(server);
  await server.gateway.disputePayment(chargedBack.deposit.id);
  const report = await createReport();
  const variables = {
    abandoned_batch: await callOperator(server, 'take_batch', [batched.withdrawal.id]),
    checked_withdrawal: checked.withdrawal.id,
    refused_withdrawal: refused.withdrawal.id,
    disputed_order: order.id,
    stuck_deposit: stuck.deposit.id,
    lost_deposit: chargedBack.deposit.id,
    report: report.id,
    reported_user: report.reported_id,
  };
  return { batched, refused, variables };
}

function fillVariables(block, variables) {
  return block.replace(/^\\set (\w+) .*$/gm, (line, name) => `\\set ${name} ${variables[name]}`);
}

it('docs/operator.md, run through psql under the documented grant', async (testContext) => {
  const operator = await createOperator(server, testContext);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'naveta-operator-'));
  testContext.after(() => rm(outputDirectory, { recursive: true }));
  const { batched, refused, variables } = await createMorningWork();
  for (const block of MORNING_SQL_BLOCKS) {
    await runPsql(operator.databaseUrl, fillVariables(block, variables), { cwd: outputDirectory });
    await server.runJobs();
  }

  for (const viewName of WAITING_VIEWS) {
    await testContext.test(`leaves ${viewName} empty`, async () => {
      assert.deepEqual(await operator.selectRows(`SELECT * FROM operator.${viewName}`), []);
    });
  }

  await testContext.test("writes the bank's CSV file", async () => {
    const { reference, iban } = batched.withdrawal;
    assert.equal(
      await readFile(join(outputDirectory, 'transfers.csv'), 'utf8'),
      `reference,holder_name,iban,amount,currency\n${reference},"'=Pop, ""Ană""",${iban},30.00,RON\n`,
    );
  });

  await testContext.test('pays the batch', async () => {
    assert.equal((await fetchWallet(batched.user)).withdrawals[0].status, 'paid');
  });

  await testContext.test('refunds the rejected withdrawal', async () => {
    assert.equal(await fetchBalance(refused.user), 50_00);
  });

  await testContext.test('uses every view and function of the console', async () => {
    const rows = await server.selectRows(`
      SELECT viewname AS name FROM pg_views WHERE schemaname = 'operator'
      UNION SELECT proname FROM pg_proc WHERE pronamespace = 'operator'::regnamespace`);
    const script = MORNING_SQL_BLOCKS.join('\n');
    const unusedRows = rows.filter(({ name }) => !script.includes(`operator.${name}`));
    assert.deepEqual(unusedRows, []);
  });
});
