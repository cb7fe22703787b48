import assert from 'node:assert/strict';
import { it, mock } from 'node:test';

import { DAY_MS } from '@naveta/rules';
import fc from 'fast-check';

import { STEPS } from './randomActions.js';
import { assertBooksAgree, sendDeposit, startAuditedServer } from './support.js';

const RUN_OPTIONS = { seed: 20270108, numRuns: 4, endOnFailure: true };
const STEP_COUNT = 120;
const STEP_DURATION_MS = 1000;
/** Steps that end an order early are rare, so that most orders reach their settlement. */
const STEP_WEIGHTS = { default: 4, cancel: 1, release: 1, suspendBriefly: 1, reverseDeposit: 1 };

const TOTALS_SQL = `
  SELECT
    (SELECT sum(amount_bani) FROM deposits WHERE status = 'done') AS deposits,
    (SELECT sum(reversed_bani) FROM deposits) AS reversals,
    (SELECT sum(balance_bani) FROM users) AS balances,
    (SELECT -sum(amount_bani) FROM transactions WHERE type LIKE '%_fee' AND status <> 'failed')
      AS fees,
    (SELECT coalesce(sum(amount_bani), 0) FROM withdrawals WHERE status IN ('pending', 'paid'))
      AS withdrawals,
    (SELECT sum(reserved_bani) FROM users) AS reserved,
    (SELECT coalesce(sum(declared_count * 25), 0) FROM orders
     WHERE status IN ('claimed', 'picked_up', 'disputed')) AS holds`;

const server = await startAuditedServer();

// The clock moves only when told to, so that a seed produces the same run on any machine.
let nowMs = Date.now();
mock.method(server.clock, 'now', () => new Date(nowMs));
mock.method(server.clock, 'advance', (durationMs) => (nowMs += durationMs));

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name] ?? STEP_WEIGHTS.default,
    })),
  ),
  seed: fc.noBias(fc.nat()),
});

async function createFixture() {
  const createUsers = (length, activeRole) =>
    Promise.all(Array.from({ length }, () => server.createUser({ activeRole })));
  const recyclers = await createUsers(2, 'recycler');
  const collectors = await createUsers(3, 'collector');
  for (const collector of collectors) await sendDeposit(collector);
  return { server, recyclers, collectors, users: [...recyclers, ...collectors] };
}

async function assertMoneyConserved() {
  const [totals] = await server.selectRows(TOTALS_SQL);
  assert.equal(
    totals.deposits - totals.reversals,
    totals.balances + totals.fees + totals.withdrawals,
  );
  assert.equal(totals.reserved, totals.holds);
  await assertBooksAgree(server);
}

async function executeSteps(steps) {
  const fixture = await createFixture();
  for (const { name, seed } of steps) {
    server.clock.advance(STEP_DURATION_MS);
    await STEPS[name](fixture, seed);
    await assertMoneyConserved();
  }
}

async function selectValues(sql) {
  return (await server.selectRows(sql)).flatMap(Object.values).sort();
}

it('random actions, retries, decisions and clock jumps', async (testContext) => {
  await testContext.test('conserve money after every step', () => {
    const steps = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
    return fc.assert(fc.asyncProperty(steps, executeSteps), RUN_OPTIONS);
  });

  await testContext.test('credit exactly the payments that the gateway charged', async () => {
    await server.runJobsAfter(DAY_MS);
    const chargedIds = [...server.gateway.payments.values()]
      .filter((payment) => payment.status === 'succeeded')
      .map((payment) => payment.payment_id);
    const creditedIds = await selectValues("SELECT id FROM deposits WHERE status = 'done'");
    assert.deepEqual(creditedIds, chargedIds.sort());
  });

  await testContext.test('make no job fail', () => {
    assert.deepEqual(
      server.logLines.filter((line) => JSON.parse(line).error),
      [],
    );
  });

  await testContext.test('reach every way in which money moves', async () => {
    const reached = await selectValues(`
      SELECT kind FROM order_events UNION SELECT status FROM withdrawals
      UNION SELECT 'loss' FROM deposits WHERE loss_bani > 0`);
    const orderEndings = ['confirmed', 'auto_completed', 'resolved', 'voided'];
    const expected = [...orderEndings, 'released', 'expired', 'paid', 'rejected', 'loss'];
    assert.deepEqual(
      expected.filter((value) => !reached.includes(value)),
      [],
    );
  });
});
