import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, HOUR_MS } from '@naveta/rules';

import { assertSuccess, assertWallet } from '../support/assertions.js';
import {
  createClaimedOrder,
  createDisputedOrder,
  createOpenOrder,
  createPickedUpOrder,
  fetchOrder,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function countNotifications(user, kind) {
  const { notifications } = assertSuccess(await user.get('/notifications'));
  return notifications.filter((notification) => notification.kind === kind).length;
}

describe('a claim', () => {
  it('holds for 23 hours', async () => {
    const { collector, order } = await createClaimedOrder(server);
    await server.runJobsAfter(23 * HOUR_MS);
    assert.equal((await fetchOrder(collector, order)).status, 'claimed');
  });

  it('expires after 24 hours and frees the hold', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await server.runJobsAfter(24 * HOUR_MS);
    assert.equal((await fetchOrder(recycler, order)).status, 'open');
    await assertWallet(collector, { balanceBani: 100_00, reservedBani: 0 });
  });

  it('reminds the collector once before it expires', async () => {
    const { collector } = await createClaimedOrder(server);
    await server.runJobsAfter(20 * HOUR_MS);
    await server.runJobsAfter(HOUR_MS);
    assert.equal(await countNotifications(collector, 'pickup_reminder'), 1);
  });

  it('sends no reminder when downtime outlasted the deadline', async () => {
    const { collector } = await createClaimedOrder(server);
    await server.runJobsAfter(5 * DAY_MS);
    assert.equal(await countNotifications(collector, 'pickup_reminder'), 0);
  });
});

describe('a pickup', () => {
  it('waits for 47 hours', async () => {
    const { recycler, order } = await createPickedUpOrder(server);
    await server.runJobsAfter(47 * HOUR_MS);
    assert.equal((await fetchOrder(recycler, order)).status, 'picked_up');
  });

  it("settles on the collector's count after 48 hours", async () => {
    const { recycler, collector } = await createPickedUpOrder(server, { actualCount: 30 });
    await server.runJobsAfter(48 * HOUR_MS);
    await assertWallet(recycler, { balanceBani: 6_00, reservedBani: 0 });
    await assertWallet(collector, { balanceBani: 92_50, reservedBani: 0 });
  });

  it('reminds the recycler 12 hours before it settles', async () => {
    const { recycler } = await createPickedUpOrder(server);
    await server.runJobsAfter(36 * HOUR_MS);
    assert.equal(await countNotifications(recycler, 'confirmation_reminder'), 1);
  });
});

it('no timer ends a dispute', async () => {
  const { recycler, order } = await createDisputedOrder(server);
  await server.runJobsAfter(30 * DAY_MS);
  assert.equal((await fetchOrder(recycler, order)).status, 'disputed');
});

it('an order unclaimed for three days stays open and asks whether it still stands', async () => {
  const { recycler, order } = await createOpenOrder(server);
  await server.runJobsAfter(3 * DAY_MS);
  const { status, pendingQuestion } = await fetchOrder(recycler, order);
  assert.deepEqual([status, pendingQuestion], ['open', 'still_available']);
});
