import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createPickedUpOrder,
  fetchOrder,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const sendRating = (user, order, rating) => sendOrderAction(user, order, 'rating', { rating });

/** What the next recycler sees beside the name of a collector who received `ratings`. */
async function fetchReputationAfter(ratings) {
  const collector = await server.createCollector();
  for (const rating of ratings) {
    const { recycler, order } = await createCompletedOrder(server, { collector });
    assertSuccess(await sendRating(recycler, order, rating));
  }
  const { recycler, order } = await createClaimedOrder(server, { collector });
  return (await fetchOrder(recycler, order)).counterparty;
}

describe('ratings', () => {
  it('shows each party only their own rating', async () => {
    const { recycler, collector, order } = await createCompletedOrder(server);
    assert.equal(assertSuccess(await sendRating(recycler, order, 2)).ownRating, 2);
    assert.equal((await fetchOrder(collector, order)).ownRating, null);
    assert.equal(assertSuccess(await sendRating(collector, order, 5)).ownRating, 5);
  });

  it('counts one of two ratings that arrive together', async () => {
    const { recycler, order } = await createCompletedOrder(server);
    const responses = await Promise.all([
      sendRating(recycler, order, 1),
      sendRating(recycler, order, 5),
    ]);
    assert.deepEqual(countOutcomes(responses), { ok: 1, already_rated: 1 });
  });

  it("does not deadlock with the deletion of the recycler's account", async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      const { recycler, collector, order } = await createCompletedOrder(server);
      const responses = await Promise.all([
        recycler.delete('/me?forfeitBani=800'),
        sendRating(collector, order, 5),
      ]);
      assert.deepEqual(countOutcomes(responses), { ok: 2 });
    }
  });

  it('shows no average after two ratings', async () => {
    assert.equal((await fetchReputationAfter([5, 4])).ratingAverage, null);
  });

  it('shows the average from three ratings on', async () => {
    assert.deepEqual(await fetchReputationAfter([5, 4, 5]), {
      displayName: 'Mihai',
      completedPickupCount: 3,
      ratingAverage: 4.7,
    });
  });

  it('refuses a rating before completion', async () => {
    const { recycler, order } = await createPickedUpOrder(server);
    assertError(await sendRating(recycler, order, 5), 409, 'rating_needs_completion');
  });

  it('refuses a stranger', async () => {
    const { order } = await createCompletedOrder(server);
    assertError(await sendRating(await server.createCollector(), order, 1), 404, 'order_not_found');
  });

  it('refuses anything but a whole number from 1 to 5', async () => {
    const { recycler, order } = await createCompletedOrder(server);
    for (const rating of [0, 6, 4.5, '5', null]) {
      assertError(await sendRating(recycler, order, rating), 400, 'invalid_field');
    }
  });
});
