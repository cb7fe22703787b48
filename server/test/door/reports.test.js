import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS } from '@naveta/rules';

import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { claimAsNewCollector, releaseOrder } from './support.js';

const server = await startTestServer();

function sendReport(user, order, fields) {
  return sendOrderAction(user, order, 'report', { kind: 'abusive', ...fields });
}

async function fileAndLoadReport(user, order, fields) {
  const { id } = assertSuccess(await sendReport(user, order, fields));
  return server.context.models.Report.findByPk(id);
}

describe('reports', () => {
  it("records a stranger's report of an open order against its recycler", async () => {
    const { recycler, collector, order } = await createOpenOrder(server);
    const report = await fileAndLoadReport(collector, order, { details: 'In a lake' });
    assert.deepEqual(
      [report.reportedId, report.claimNumber, report.details],
      [recycler.id, null, 'In a lake'],
    );
  });

  it('tells a stranger nothing about the recycler', async () => {
    const { collector, order } = await createOpenOrder(server);
    const body = assertSuccess(await sendReport(collector, order));
    assert.deepEqual(body, { id: body.id, canBlock: false });
  });

  it('lets a recycler report the collector who just released', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await releaseOrder(collector, order);
    assert.equal((await fileAndLoadReport(recycler, order)).reportedId, collector.id);
  });

  it('lets a recycler report an earlier collector after a new claim', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await releaseOrder(collector, order);
    await claimAsNewCollector(server, order);
    const report = await fileAndLoadReport(recycler, order, { claimNumber: 1 });
    assert.deepEqual([report.reportedId, report.claimNumber], [collector.id, 1]);
  });

  it('changes nothing that the reported user can see', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    const pollBefore = assertSuccess(await collector.get('/orders/mine'));
    assertSuccess(await sendReport(recycler, order));
    assert.deepEqual(assertSuccess(await collector.get('/orders/mine')), pollBefore);
  });

  it("refuses a stranger's report of a claimed order", async () => {
    const { order } = await createClaimedOrder(server);
    assertError(await sendReport(await server.createCollector(), order), 404, 'order_not_found');
  });

  it('refuses a recycler whose order was never claimed', async () => {
    const { recycler, order } = await createOpenOrder(server);
    assertError(await sendReport(recycler, order), 422, 'no_collector');
  });

  const REFUSALS = {
    "the other role's kind": [{ kind: 'bottles_taken' }, 'invalid_field'],
    "the kind 'other' with no details": [{ kind: 'other', details: ' ' }, 'text_required'],
    'details of 501 characters': [{ details: 'x'.repeat(501) }, 'text_too_long'],
  };
  for (const [description, [fields, expectedCode]] of Object.entries(REFUSALS)) {
    it(`refuses ${description}`, async () => {
      const { collector, order } = await createOpenOrder(server);
      assertError(await sendReport(collector, order, fields), 400, expectedCode);
    });
  }

  it("refuses a user's 21st report in a day", async () => {
    const { collector, order } = await createOpenOrder(server);
    const requests = Array.from({ length: 21 }, () => sendReport(collector, order));
    assert.deepEqual(countOutcomes(await Promise.all(requests)), { ok: 20, rate_limited: 1 });
  });

  it('refuses an order that ended more than 30 days ago', async () => {
    const { collector, order } = await createCompletedOrder(server);
    server.clock.advance(31 * DAY_MS);
    assertError(await sendReport(collector, order), 422, 'report_window_closed');
  });
});
