import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  applyDecision,
  callOperator,
  createWithdrawal,
  findViewRow,
  sendDeposit,
  sendWithdrawal,
  startAuditedServer,
} from '../money/support.js';
import { assertError, assertSuccess, assertWallet } from '../support/assertions.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createOpenOrder,
  createPickedUpOrder,
  createReleasedOrder,
  fetchOrder,
  postOrder,
  sendOrderAction,
} from '../support/orders.js';

const server = await startAuditedServer();

function suspendUser(user) {
  return applyDecision(server, 'suspend_user', user.id, 'Reported three times');
}

describe('operator.suspend_user', () => {
  it('cancels every open order of a recycler', async () => {
    const { recycler } = await createOpenOrder(server);
    await postOrder(recycler);
    await suspendUser(recycler);
    const { orders } = assertSuccess(await recycler.get('/orders/mine'));
    assert.deepEqual(
      orders.map((order) => order.status),
      ['cancelled', 'cancelled'],
    );
  });

  it("reopens a collector's unfetched claim, and frees its hold", async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await suspendUser(collector);
    assert.equal((await fetchOrder(recycler, order)).status, 'open');
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 0 });
  });

  it("names the operator in the order's timeline", async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await suspendUser(collector);
    const { kind, actorRole } = (await fetchOrder(recycler, order)).events.at(-1);
    assert.deepEqual([kind, actorRole], ['released', 'operator']);
  });

  it('lets a picked-up order be paid', async () => {
    const { recycler, collector, order } = await createPickedUpOrder(server);
    await suspendUser(collector);
    assertSuccess(await sendOrderAction(recycler, order, 'confirm', { count: 40 }));
    await assertWallet(recycler, { balanceBani: 8_00, reservedBani: 0 });
  });

  it("keeps a recycler's order off the map when its claim is released later", async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await suspendUser(recycler);
    assertSuccess(await sendOrderAction(collector, order, 'release'));
    assert.equal((await fetchOrder(recycler, order)).status, 'cancelled');
  });

  for (const [name, sendRequest] of Object.entries({
    deposit: sendDeposit,
    withdrawal: sendWithdrawal,
    order: (user) => user.post('/orders', ORDER_FIELDS),
  })) {
    it(`refuses the user's next ${name}`, async () => {
      const user = await server.createUser({ balanceBani: 50_00 });
      await suspendUser(user);
      assertError(await sendRequest(user), 403, 'account_suspended');
    });
  }

  it("tells the user by e-mail, without the operator's reason", async () => {
    const user = await server.createUser();
    await suspendUser(user);
    const [{ subject, text }] = server.mailbox.listMessages(user.email);
    assert.equal(subject, 'Your account is suspended');
    assert.doesNotMatch(text, /Reported/);
  });

  it('refuses a user who is already suspended', async () => {
    const user = await server.createUser();
    await suspendUser(user);
    await assert.rejects(suspendUser(user), /is already suspended/);
  });
});

describe('operator.reinstate_user', () => {
  it('lets the user withdraw again', async () => {
    const user = await server.createUser({ balanceBani: 50_00 });
    await suspendUser(user);
    await applyDecision(server, 'reinstate_user', user.id, 'Cleared up');
    assert.equal((await sendWithdrawal(user)).status, 201);
  });

  it('refuses a user who is not suspended', async () => {
    const { id } = await server.createUser();
    await assert.rejects(callOperator(server, 'reinstate_user', id, 'Note'), /is not suspended/);
  });

  it('cannot overtake an unapplied suspension', async () => {
    const { id } = await server.createUser();
    await callOperator(server, 'suspend_user', id, 'Note');
    await assert.rejects(callOperator(server, 'reinstate_user', id, 'Note'), /not yet applied/);
  });
});

describe('reports', () => {
  async function createReport() {
    const { recycler, collector, order } = await createReleasedOrder(server);
    const body = { question: 'bottles_taken', answer: true };
    assertSuccess(await sendOrderAction(recycler, order, 'answer', body));
    const sql = 'SELECT * FROM operator.open_reports WHERE order_id = $1';
    const [report] = await server.selectRows(sql, [order.id]);
    return { collector, report };
  }

  it('reach the operator with the reported user', async () => {
    const { collector, report } = await createReport();
    assert.deepEqual([report.kind, report.reported_email], ['bottles_taken', collector.email]);
  });

  it('leave the view once closed', async () => {
    const { report } = await createReport();
    await callOperator(server, 'close_report', report.id, 'Warned the collector');
    assert.equal(await findViewRow(server, 'open_reports', report.id), undefined);
  });

  it('cannot be closed twice', async () => {
    const { report } = await createReport();
    await callOperator(server, 'close_report', report.id, 'Note');
    await assert.rejects(callOperator(server, 'close_report', report.id, 'Note'), /No open report/);
  });
});

describe('views of repeated conduct', () => {
  it('list a collector from the third short count', async () => {
    const options = { collector: await server.createCollector(), actualCount: 30 };
    const findRow = () => findViewRow(server, 'repeated_short_counts', options.collector.id);
    await createPickedUpOrder(server, { ...options, actualCount: 40 });
    await createPickedUpOrder(server, options);
    await createPickedUpOrder(server, options);
    assert.equal(await findRow(), undefined);
    await createPickedUpOrder(server, options);
    assert.equal((await findRow()).missing_bottle_count, 30);
  });

  it('list a collector from the third release', async () => {
    const { collector } = await createReleasedOrder(server);
    const findRow = () => findViewRow(server, 'repeated_releases', collector.id);
    await createReleasedOrder(server, { collector });
    assert.equal(await findRow(), undefined);
    await createReleasedOrder(server, { collector });
    assert.equal((await findRow()).release_count, 3);
  });
});

describe('operator.deleted_account_remainders', () => {
  it('lists what a deleted account left behind', async () => {
    const { id } = await server.createUser({ balanceBani: 7_40 });
    const sql = 'UPDATE users SET email = NULL, deleted_at = now() WHERE id = $1';
    await server.selectRows(sql, [id]);
    const row = await findViewRow(server, 'deleted_account_remainders', id);
    assert.equal(row.remainder_ron, '7.40');
  });
});

describe('operator.stuck_mail', () => {
  it('lists mail that the mail server refused', async (testContext) => {
    server.mailbox.setMode('down');
    testContext.after(() => server.mailbox.setMode('up'));
    const { user } = await createWithdrawal(server);
    await server.runJobs();
    const sql = 'SELECT last_error FROM operator.stuck_mail WHERE user_id = $1';
    assert.match((await server.selectRows(sql, [user.id]))[0].last_error, /421/);
  });
});
