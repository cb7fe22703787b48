import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listLedgerRows, sendDeposit, sendWithdrawal } from '@naveta/server/test/money/support.js';
import {
  assertError,
  assertSuccess,
  assertWallet,
} from '@naveta/server/test/support/assertions.js';
import { createCompletedOrder } from '@naveta/server/test/support/orders.js';

import { describeBothBackends } from '../support/backends.js';

await describeBothBackends((server) => {
  test('a deposit answers with its fee and net amount', async () => {
    const { status, feeBani, netBani } = assertSuccess(
      await sendDeposit(await server.createRecycler()),
    );
    assert.deepEqual(
      { status, feeBani, netBani },
      { status: 'done', feeBani: 2_00, netBani: 98_00 },
    );
  });

  test('a deposit lists the amount and the fee', async () => {
    const user = await server.createRecycler();
    await sendDeposit(user);
    assert.deepEqual(await listLedgerRows(user), [
      ['deposit', 100_00, 'done'],
      ['deposit_fee', -2_00, 'done'],
    ]);
  });

  test('a declined deposit credits nothing', async () => {
    const user = await server.createRecycler();
    assert.equal(assertSuccess(await sendDeposit(user, { token: 'decline' })).status, 'failed');
    await assertWallet(user, { balanceBani: 0, reservedBani: 0 });
  });

  test('a deposit under 20 RON is refused', async () => {
    const { body } = await sendDeposit(await server.createRecycler(), { amountBani: 19_99 });
    assert.equal(body.error.code, 'amount_too_small');
  });

  test('a withdrawal is pending, and debits its amount and fee at once', async () => {
    const user = await server.createRecycler({ balanceBani: 50_00 });
    const { status, body } = await sendWithdrawal(user);
    assert.deepEqual([status, body.status], [201, 'pending']);
    await assertWallet(user, { balanceBani: 18_00, reservedBani: 0 });
  });

  test('a withdrawal that leaves no room for the fee is refused', async () => {
    const user = await server.createRecycler({ balanceBani: 31_99 });
    assertError(await sendWithdrawal(user), 422, 'insufficient_funds');
  });

  test('an IBAN with a typing error is refused on its field', async () => {
    const user = await server.createRecycler({ balanceBani: 50_00 });
    const { body } = await sendWithdrawal(user, { iban: 'RO49AAAA1B31007593840001' });
    assert.deepEqual([body.error.code, body.error.field], ['iban_checksum', 'iban']);
  });

  test("a short count lists the collector's hold, refund, payout and fee", async () => {
    const { collector } = await createCompletedOrder(server, { actualCount: 30 });
    assert.deepEqual((await listLedgerRows(collector)).slice(-5), [
      ['reserve', -10_00, 'done'],
      ['release', 7_50, 'done'],
      ['refund', 2_50, 'done'],
      ['payout_recycler', -6_00, 'done'],
      ['platform_fee', -1_50, 'done'],
    ]);
  });
});
