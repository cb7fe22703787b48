import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR_MS, LANGUAGES, MINUTE_MS } from '@naveta/rules';

import { runInTransaction } from '../../src/db/transactions.js';
import { deliverOutboxJob } from '../../src/features/mail/outbox.js';
import { sendMail } from '../../src/features/mail/sendMail.js';
import { resolveDispute } from '../../src/features/orders/service.js';
import { assertWallet } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createPickedUpOrder,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function deliverMessages(user) {
  await server.runJobs();
  return server.mailbox.listMessages(user.email);
}

async function triggerEveryOrderEvent(parties) {
  await createCompletedOrder(server, parties);
  for (const bottleCount of [0, 20]) {
    const { order } = await createDisputedOrder(server, parties);
    await runInTransaction(server.context, () =>
      resolveDispute(server.context, { orderId: order.id, bottleCount }),
    );
  }
  const { order } = await createClaimedOrder(server, parties);
  await sendOrderAction(parties.recycler, order, 'request-release');
  await sendOrderAction(parties.collector, order, 'release');
  await createClaimedOrder(server, parties);
  await createPickedUpOrder(server, parties);
  for (const hourCount of [21, 16, 36]) {
    await server.runJobsAfter(hourCount * HOUR_MS);
  }
}

describe('order mail', () => {
  for (const language of LANGUAGES) {
    it(`has a complete ${language} text for each of the 13 kinds`, async () => {
      const recycler = await server.createRecycler({ language });
      const collector = await server.createCollector({ language });
      await triggerEveryOrderEvent({ recycler, collector });

      const where = { userId: [recycler.id, collector.id] };
      assert.equal(
        await server.context.models.OutboxMail.count({ where, distinct: true, col: 'kind' }),
        13,
      );
      for (const { subject, text } of [
        ...(await deliverMessages(recycler)),
        ...(await deliverMessages(collector)),
      ]) {
        assert.doesNotMatch(`${subject} ${text}`, /notices\.|{{|NaN|null|undefined|Invalid| {2}/);
      }
    });
  }

  it('stresses a short count', async () => {
    const { recycler } = await createPickedUpOrder(server, { actualCount: 30 });
    const message = (await deliverMessages(recycler)).find(({ subject }) =>
      subject.startsWith('Fewer bottles'),
    );
    assert.match(message.text, /only 30 bottles of the 40/);
  });

  it('carries Romanian diacritics in text and HTML', async () => {
    const recycler = await server.createRecycler({ language: 'ro' });
    await createClaimedOrder(server, { recycler });
    const [{ text, html }] = await deliverMessages(recycler);
    for (const part of [text, html])
      assert.match(part, /Un colector ți-a preluat comanda de 40 de sticle/);
  });

  it('is not sent to a user who switched it off', async () => {
    const recycler = await server.createRecycler({ orderMailEnabled: false });
    await createCompletedOrder(server, { recycler });
    assert.deepEqual(await deliverMessages(recycler), []);
  });

  it('is sent once when two workers run together', async () => {
    const { recycler } = await createCompletedOrder(server);
    await Promise.all([deliverOutboxJob.run(server.context), deliverOutboxJob.run(server.context)]);
    assert.equal((await deliverMessages(recycler)).length, 3);
  });
});

it('a parameter stays text in the HTML part', async () => {
  const to = 'markup@example.com';
  await sendMail(server.context, {
    to,
    language: 'en',
    kind: 'sign_in_code',
    params: { code: '<script>' },
  });
  assert.match(server.mailbox.listMessages(to)[0].html, /&lt;script&gt;/);
});

describe('while SMTP is down', () => {
  async function completeOrderDuringOutage() {
    server.mailbox.setMode('down');
    const { recycler } = await createCompletedOrder(server);
    await server.runJobs();
    server.mailbox.setMode('up');
    return recycler;
  }

  it('orders and money work', async () => {
    await assertWallet(await completeOrderDuringOutage(), { balanceBani: 8_00, reservedBani: 0 });
  });

  it('mail waits, and arrives once it is back', async () => {
    const recycler = await completeOrderDuringOutage();
    assert.equal(server.mailbox.listMessages(recycler.email).length, 0);
    server.clock.advance(MINUTE_MS);
    assert.equal((await deliverMessages(recycler)).length, 3);
  });
});
