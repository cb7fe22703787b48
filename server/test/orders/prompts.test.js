import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess } from '../support/assertions.js';
import {
  createClaimedOrder,
  createReleasedOrder,
  fetchOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('after a release', () => {
  function answerBottlesTaken(user, order, answer) {
    return sendOrderAction(user, order, 'answer', { question: 'bottles_taken', answer });
  }

  function listReports(order) {
    return server.selectRows('SELECT reported_id FROM reports WHERE order_id = $id', {
      id: order.id,
    });
  }

  it('the recycler sees the reason', async () => {
    const { recycler, order } = await createReleasedOrder(server);
    assert.equal((await fetchOrder(recycler, order)).events.at(-1).reason, 'nobody_home');
  });

  it('"the bottles were taken" reports the collector who released, even after a new claim', async () => {
    const { recycler, collector, order } = await createReleasedOrder(server);
    assertSuccess(await sendClaim(await server.createCollector(), order));
    assertSuccess(await answerBottlesTaken(recycler, order, true));
    assert.deepEqual(await listReports(order), [{ reported_id: collector.id }]);
  });

  it('"the bottles were not taken" files no report', async () => {
    const { recycler, order } = await createReleasedOrder(server);
    assertSuccess(await answerBottlesTaken(recycler, order, false));
    assert.deepEqual(await listReports(order), []);
  });

  it('the question can be answered only once', async () => {
    const { recycler, order } = await createReleasedOrder(server);
    assertSuccess(await answerBottlesTaken(recycler, order, false));
    assertError(await answerBottlesTaken(recycler, order, true), 409, 'order_changed');
  });

  it('the collector cannot answer the question', async () => {
    const { collector, order } = await createReleasedOrder(server);
    assertError(await answerBottlesTaken(collector, order, false), 403, 'forbidden');
  });
});

describe('a request to release', () => {
  it('reaches the collector and leaves the claim in place', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    assertSuccess(await sendOrderAction(recycler, order, 'request-release'));
    const { status, releaseRequested } = await fetchOrder(collector, order);
    assert.deepEqual([status, releaseRequested], ['claimed', true]);
  });

  it('notifies the collector once, however often it is sent', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendOrderAction(recycler, order, 'request-release');
    await sendOrderAction(recycler, order, 'request-release');
    const { notifications } = assertSuccess(await collector.get('/notifications'));
    assert.equal(notifications.filter(({ kind }) => kind === 'release_requested').length, 1);
  });
});
