import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import { createClaimedOrder, createOpenOrder, sendClaim } from '../support/orders.js';
import {
  IBAN,
  applyDecision,
  createWithdrawal,
  fetchBalance,
  fetchWallet,
  listLedgerRows,
  listNotifications,
  sendWithdrawal,
  startAuditedServer,
} from './support.js';

const server = await startAuditedServer();

function createFundedUser(attributes) {
  return server.createUser({ balanceBani: 50_00, ...attributes });
}

describe('POST /wallet/withdrawals', () => {
  it('answers 201 with a pending withdrawal and its fee', async () => {
    const { status, body } = await sendWithdrawal(await createFundedUser());
    assert.deepEqual([status, body.status, body.feeBani], [201, 'pending', 2_00]);
  });

  it('leaves 18 RON of 50 after a withdrawal of 30', async () => {
    const { user } = await createWithdrawal(server);
    assert.equal(await fetchBalance(user), 18_00);
  });

  it('writes the amount and the fee as pending rows', async () => {
    const { user } = await createWithdrawal(server);
    assert.deepEqual((await listLedgerRows(user)).slice(2), [
      ['withdrawal', -30_00, 'pending'],
      ['withdrawal_fee', -2_00, 'pending'],
    ]);
  });

  it('can empty the wallet', async () => {
    const { user } = await createWithdrawal(server, { amountBani: 48_00 });
    assert.equal(await fetchBalance(user), 0);
  });

  it('refuses one ban more than the balance covers', async () => {
    const response = await sendWithdrawal(await createFundedUser(), { amountBani: 48_01 });
    assertError(response, 422, 'insufficient_funds');
  });

  it('cannot take reserved funds', async () => {
    const { collector } = await createClaimedOrder(server);
    assertError(await sendWithdrawal(collector, { amountBani: 88_01 }), 422, 'insufficient_funds');
  });

  for (const iban of [
    'ro49 aaaa 1b31 0075 9384 0000',
    'ro49\u00a0aaaa\u00a01b31\u00a00075\u00a09384\u00a00000',
    'ro49-aaaa-1b31-0075-9384-0000',
  ]) {
    it(`normalizes the IBAN ${encodeURI(iban)}`, async () => {
      assert.equal((await createWithdrawal(server, { iban })).withdrawal.iban, IBAN);
    });
  }

  for (const [fields, expectedCode] of [
    [{ iban: 'RO49AAAA1B31007593840001' }, 'iban_checksum'],
    [{ iban: 'DE89370400440532013000' }, 'iban_not_romanian'],
    [{ iban: null }, 'invalid_field'],
    [{ amountBani: 9_99 }, 'amount_too_small'],
    [{ amountBani: -30_00 }, 'amount_too_small'],
    [{ amountBani: 2 ** 40 }, 'amount_too_large'],
    [{ amountBani: 1999.5 }, 'invalid_field'],
    [{ holderName: 'Ana\nPop' }, 'text_not_single_line'],
    [{ holderName: 'Ana\u0000' }, 'text_invalid'],
  ]) {
    it(`refuses ${JSON.stringify(fields)}, and names the field`, async () => {
      const response = await sendWithdrawal(await createFundedUser(), fields);
      assertError(response, 400, expectedCode);
      assert.deepEqual([response.body.error.field], Object.keys(fields));
    });
  }

  it('remembers the IBAN and its holder', async () => {
    const { user } = await createWithdrawal(server, { iban: IBAN, holderName: 'Ana-Maria Pop' });
    const { iban, holderName } = assertSuccess(await user.get('/me'));
    assert.deepEqual([iban, holderName], [IBAN, 'Ana-Maria Pop']);
  });

  it('defaults the holder to the display name', async () => {
    assert.equal((await createWithdrawal(server)).withdrawal.holderName, 'Ana Pop');
  });

  it('needs no holder from a user without a display name', async () => {
    const user = await createFundedUser({ displayName: '' });
    assert.equal((await createWithdrawal(server, { user })).withdrawal.holderName, null);
  });
});

