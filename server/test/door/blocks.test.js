import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess } from '../support/assertions.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  postOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { blockThroughOrder, claimAsNewCollector, listBlocks, releaseOrder } from './support.js';

const server = await startTestServer();

const FILL_BLOCK_LIST_SQL = `
  WITH blocked AS (
    INSERT INTO users (email, created_at)
    SELECT gen_random_uuid() || '@example.com', now() FROM generate_series(1, 200) RETURNING id
  )
  INSERT INTO blocks (blocker_id, blocked_id, created_at) SELECT $userId, id, now() FROM blocked`;

async function isOnMap(user, order) {
  const { lat, lng } = ORDER_FIELDS;
  const { orders } = assertSuccess(await user.get('/orders', { query: { lat, lng } }));
  return orders.some(({ id }) => id === order.id);
}

/** Returns the parties of a completed order, one of whom blocked the other, and a new order. */
async function createBlock(blockerRole) {
  const parties = await createCompletedOrder(server);
  await blockThroughOrder(parties[blockerRole], parties.order);
  return { ...parties, nextOrder: await postOrder(parties.recycler) };
}

describe('a block', () => {
  for (const blockerRole of ['recycler', 'collector']) {
    it(`by the ${blockerRole} hides the next order from that collector only`, async () => {
      const { collector, nextOrder } = await createBlock(blockerRole);
      assert.equal(await isOnMap(collector, nextOrder), false);
      assert.equal(await isOnMap(await server.createCollector(), nextOrder), true);
    });

    it(`by the ${blockerRole} refuses a claim as if the order did not exist`, async () => {
      const { collector, nextOrder } = await createBlock(blockerRole);
      assertError(await sendClaim(collector, nextOrder), 404, 'order_not_found');
    });
  }

  it('lets the current order be finished', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await blockThroughOrder(recycler, order);
    assertSuccess(await sendOrderAction(collector, order, 'pickup', { actualCount: 40 }));
  });

  it('keeps the collector who just released from claiming again', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    const reopenedOrder = await releaseOrder(collector, order);
    await blockThroughOrder(recycler, order);
    assertError(await sendClaim(collector, reopenedOrder), 404, 'order_not_found');
  });

  it('reaches the named claim, and not a collector who claimed meanwhile', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await releaseOrder(collector, order);
    await claimAsNewCollector(server, order);
    await blockThroughOrder(recycler, order, { claimNumber: 1 });
    assert.equal((await listBlocks(recycler))[0].displayName, 'Mihai');
  });

  it('is refused to a stranger, whose map would link the orders of one home', async () => {
    const { collector, order } = await createOpenOrder(server);
    assertError(await sendOrderAction(collector, order, 'block'), 403, 'block_needs_claim');
  });

  it('is refused past 200 blocked people', async () => {
    const { recycler, order } = await createClaimedOrder(server);
    await server.selectRows(FILL_BLOCK_LIST_SQL, { userId: recycler.id });
    assertError(await sendOrderAction(recycler, order, 'block'), 422, 'block_limit');
  });
});

describe('the list of blocks', () => {
  it('holds a name and a role, and no user id', async () => {
    const { recycler, collector } = await createBlock('collector');
    const [{ id, createdAt, ...person }] = await listBlocks(collector);
    assert.deepEqual(person, { displayName: 'Ana Pop', role: 'recycler' });
    assert.notEqual(id, recycler.id);
  });

  it('holds a person once, however often they are blocked', async () => {
    const { recycler, order } = await createBlock('recycler');
    await blockThroughOrder(recycler, order);
    assert.equal((await listBlocks(recycler)).length, 1);
  });

  it('shows nothing to the blocked user', async () => {
    const { collector } = await createBlock('recycler');
    assert.deepEqual(await listBlocks(collector), []);
  });

  it('lets the blocker undo a block', async () => {
    const { recycler, collector, nextOrder } = await createBlock('recycler');
    const [{ id }] = await listBlocks(recycler);
    assertSuccess(await recycler.delete(`/blocks/${id}`));
    assert.equal(await isOnMap(collector, nextOrder), true);
  });

  it('does not let the blocked user undo it', async () => {
    const { recycler, collector, nextOrder } = await createBlock('recycler');
    const [{ id }] = await listBlocks(recycler);
    await collector.delete(`/blocks/${id}`);
    assert.equal(await isOnMap(collector, nextOrder), false);
  });
});
