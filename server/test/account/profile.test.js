import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { CLAIM_TIMEOUT_MS } from '@naveta/rules';

import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createOpenOrder,
  createPickedUpOrder,
  sendClaim,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const IBAN = 'RO49AAAA1B31007593840000';
const switchRole = (user, activeRole) => user.patch('/me', { activeRole });

describe('PATCH /me', () => {
  it('saves each listed field', async () => {
    const user = await server.createRecycler();
    const changes = {
      displayName: 'Ștefan',
      activeRole: 'collector',
      iban: IBAN,
      holderName: 'Ștefan Țurcanu',
      language: 'ro',
      orderMailEnabled: false,
      pushToken: 'push-token',
    };
    const before = assertSuccess(await user.get('/me'));
    assert.deepEqual(assertSuccess(await user.patch('/me', changes)), { ...before, ...changes });
  });

  it('changes no other field, money included', async () => {
    const user = await server.createCollector();
    const readRow = () =>
      server.context.models.User.findByPk(user.id, {
        attributes: { exclude: ['revision'] },
        raw: true,
      });
    const before = await readRow();
    await user.patch('/me', {
      id: crypto.randomUUID(),
      email: 'other@example.com',
      balanceBani: 999_00,
      balance_bani: 999_00,
      reservedBani: 1,
      ratingSum: 50,
      completedPickupCount: 10,
      createdAt: '2020-01-01T00:00:00Z',
      deletedAt: '2020-01-01T00:00:00Z',
    });
    assert.deepEqual(await readRow(), before);
  });

  it('normalizes a typed IBAN', async () => {
    const user = await server.createUser();
    const response = await user.patch('/me', { iban: 'ro49 aaaa-1b31\u00a00075 9384 0000' });
    assert.equal(assertSuccess(response).iban, IBAN);
  });

  for (const [field, value, expectedCode] of [
    ['iban', 'RO49AAAA1B31007593840001', 'iban_checksum'],
    ['iban', 'DE89370400440532013000', 'iban_not_romanian'],
    ['displayName', '  ', 'text_required'],
    ['displayName', 'Ana\nPop', 'text_not_single_line'],
    ['displayName', 'Ana\u0000', 'text_invalid'],
    ['displayName', 'a'.repeat(61), 'text_too_long'],
    ['activeRole', null, 'invalid_field'],
    ['activeRole', 'operator', 'invalid_field'],
  ]) {
    it(`refuses ${field} ${JSON.stringify(value)}`, async () => {
      const user = await server.createUser();
      assertError(await user.patch('/me', { [field]: value }), 400, expectedCode);
    });
  }
});

describe('a changed display name', () => {
  it("reaches the counterparty's poll", async () => {
    const { recycler, collector } = await createClaimedOrder(server);
    const etag = (await recycler.get('/orders/mine')).headers.get('etag');
    await collector.patch('/me', { displayName: 'Mihaela' });
    const poll = await recycler.get('/orders/mine', { headers: { 'If-None-Match': etag } });
    assert.equal(assertSuccess(poll).orders[0].counterparty.displayName, 'Mihaela');
  });

  it('does not deadlock when both parties change theirs at once', async () => {
    const { recycler, collector } = await createClaimedOrder(server);
    const users = Array.from({ length: 10 }, () => [recycler, collector]).flat();
    const responses = await Promise.all(
      users.map((user, index) => user.patch('/me', { displayName: `Name ${index}` })),
    );
    assert.deepEqual(countOutcomes(responses), { ok: 20 });
  });
});

describe('the security mail about an IBAN', () => {
  async function listMailTexts(attributes, changes) {
    const user = await server.createUser({ orderMailEnabled: false, ...attributes });
    assertSuccess(await user.patch('/me', changes));
    await server.runJobs();
    return server.mailbox.listMessages(user.email).map(({ text }) => text.split('\n')[0]);
  }

  it('names only the ending of a new one, also with order mail off', async () => {
    assert.deepEqual(await listMailTexts({}, { iban: IBAN }), [
      'The IBAN saved for your withdrawals now ends in 0000.',
    ]);
  });

  it('reports a removal', async () => {
    assert.deepEqual(await listMailTexts({ iban: IBAN }, { iban: null }), [
      'The IBAN saved for your withdrawals was removed.',
    ]);
  });

  it('is not sent for an unchanged one', async () => {
    assert.deepEqual(await listMailTexts({ iban: IBAN }, { iban: IBAN.toLowerCase() }), []);
  });
});

describe('a role switch', () => {
  for (const [status, createOrder, expectedOutcomes] of [
    ['open', createOpenOrder, { ok: 2 }],
    ['claimed', createClaimedOrder, { role_switch_blocked: 2 }],
    ['picked_up', createPickedUpOrder, { role_switch_blocked: 2 }],
    ['disputed', createDisputedOrder, { ok: 2 }],
    ['completed', createCompletedOrder, { ok: 2 }],
  ]) {
    it(`is ${expectedOutcomes.ok ? 'allowed' : 'blocked'} for both parties while their order is ${status}`, async () => {
      const { recycler, collector } = await createOrder(server);
      const responses = [
        await switchRole(recycler, 'collector'),
        await switchRole(collector, 'recycler'),
      ];
      assert.deepEqual(countOutcomes(responses), expectedOutcomes);
    });
  }

  it('names the blocking order and its deadline', async () => {
    const { collector, order } = await createClaimedOrder(server);
    const { details } = (await switchRole(collector, 'recycler')).body.error;
    assert.deepEqual([details.orderId, details.deadlineAt], [order.id, order.deadlineAt]);
  });

  it('saves no other field when it is blocked', async () => {
    const { collector } = await createClaimedOrder(server);
    await collector.patch('/me', { activeRole: 'recycler', displayName: 'Mihaela' });
    assert.equal(assertSuccess(await collector.get('/me')).displayName, 'Mihai');
  });

  it('to the active role is never blocked', async () => {
    const { collector } = await createClaimedOrder(server);
    assertSuccess(await switchRole(collector, 'collector'));
  });

  it('and a claim that races it do not both succeed', async () => {
    for (let round = 0; round < 10; round += 1) {
      const { collector, order } = await createOpenOrder(server);
      const responses = await Promise.all([
        sendClaim(collector, order),
        switchRole(collector, 'recycler'),
      ]);
      assert.equal(countOutcomes(responses).ok, 1);
    }
  });

  it('is allowed once the claim has expired', async () => {
    const { collector } = await createClaimedOrder(server);
    await server.runJobsAfter(CLAIM_TIMEOUT_MS);
    assertSuccess(await switchRole(collector, 'recycler'));
  });
});
