import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  callOperator,
  createWithdrawal,
  fetchWallet,
  startAuditedServer,
} from '../money/support.js';
import { createCompletedOrder } from '../support/orders.js';
import { createOperator } from './support.js';

const server = await startAuditedServer();

async function createUnflaggedWithdrawal() {
  const { recycler } = await createCompletedOrder(server, { declaredCount: 250 });
  return createWithdrawal(server, { user: recycler });
}

/** The database owner takes a batch of one new withdrawal. */
async function createBatch() {
  const created = await createUnflaggedWithdrawal();
  return { ...created, number: await callOperator(server, 'take_batch') };
}

function exportBatch(operator, number) {
  return operator.selectRows('SELECT * FROM operator.export_batch($1)', [number]);
}

describe('operator.take_batch', () => {
  it('numbers a batch whose export has what a bank needs', async () => {
    const { withdrawal, number } = await createBatch();
    const { reference, iban } = withdrawal;
    assert.deepEqual(await exportBatch(server, number), [
      { reference, holder_name: 'Ana Pop', iban, amount: '30.00', currency: 'RON' },
    ]);
  });

  it('leaves out a flagged withdrawal', async () => {
    await createWithdrawal(server);
    assert.equal(await callOperator(server, 'take_batch'), null);
  });

  it('leaves out a decided withdrawal', async () => {
    const { withdrawal } = await createUnflaggedWithdrawal();
    await callOperator(server, 'reject_withdrawal', withdrawal.id, 'Closed');
    assert.equal(await callOperator(server, 'take_batch'), null);
  });

  it('takes a flagged withdrawal that is named', async () => {
    const { withdrawal } = await createWithdrawal(server);
    const number = await callOperator(server, 'take_batch', [withdrawal.id]);
    assert.equal((await exportBatch(server, number))[0].reference, withdrawal.reference);
  });

  it('refuses a named withdrawal that is already in a batch', async () => {
    const { withdrawal } = await createBatch();
    await assert.rejects(callOperator(server, 'take_batch', [withdrawal.id]), /in a batch/);
  });

  it('gives nothing to a second operator while the first is still taking it', async (testContext) => {
    await createUnflaggedWithdrawal();
    const firstOperator = await createOperator(server, testContext);
    await firstOperator.selectRows('BEGIN');
    const firstNumber = await callOperator(firstOperator, 'take_batch');
    const secondNumber = await callOperator(server, 'take_batch');
    await firstOperator.selectRows('COMMIT');
    assert.deepEqual([typeof firstNumber, secondNumber], ['number', null]);
  });
});

describe('operator.pay_batch', () => {
  it('pays its withdrawals', async () => {
    const { user, number } = await createBatch();
    await callOperator(server, 'pay_batch', number, 'OP 7');
    await server.runJobs();
    assert.equal((await fetchWallet(user)).withdrawals[0].status, 'paid');
  });

  it('skips a withdrawal that the bank refused and the operator rejected', async () => {
    await createUnflaggedWithdrawal();
    const { user, withdrawal, number } = await createBatch();
    await callOperator(server, 'reject_withdrawal', withdrawal.id, 'Closed');
    await callOperator(server, 'pay_batch', number, 'OP 7');
    await server.runJobs();
    assert.equal((await fetchWallet(user)).withdrawals[0].status, 'rejected');
  });

  it('leaves nothing to export a second time', async () => {
    const { number } = await createBatch();
    await callOperator(server, 'pay_batch', number, 'OP 7');
    assert.deepEqual(await exportBatch(server, number), []);
  });

  it('refuses to run twice', async () => {
    const { number } = await createBatch();
    await callOperator(server, 'pay_batch', number, 'OP 7');
    await assert.rejects(callOperator(server, 'pay_batch', number, 'OP 8'), /no withdrawal left/);
  });
});

describe("another operator's batch", () => {
  for (const [name, attempt] of Object.entries({
    exported: (operator, { number }) => exportBatch(operator, number),
    paid: (operator, { number }) => callOperator(operator, 'pay_batch', number, 'OP 7'),
    'paid one by one': (operator, { withdrawal }) =>
      callOperator(operator, 'pay_withdrawal', withdrawal.id, 'OP 7'),
    'rejected one by one': (operator, { withdrawal }) =>
      callOperator(operator, 'reject_withdrawal', withdrawal.id, 'Closed'),
  })) {
    it(`cannot be ${name}`, async (testContext) => {
      const colleague = await createOperator(server, testContext);
      await assert.rejects(attempt(colleague, await createBatch()), /taken by/);
    });
  }

  it('can be released and taken anew', async (testContext) => {
    const { withdrawal, number } = await createBatch();
    const colleague = await createOperator(server, testContext);
    await callOperator(colleague, 'release_batch', number, 'Never sent to the bank');
    const [row] = await exportBatch(colleague, await callOperator(colleague, 'take_batch'));
    assert.equal(row.reference, withdrawal.reference);
  });
});
