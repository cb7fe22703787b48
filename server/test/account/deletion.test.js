import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { signInByEmail } from '../auth/signInSteps.js';
import {
  createDeposit,
  createWithdrawal,
  findViewRow,
  sendDeposit,
  startAuditedServer,
} from '../money/support.js';
import { assertError, assertSuccess } from '../support/assertions.js';
import { queueBehindUserLock } from '../support/locks.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createOpenOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';

const server = await startAuditedServer();

const sendDeletion = (user, forfeitBani) => user.delete('/me', { query: { forfeitBani } });

describe('DELETE /me', () => {
  it('needs no body when the wallet is empty', async () => {
    assert.equal((await sendDeletion(await server.createUser())).status, 204);
  });

  it('ends every token', async () => {
    const firstPhone = await server.createUser();
    const secondPhone = await signInByEmail(server, firstPhone.email);
    await sendDeletion(firstPhone);
    assertError(await secondPhone.get('/me'), 401, 'unauthorized');
  });

  it('frees the address for a new, empty account', async () => {
    const user = await server.createUser({ balanceBani: 5_00 });
    await sendDeletion(user, 5_00);
    const newUser = await signInByEmail(server, user.email);
    assert.deepEqual([newUser.id === user.id, newUser.balanceBani], [false, 0]);
  });
});

describe('a deletion waits', () => {
  for (const [status, createOrder] of Object.entries({
    open: createOpenOrder,
    claimed: createClaimedOrder,
    disputed: createDisputedOrder,
  })) {
    it(`for an order that is ${status}`, async () => {
      const { recycler } = await createOrder(server);
      assertError(await sendDeletion(recycler), 422, 'deletion_blocked_by_orders');
    });
  }

  it('for a pending deposit', async () => {
    const { user } = await createDeposit(server, { token: 'challenge' });
    assertError(await sendDeletion(user), 422, 'deletion_blocked_by_pending_money');
  });

  it('for a pending withdrawal', async () => {
    const { user } = await createWithdrawal(server, { amountBani: 48_00 });
    assertError(await sendDeletion(user), 422, 'deletion_blocked_by_pending_money');
  });

  it('for a balance of 12 RON, even with consent', async () => {
    const user = await server.createUser({ balanceBani: 12_00 });
    assertError(await sendDeletion(user, 12_00), 422, 'deletion_blocked_by_balance');
  });

  it('for what GET /me/deletion lists, each reason once', async () => {
    const { collector } = await createClaimedOrder(server);
    await sendDeposit(collector, { token: 'challenge' });
    await createWithdrawal(server, { user: collector });
    const { blockers } = assertSuccess(await collector.get('/me/deletion'));
    assert.deepEqual(blockers.map(({ code }) => code).sort(), [
      'deletion_blocked_by_balance',
      'deletion_blocked_by_orders',
      'deletion_blocked_by_pending_money',
    ]);
  });
});

describe('a remainder under 12 RON', () => {
  it('needs consent', async () => {
    const user = await server.createUser({ balanceBani: 11_99 });
    assertError(await sendDeletion(user), 422, 'deletion_needs_consent');
  });

  it('is not covered by consent to a smaller amount', async () => {
    const user = await server.createUser({ balanceBani: 11_99 });
    assertError(await sendDeletion(user, 3_00), 422, 'deletion_needs_consent');
  });

  it('stays in the books, listed for the operator', async () => {
    const user = await server.createUser({ balanceBani: 11_99 });
    assertSuccess(await sendDeletion(user, 11_99));
    const row = await findViewRow(server, 'deleted_account_remainders', user.id);
    assert.equal(row.remainder_ron, '11.99');
  });
});

describe('a deletion that races', () => {
  const CONCURRENT_REQUESTS = {
    async post() {
      const user = await server.createRecycler({ balanceBani: 10_00 });
      return { user, sendRequest: () => user.post('/orders', ORDER_FIELDS) };
    },
    async claim() {
      const user = await server.createCollector({ balanceBani: 10_00 });
      const { order } = await createOpenOrder(server, { collector: user });
      return { user, sendRequest: () => sendClaim(user, order) };
    },
    async deposit() {
      const user = await server.createCollector({ balanceBani: 10_00 });
      return { user, sendRequest: () => sendDeposit(user) };
    },
  };

  for (const [name, prepareRequest] of Object.entries(CONCURRENT_REQUESTS)) {
    it(`a ${name}, and wins, refuses the ${name}`, async () => {
      const { user, sendRequest } = await prepareRequest();
      const [deletion, response] = await queueBehindUserLock(server, user, [
        () => sendDeletion(user, 10_00),
        sendRequest,
      ]);
      assert.deepEqual([deletion.status, response.status], [204, 401]);
    });

    it(`a ${name}, and loses, must wait`, async () => {
      const { user, sendRequest } = await prepareRequest();
      const [response, deletion] = await queueBehindUserLock(server, user, [
        sendRequest,
        () => sendDeletion(user, 10_00),
      ]);
      assertSuccess(response);
      assert.equal(deletion.status, 422);
    });
  }

  it('a saved address, and wins, stores no address', async () => {
    const user = await server.createRecycler();
    await queueBehindUserLock(server, user, [
      () => sendDeletion(user),
      () => user.post('/addresses', ORDER_FIELDS),
    ]);
    assert.equal(await server.context.models.SavedAddress.count({ where: { userId: user.id } }), 0);
  });

  it("the counterparty's rating does not deadlock", async () => {
    const { recycler, collector, order } = await createCompletedOrder(server);
    const responses = await queueBehindUserLock(server, recycler, [
      () => sendDeletion(recycler, 8_00),
      () => sendOrderAction(collector, order, 'rating', { rating: 5 }),
    ]);
    responses.forEach(assertSuccess);
  });
});

describe('npm run account:delete', () => {
  function runDeleteCommand(...commandArguments) {
    const scriptPath = fileURLToPath(
      new URL('../../src/commands/deleteAccount.js', import.meta.url),
    );
    return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], {
      env: { DATABASE_URL: server.databaseUrl },
    });
  }

  it('deletes the account of an address', async () => {
    const user = await server.createUser({ balanceBani: 3_50 });
    await runDeleteCommand(user.email.toUpperCase(), '350');
    assertError(await user.get('/me'), 401, 'unauthorized');
  });

  it('names what the deletion waits for', async () => {
    const user = await server.createUser({ balanceBani: 3_50 });
    await assert.rejects(runDeleteCommand(user.email), {
      stderr: 'Not deleted: deletion_needs_consent {"balanceBani":350}\n',
    });
  });
});
