// The steps of conservation.test.js. Each takes the run's `fixture` and a `seed`, a random natural
// number from which it derives its choices. A step with nothing to act on does nothing.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@naveta/rules';

import { ORDER_FIELDS } from '../support/orders.js';
import { GOOGLE_WALLET, IBAN, callOperator } from './support.js';

const DEPOSIT_SCENARIOS = [
  { token: 'approve' },
  { token: 'approve' },
  { token: 'approve', fault: { dropReply: true } },
  { token: 'approve', fault: { skip: true, error: [500, 'HE_00'] } },
  { token: 'decline' },
  { token: 'challenge' },
];
const CLOCK_JUMPS_MS = [5000, 11 * MINUTE_MS, 25 * HOUR_MS, 49 * HOUR_MS];
/** The SQLSTATE with which the operator's functions refuse a decision. */
const RAISED_EXCEPTION = 'P0001';

function pickItem(items, seed) {
  return items[seed % items.length];
}

/** Sends one to three copies at once under one idempotency key. Any refusal is a valid outcome. */
async function sendWithRetries(user, path, body, seed) {
  const options = { idempotencyKey: randomUUID() };
  const copyCount = pickItem([1, 1, 1, 1, 2, 2, 3], seed);
  const responses = await Promise.all(
    Array.from({ length: copyCount }, () => user.post(path, body, options)),
  );
  for (const response of responses) {
    assert.ok(response.status < 500, `${path} answered ${response.status}`);
    assert.deepEqual(
      [response.status, response.body.id],
      [responses[0].status, responses[0].body.id],
    );
  }
}

async function attemptDecision({ server }, functionName, ...values) {
  await callOperator(server, functionName, ...values).catch((error) => {
    if (error.parent?.code !== RAISED_EXCEPTION) throw error;
  });
}

/** A step that runs `act(fixture, row, seed)` on one of this run's rows that have `status`. */
function createRowStep(modelName, status, act) {
  return async (fixture, seed) => {
    const ownerAttribute = modelName === 'Order' ? 'recyclerId' : 'userId';
    const rows = await fixture.server.context.models[modelName].findAll({
      where: { status, [ownerAttribute]: fixture.users.map((user) => user.id) },
      order: ['createdAt'],
    });
    if (rows.length > 0) await act(fixture, pickItem(rows, seed), seed);
  };
}

function createPartyStep(action, status, role, buildBody = () => ({})) {
  return createRowStep('Order', status, (fixture, order, seed) => {
    const party = fixture.users.find((user) => user.id === order[`${role}Id`]);
    return sendWithRetries(party, `/orders/${order.id}/${action}`, buildBody(order, seed), seed);
  });
}

export const STEPS = {
  deposit({ server, users }, seed) {
    const { token, fault } = pickItem(DEPOSIT_SCENARIOS, seed);
    if (fault) server.gateway.queueFault('create', fault);
    const body = { amountBani: 20_00 + (seed % 80_01), wallet: { ...GOOGLE_WALLET, token } };
    return sendWithRetries(pickItem(users, seed), '/wallet/deposit', body, seed);
  },
  answerChallenge: createRowStep('Deposit', 'pending', async ({ server }, { id }, seed) => {
    if (server.gateway.payments.get(id)?.status !== 'requires_customer_action') return;
    server.gateway.updatePayment(id, { status: pickItem(['succeeded', 'failed'], seed) });
    await server.gateway.sendWebhook(id);
  }),
  reverseDeposit: createRowStep('Deposit', 'done', (fixture, { id }) =>
    attemptDecision(fixture, 'reverse_deposit', id, 'Chargeback'),
  ),

  withdraw({ users }, seed) {
    const body = { amountBani: 10_00 + (seed % 30_01), iban: IBAN };
    return sendWithRetries(pickItem(users, seed), '/wallet/withdrawals', body, seed);
  },
  decideWithdrawal: createRowStep('Withdrawal', 'pending', (fixture, { id }, seed) =>
    attemptDecision(fixture, pickItem(['pay_withdrawal', 'reject_withdrawal'], seed), id, 'Text'),
  ),

  post({ recyclers }, seed) {
    const body = { ...ORDER_FIELDS, declaredCount: 10 + (seed % 191) };
    return sendWithRetries(pickItem(recyclers, seed), '/orders', body, seed);
  },
  claim: createRowStep('Order', 'open', ({ collectors }, { id, version }, seed) =>
    sendWithRetries(pickItem(collectors, seed), `/orders/${id}/claim`, { version }, seed),
  ),
  cancel: createPartyStep('cancel', 'open', 'recycler'),
  release: createPartyStep('release', 'claimed', 'collector'),
  pickUp: createPartyStep('pickup', 'claimed', 'collector', (order, seed) => ({
    actualCount: 1 + (seed % (2 * order.declaredCount)),
  })),
  confirm: createPartyStep('confirm', 'picked_up', 'recycler', ({ actualCount }, seed) => ({
    count: pickItem([actualCount, actualCount - 1, 0], seed),
  })),
  resolveDispute: createRowStep('Order', 'disputed', (fixture, { id, declaredCount }, seed) => {
    const bottleCount = pickItem([0, 1 + (seed % declaredCount)], seed);
    return attemptDecision(fixture, 'resolve_dispute', id, bottleCount, 'Note');
  }),

  async suspendBriefly(fixture, seed) {
    const { id } = pickItem(fixture.users, seed);
    for (const functionName of ['suspend_user', 'reinstate_user']) {
      await callOperator(fixture.server, functionName, id, 'Reason');
      await fixture.server.runJobs();
    }
  },
  jumpClock: ({ server }, seed) => server.clock.advance(pickItem(CLOCK_JUMPS_MS, seed)),
  runTwoWorkers: ({ server }) => Promise.all([server.runJobs(), server.runJobs()]),
};
