import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertSuccess } from '../support/assertions.js';
import {
  createCompletedOrder,
  createDisputedOrder,
  createPickedUpOrder,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function fetchProgress(user) {
  return assertSuccess(await user.get('/progress'));
}

async function fetchTotals(user, role) {
  const { weeks, ...totals } = (await fetchProgress(user))[role];
  return totals;
}

/** Completes one order for each `[time, declaredCount]`, and returns the recycler's progress. */
async function completeOrdersAt(testContext, completions) {
  const ownServer = await startTestServer({ testContext });
  let recycler;
  for (const [time, declaredCount] of completions) {
    ownServer.clock.setTime(time);
    ({ recycler } = await createCompletedOrder(ownServer, { recycler, declaredCount }));
  }
  return (await fetchProgress(recycler)).recycler;
}

describe('totals', () => {
  it('are the number 0 for a new user', async () => {
    const user = await server.createRecycler();
    assert.deepEqual(await fetchTotals(user, 'recycler'), {
      bottles: 0,
      completedOrderCount: 0,
      earnedBani: 0,
    });
    assert.deepEqual(await fetchTotals(user, 'collector'), {
      bottles: 0,
      completedOrderCount: 0,
      profitBani: 0,
    });
  });

  it("sum the final counts of a recycler's orders", async () => {
    const { recycler } = await createCompletedOrder(server);
    await createCompletedOrder(server, { recycler, actualCount: 30 });
    assert.deepEqual(await fetchTotals(recycler, 'recycler'), {
      bottles: 70,
      completedOrderCount: 2,
      earnedBani: 14_00,
    });
  });

  it("cap a collector's bottles at the declared count", async () => {
    const { collector } = await createCompletedOrder(server, { actualCount: 55 });
    assert.deepEqual(await fetchTotals(collector, 'collector'), {
      bottles: 40,
      completedOrderCount: 1,
      profitBani: 10_00,
    });
  });

  it('keep the two roles apart', async () => {
    const { recycler } = await createCompletedOrder(server);
    assert.equal((await fetchTotals(recycler, 'collector')).bottles, 0);
  });

  it('leave out orders that are not completed', async () => {
    const { recycler } = await createPickedUpOrder(server);
    await createDisputedOrder(server, { recycler });
    assert.equal((await fetchTotals(recycler, 'recycler')).completedOrderCount, 0);
  });
});

describe('weeks', () => {
  it('change at midnight in Bucharest on the day that summer time ends', async (testContext) => {
    const { weeks } = await completeOrdersAt(testContext, [
      ['2026-10-25T21:30Z', 40],
      ['2026-10-25T22:30Z', 25],
    ]);
    assert.deepEqual(weeks.slice(-2), [
      { startDay: '2026-10-19', bottles: 40, dailyBottles: [0, 0, 0, 0, 0, 0, 40] },
      { startDay: '2026-10-26', bottles: 25, dailyBottles: [25, 0, 0, 0, 0, 0, 0] },
    ]);
  });

  it('split days at midnight in Bucharest during summer time', async (testContext) => {
    const { weeks } = await completeOrdersAt(testContext, [
      ['2026-07-14T20:30Z', 40],
      ['2026-07-14T21:30Z', 25],
      ['2026-07-15T10:00Z', 10],
    ]);
    assert.deepEqual(weeks.at(-1).dailyBottles, [0, 40, 35, 0, 0, 0, 0]);
  });

  it('leave an order older than twelve weeks to the totals', async () => {
    const { recycler, order } = await createCompletedOrder(server);
    await server.selectRows(
      "UPDATE orders SET completed_at = completed_at - interval '13 weeks' WHERE id = $id",
      { id: order.id },
    );

    const { bottles, weeks } = (await fetchProgress(recycler)).recycler;

    assert.equal(bottles, 40);
    assert.deepEqual(
      weeks.map((week) => week.bottles),
      Array(12).fill(0),
    );
  });
});
