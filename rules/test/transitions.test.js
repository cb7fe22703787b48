import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import {
  HELD_STATUSES,
  ORDER_STATUSES,
  TRANSITIONS,
  calculateWalletChange,
  canTransition,
  isReliableRecycler,
  planTransition,
} from '../src/index.js';

const OPEN_ORDER = {
  status: 'open',
  version: 1,
  claimNumber: 0,
  recyclerId: 'recycler',
  collectorId: null,
};

function listActions(order) {
  return Object.keys(TRANSITIONS).filter((action) => canTransition(order, action));
}

/** Takes the allowed action at each of `choiceIndexes` until the order ends. */
function applyActions({ declaredCount, count, choiceIndexes }) {
  let order = { ...OPEN_ORDER, declaredCount };
  const entries = [];
  for (const choiceIndex of choiceIndexes) {
    const actions = Object.keys(TRANSITIONS).filter(
      (action) => TRANSITIONS[action].from === order.status,
    );
    if (actions.length === 0) break;
    const action = actions[choiceIndex % actions.length];
    const plan = planTransition(order, action, { now: new Date(0), actorId: 'collector', count });
    order = { ...order, ...plan.changes };
    entries.push(...(plan.ledgerEvent?.entries ?? []));
  }
  return { order, entries };
}

const simulatedOrders = fc
  .record({
    declaredCount: fc.integer({ min: 10, max: 500 }),
    count: fc.integer({ min: 1, max: 500 }),
    choiceIndexes: fc.array(fc.nat(5), { maxLength: 12 }),
  })
  .map(applyActions);

describe('the transition table', () => {
  it('lets a recycler cancel, confirm and dispute', () => {
    const actions = ORDER_STATUSES.flatMap((status) => listActions({ status, role: 'recycler' }));
    assert.deepEqual(actions, ['cancel', 'confirm', 'dispute']);
  });

  it('lets a collector release and pick up', () => {
    const actions = ORDER_STATUSES.flatMap((status) => listActions({ status, role: 'collector' }));
    assert.deepEqual(actions, ['release', 'pickup']);
  });

  it('has no timer on an open or disputed order', () => {
    const actions = ['open', 'disputed'].flatMap((status) =>
      listActions({ status, role: 'system' }),
    );
    assert.deepEqual(actions, []);
  });
});

describe('planTransition', () => {
  it('throws on an action from the wrong status', () => {
    assert.throws(
      () => planTransition(OPEN_ORDER, 'confirm', { now: new Date() }),
      /needs status "picked_up"/,
    );
  });

  it('reserves the declared cost exactly while the order is held', () => {
    const property = fc.property(simulatedOrders, ({ order, entries }) => {
      const expectedBani = HELD_STATUSES.includes(order.status) ? order.declaredCount * 25 : 0;
      assert.equal(calculateWalletChange(entries, 'collector').reservedBani, expectedBani);
    });
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });

  it('takes 25 bani and pays 20 for each settled bottle', () => {
    const property = fc.property(simulatedOrders, ({ order: { finalCount = 0 }, entries }) => {
      assert.equal(calculateWalletChange(entries, 'collector').balanceBani + finalCount * 25, 0);
      assert.equal(calculateWalletChange(entries, 'recycler').balanceBani, finalCount * 20);
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });
});

describe('isReliableRecycler', () => {
  const cases = [
    [{ completedPickupCount: 2, ratingCount: 2, ratingSum: 10 }, false],
    [{ completedPickupCount: 3, ratingCount: 0, ratingSum: 0 }, true],
    [{ completedPickupCount: 9, ratingCount: 3, ratingSum: 11 }, false],
  ];
  for (const [user, expectedResult] of cases) {
    it(`is ${expectedResult} for ${JSON.stringify(user)}`, () => {
      assert.equal(isReliableRecycler(user), expectedResult);
    });
  }
});
