import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { describe, it } from 'node:test';

import { HOUR_MS } from '@naveta/rules';

import { assertError } from '../support/assertions.js';
import { createDeposit, fetchOutcome, findViewRow, startAuditedServer } from './support.js';

const server = await startAuditedServer();
const { gateway } = server;

function countLookups(deposit) {
  return gateway.requests.filter(
    ({ operation, paymentId }) => operation === 'retrieve' && paymentId === deposit.id,
  ).length;
}

function postWebhook(rawBody, signature) {
  const headers = signature === undefined ? {} : { 'X-Webhook-Signature-512': signature };
  return server.anonymous.sendRequest('POST', '/payments/webhook', { rawBody, headers });
}

function signBody(rawBody) {
  return createHmac('sha512', gateway.settings.PAYMENTS_WEBHOOK_KEY).update(rawBody).digest('hex');
}

describe('a signed webhook', () => {
  it('makes the worker look the payment up', async () => {
    const { deposit } = await createDeposit(server);
    await gateway.sendWebhook(deposit.id);
    await server.runJobs();
    assert.equal(countLookups(deposit), 1);
  });

  it('credits once however often it is repeated', async () => {
    const created = await createDeposit(server, { fault: { dropReply: true } });
    const deliverWebhook = () => gateway.sendWebhook(created.deposit.id).then(server.runJobs);
    await Promise.all([deliverWebhook(), deliverWebhook(), deliverWebhook()]);
    await deliverWebhook();
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  it('is no proof of payment', async () => {
    const created = await createDeposit(server, { token: 'decline' });
    const object = { ...gateway.payments.get(created.deposit.id), status: 'succeeded' };
    await gateway.sendWebhook(created.deposit.id, { object });
    await server.runJobs();
    assert.deepEqual(await fetchOutcome(created), ['failed', 0]);
  });

  it('credits a charge that the gateway first reported as failed', async () => {
    const created = await createDeposit(server, { token: 'decline' });
    gateway.updatePayment(created.deposit.id, { status: 'succeeded' });
    await gateway.sendWebhook(created.deposit.id);
    await server.runJobs();
    assert.deepEqual(await fetchOutcome(created), ['done', 98_00]);
  });

  it('shows the operator a credited payment that turned into review', async () => {
    const { deposit } = await createDeposit(server);
    gateway.updatePayment(deposit.id, { status: 'review' });
    await gateway.sendWebhook(deposit.id);
    await server.runJobs();
    const row = await findViewRow(server, 'stuck_deposits', deposit.id);
    assert.equal(row.problem, 'changed_after_credit');
  });

  it('is not lost when it arrives during a lookup', async () => {
    const { deposit } = await createDeposit(server);
    gateway.queueFault('retrieve', { beforeReply: () => gateway.disputePayment(deposit.id) });
    await gateway.sendWebhook(deposit.id);
    await server.runJobs();
    assert.ok(await findViewRow(server, 'charged_back_deposits', deposit.id));
  });

  for (const error of [
    [500, 'HE_00'],
    [401, 'IR_01'],
  ]) {
    it(`is not lost when its lookup is answered with ${error.join(' ')}`, async () => {
      const { deposit } = await createDeposit(server);
      gateway.queueFault('retrieve', { error });
      await gateway.disputePayment(deposit.id);
      await server.runJobs();
      await server.runJobsAfter(HOUR_MS);
      assert.ok(await findViewRow(server, 'charged_back_deposits', deposit.id));
    });
  }

  for (const rawBody of [
    'not json',
    'null',
    '{"content":{"object":{"payment_id":"pay_of_another_shop"}}}',
    '{"content":{"object":{"payment_id":{"a":1}}}}',
  ]) {
    it(`is acknowledged when it names no deposit: ${rawBody}`, async () => {
      assert.equal((await postWebhook(rawBody, signBody(rawBody))).status, 200);
    });
  }
});

describe('a wrongly signed webhook', () => {
  it('causes no lookup', async () => {
    const { deposit } = await createDeposit(server);
    const response = await gateway.sendWebhook(deposit.id, { key: 'another key' });
    await server.runJobs();
    assert.deepEqual([response.status, countLookups(deposit)], [401, 0]);
  });

  for (const [name, signature] of Object.entries({
    'no signature': undefined,
    'a short signature': 'ab',
    'a signature that is not hexadecimal': 'z'.repeat(128),
    'the signature of other bytes': signBody('{ }'),
  })) {
    it(`is refused with ${name}`, async () => {
      assertError(await postWebhook('{}', signature), 401, 'unauthorized');
    });
  }
});
