import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess, assertWallet } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  createPickedUpOrder,
  fetchOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listLedgerRows(user, order) {
  const rows = await server.context.models.Transaction.findAll({
    where: { userId: user.id, orderId: order.id },
    order: ['sequence'],
  });
  return rows.map((row) => [row.type, row.amountBani]);
}

describe('claim', () => {
  it('reserves the cost and leaves the balance alone', async () => {
    const { collector } = await createClaimedOrder(server);
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 10_00 });
  });

  it("shows the recycler the collector's display name", async () => {
    const { recycler, order } = await createClaimedOrder(server);
    assert.equal((await fetchOrder(recycler, order)).counterparty.displayName, 'Mihai');
  });

  it('answers order_taken to a version from before a release', async () => {
    const { collector, order } = await createOpenOrder(server);
    assertSuccess(await sendClaim(collector, order));
    assertSuccess(await sendOrderAction(collector, order, 'release'));
    assertError(await sendClaim(collector, order), 409, 'order_taken');
  });

  it("refuses the user's own order", async () => {
    const { recycler, order } = await createOpenOrder(server);
    assertSuccess(await recycler.patch('/me', { activeRole: 'collector' }));
    assertError(await sendClaim(recycler, order), 422, 'own_order');
  });
});

describe('release', () => {
  it('reopens the order and frees the hold', async () => {
    const { collector, order } = await createClaimedOrder(server);
    const released = assertSuccess(await sendOrderAction(collector, order, 'release'));
    assert.equal(released.status, 'open');
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 0 });
  });

  it('is refused after the pickup', async () => {
    const { collector, order } = await createPickedUpOrder(server);
    assertError(await sendOrderAction(collector, order, 'release'), 409, 'order_changed');
  });

  it('makes a later pickup by that collector answer claim_ended', async () => {
    const { collector, order } = await createClaimedOrder(server);
    await sendOrderAction(collector, order, 'release');
    assertError(
      await sendOrderAction(collector, order, 'pickup', { actualCount: 40 }),
      409,
      'claim_ended',
    );
  });
});

describe('completion', () => {
  it('moves 8.00 RON to the recycler and 10.00 RON from the collector for 40 bottles', async () => {
    const { recycler, collector } = await createCompletedOrder(server);
    await assertWallet(recycler, { balanceBani: 8_00, reservedBani: 0 });
    await assertWallet(collector, { balanceBani: 90_00, reservedBani: 0 });
  });

  it('writes a refund row for a short count', async () => {
    const { recycler, collector, order } = await createCompletedOrder(server, { actualCount: 30 });
    assert.deepEqual(await listLedgerRows(collector, order), [
      ['reserve', -1000],
      ['release', 750],
      ['refund', 250],
      ['payout_recycler', -600],
      ['platform_fee', -150],
    ]);
    assert.deepEqual(await listLedgerRows(recycler, order), [['payout_recycler', 600]]);
  });

  it('stores a count above the declared one and pays only for the declared one', async () => {
    const { recycler, order } = await createCompletedOrder(server, { actualCount: 55 });
    assert.deepEqual([order.actualCount, order.confirmedCount, order.finalCount], [55, 55, 40]);
    await assertWallet(recycler, { balanceBani: 8_00, reservedBani: 0 });
  });

  it('cannot be repeated', async () => {
    const { recycler, order } = await createCompletedOrder(server);
    assertError(
      await sendOrderAction(recycler, order, 'confirm', { count: 40 }),
      409,
      'order_changed',
    );
  });

  it('records every step in the timeline', async () => {
    const { order } = await createCompletedOrder(server, { actualCount: 30 });
    assert.deepEqual(
      order.events.map(({ kind, actorRole, count }) => [kind, actorRole, count]),
      [
        ['posted', 'recycler', 40],
        ['claimed', 'collector', null],
        ['picked_up', 'collector', 30],
        ['confirmed', 'recycler', 30],
      ],
    );
  });

  it('is open to a recycler whose active role is collector', async () => {
    const { recycler, collector, order } = await createOpenOrder(server);
    assertSuccess(await recycler.patch('/me', { activeRole: 'collector' }));
    await sendClaim(collector, order);
    await sendOrderAction(collector, order, 'pickup', { actualCount: 40 });
    const response = await sendOrderAction(recycler, order, 'confirm', { count: 40 });
    assert.equal(response.body.status, 'completed');
  });
});

describe('dispute', () => {
  it('follows from a different count, and keeps the funds reserved', async () => {
    const { recycler, collector, order } = await createPickedUpOrder(server);
    const disputed = assertSuccess(
      await sendOrderAction(recycler, order, 'confirm', { count: 35 }),
    );
    assert.deepEqual([disputed.status, disputed.confirmedCount], ['disputed', 35]);
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 10_00 });
  });

  it('records the reason and count of a reported problem', async () => {
    const { recycler, order } = await createPickedUpOrder(server, { actualCount: 20 });
    const body = { reason: 'Au luat toate cele 40', count: 40 };
    const { events } = assertSuccess(await sendOrderAction(recycler, order, 'dispute', body));
    const { reason, count } = events.at(-1);
    assert.deepEqual({ reason, count }, body);
  });
});

describe('cancel', () => {
  it('ends an open order', async () => {
    const { recycler, order } = await createOpenOrder(server);
    assert.equal((await sendOrderAction(recycler, order, 'cancel')).body.status, 'cancelled');
  });

  it('is refused once the order is claimed', async () => {
    const { recycler, order } = await createClaimedOrder(server);
    assertError(await sendOrderAction(recycler, order, 'cancel'), 409, 'order_changed');
  });
});

describe('the wrong actor', () => {
  it('a collector cannot confirm their own pickup', async () => {
    const { collector, order } = await createPickedUpOrder(server);
    assertError(
      await sendOrderAction(collector, order, 'confirm', { count: 40 }),
      403,
      'forbidden',
    );
  });

  it('a stranger cannot cancel an open order', async () => {
    const { collector, order } = await createOpenOrder(server);
    assertError(await sendOrderAction(collector, order, 'cancel'), 403, 'forbidden');
  });

  it("a stranger is not told that another's claim exists", async () => {
    const { order } = await createClaimedOrder(server);
    const stranger = await server.createCollector();
    assertError(await sendOrderAction(stranger, order, 'release'), 404, 'order_not_found');
  });
});