describe('concurrent withdrawals', () => {
  it('debit once under one idempotency key', async () => {
    const user = await createFundedUser();
    const sendCopy = () => sendWithdrawal(user, { amountBani: 10_00 }, { idempotencyKey: 'a' });
    assert.deepEqual(countOutcomes(await Promise.all([sendCopy(), sendCopy()])), { ok: 2 });
    assert.equal(await fetchBalance(user), 38_00);
  });

  it('never overdraw', async () => {
    const user = await createFundedUser();
    const responses = await Promise.all(Array.from({ length: 6 }, () => sendWithdrawal(user)));
    assert.deepEqual(countOutcomes(responses), { ok: 1, insufficient_funds: 5 });
  });

  it('never share funds with a claim', async () => {
    const collector = await server.createCollector({ balanceBani: 32_00 });
    const { order } = await createOpenOrder(server, { collector });
    const responses = await Promise.all([sendClaim(collector, order), sendWithdrawal(collector)]);
    assert.deepEqual(countOutcomes(responses), { ok: 1, insufficient_funds: 1 });
  });
});

describe('a paid withdrawal', () => {
  it('marks both rows as done, and moves no more money', async () => {
    const { user, withdrawal } = await createWithdrawal(server);
    await applyDecision(server, 'pay_withdrawal', withdrawal.id, 'OP 1');
    assert.deepEqual((await listLedgerRows(user)).slice(2), [
      ['withdrawal', -30_00, 'done'],
      ['withdrawal_fee', -2_00, 'done'],
    ]);
  });
});

describe('a rejected withdrawal', () => {
  it('fails both rows, and refunds the amount with its fee', async () => {
    const { user, withdrawal } = await createWithdrawal(server);
    await applyDecision(server, 'reject_withdrawal', withdrawal.id, 'The account is closed');
    assert.deepEqual((await listLedgerRows(user)).slice(2), [
      ['withdrawal', -30_00, 'failed'],
      ['withdrawal_fee', -2_00, 'failed'],
      ['refund', 32_00, 'done'],
    ]);
  });

  it('shows its reason in the wallet', async () => {
    const { user, withdrawal } = await createWithdrawal(server);
    await applyDecision(server, 'reject_withdrawal', withdrawal.id, 'The account is closed');
    const [{ status, rejectionReason }] = (await fetchWallet(user)).withdrawals;
    assert.deepEqual([status, rejectionReason], ['rejected', 'The account is closed']);
  });

  it('quotes a reason with template syntax as it is', async () => {
    const { user, withdrawal } = await createWithdrawal(server);
    const reason = '{{amountBani}} $t(mailFooter) $&';
    await applyDecision(server, 'reject_withdrawal', withdrawal.id, reason);
    assert.ok((await listNotifications(user))[0].text.endsWith(`Reason: ${reason}`));
  });
});

describe('notices of a withdrawal', () => {
  async function decideWithdrawal(functionName, attributes) {
    const user = await createFundedUser({ iban: IBAN, orderMailEnabled: false, ...attributes });
    const { withdrawal } = await createWithdrawal(server, { user, iban: IBAN });
    await server.runJobs();
    await applyDecision(server, functionName, withdrawal.id, 'Text');
    return { user, mails: server.mailbox.listMessages(user.email) };
  }

  it('raise a notification for each step', async () => {
    const { user } = await decideWithdrawal('pay_withdrawal');
    const kinds = (await listNotifications(user)).map((notification) => notification.kind);
    assert.deepEqual(kinds, ['withdrawal_paid', 'withdrawal_requested']);
  });

  it('go out by e-mail although order mail is off', async () => {
    const { mails } = await decideWithdrawal('pay_withdrawal');
    assert.deepEqual(
      mails.map((mail) => mail.subject),
      ['You asked to withdraw 30.00 RON', 'We sent you 30.00 RON'],
    );
  });

  it("use the user's language", async () => {
    const { mails } = await decideWithdrawal('reject_withdrawal', { language: 'ro' });
    assert.deepEqual(
      mails.map((mail) => mail.subject),
      ['Ai cerut o retragere de 30,00 RON', 'Retragerea ta a fost respinsă'],
    );
  });

  it('name only the end of the IBAN', async () => {
    const { mails } = await decideWithdrawal('pay_withdrawal');
    assert.match(mails[0].text, /account ending in 0000\./);
    assert.doesNotMatch(mails[0].text, /1B31/);
  });
});
