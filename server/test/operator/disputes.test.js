import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { applyDecision, callOperator, findViewRow, startAuditedServer } from '../money/support.js';
import { assertSuccess, assertWallet } from '../support/assertions.js';
import {
  createDisputedOrder,
  createPickedUpOrder,
  fetchOrder,
  sendOrderAction,
} from '../support/orders.js';

const server = await startAuditedServer();

describe('operator.open_disputes', () => {
  it('shows both counts and the reason', async () => {
    const { recycler, order } = await createPickedUpOrder(server, { actualCount: 30 });
    const body = { reason: 'They took more', count: 38 };
    assertSuccess(await sendOrderAction(recycler, order, 'dispute', body));
    const row = await findViewRow(server, 'open_disputes', order.id);
    assert.deepEqual(
      [row.declared_count, row.collector_count, row.recycler_count, row.reason],
      [40, 30, 38, 'They took more'],
    );
  });

  it('shows how to reach both parties', async () => {
    const { recycler, collector, order } = await createDisputedOrder(server);
    const row = await findViewRow(server, 'open_disputes', order.id);
    assert.deepEqual([row.recycler_email, row.collector_email], [recycler.email, collector.email]);
  });

  it('shows the events and messages in order', async () => {
    const { recycler, collector, order } = await createPickedUpOrder(server, { actualCount: 30 });
    assertSuccess(
      await sendOrderAction(collector, order, 'messages', { text: 'Ten were crushed' }),
    );
    assertSuccess(await sendOrderAction(recycler, order, 'dispute', { reason: 'None were' }));
    const { history } = await findViewRow(server, 'open_disputes', order.id);
    assert.deepEqual(history.replace(/^[\d-]+ [\d:]+ /gm, '').split('\n'), [
      'recycler posted 40',
      'collector claimed',
      'collector picked_up 30',
      'collector message Ten were crushed',
      'recycler disputed None were',
    ]);
  });

  it('drops a dispute as soon as it is decided', async () => {
    const { order } = await createDisputedOrder(server);
    await callOperator(server, 'resolve_dispute', order.id, 30, 'Agreed by phone');
    assert.equal(await findViewRow(server, 'open_disputes', order.id), undefined);
  });
});

describe('operator.resolve_dispute', () => {
  it('settles the named count', async () => {
    const { recycler, collector, order } = await createDisputedOrder(server);
    await applyDecision(server, 'resolve_dispute', order.id, 30, 'Agreed by phone');
    await assertWallet(recycler, { balanceBani: 6_00, reservedBani: 0 });
    await assertWallet(collector, { balanceBani: 92_50, reservedBani: 0 });
  });

  it("can exceed the collector's count", async () => {
    const { recycler, order } = await createDisputedOrder(server, { actualCount: 10 });
    await applyDecision(server, 'resolve_dispute', order.id, 40, 'Photo shows four bags');
    assert.equal((await fetchOrder(recycler, order)).finalCount, 40);
  });

  it('cancels the order and frees the hold with 0 bottles', async () => {
    const { recycler, collector, order } = await createDisputedOrder(server);
    await applyDecision(server, 'resolve_dispute', order.id, 0, 'Nothing was taken');
    assert.equal((await fetchOrder(recycler, order)).status, 'cancelled');
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 0 });
  });

  for (const bottleCount of [-1, 41, null]) {
    it(`refuses ${bottleCount} bottles of 40`, async () => {
      const { order } = await createDisputedOrder(server);
      const decision = callOperator(server, 'resolve_dispute', order.id, bottleCount, 'Note');
      await assert.rejects(decision, /bottles must be from 0 to 40/);
    });
  }

  it('refuses an order that is not disputed', async () => {
    const { order } = await createPickedUpOrder(server);
    const decision = callOperator(server, 'resolve_dispute', order.id, 30, 'Note');
    await assert.rejects(decision, /is picked_up, not disputed/);
  });

  it('refuses a second decision', async () => {
    const { order } = await createDisputedOrder(server);
    await callOperator(server, 'resolve_dispute', order.id, 30, 'Note');
    const decision = callOperator(server, 'resolve_dispute', order.id, 20, 'Note');
    await assert.rejects(decision, /was already resolved by/);
  });
});
