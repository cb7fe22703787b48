import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  ADDRESS_FIELDS,
  blockThroughOrder,
  listBlocks,
  listMessageTexts,
  postMessage,
} from '@naveta/server/test/door/support.js';
import { assertError, assertSuccess } from '@naveta/server/test/support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  sendOrderAction,
} from '@naveta/server/test/support/orders.js';

import { describeBothBackends } from '../support/backends.js';

await describeBothBackends((server) => {
  test('a saved address is listed with its phone number in E.164', async () => {
    const user = await server.createRecycler();
    assertSuccess(await user.post('/addresses', ADDRESS_FIELDS));
    const { addresses } = assertSuccess(await user.get('/addresses'));
    assert.equal(addresses[0].doorDetails.phone, '+40712345678');
  });

  test('a phrase reaches the other party as text', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    assertSuccess(await postMessage(collector, order, { phrase: 'ten_minutes_away' }));
    assert.deepEqual(await listMessageTexts(recycler, order), ['10 minutes away']);
  });

  test('a second rating is refused', async () => {
    const { recycler, order } = await createCompletedOrder(server);
    const sendRating = () => sendOrderAction(recycler, order, 'rating', { rating: 5 });
    assertSuccess(await sendRating());
    assertError(await sendRating(), 409, 'already_rated');
  });

  test("a stranger's report offers no block", async () => {
    const { collector, order } = await createOpenOrder(server);
    const response = await sendOrderAction(collector, order, 'report', { kind: 'false_order' });
    assert.equal(assertSuccess(response).canBlock, false);
  });

  test('a blocked collector is listed', async () => {
    const { recycler, order } = await createClaimedOrder(server);
    await blockThroughOrder(recycler, order);
    assert.deepEqual(
      (await listBlocks(recycler)).map(({ role }) => role),
      ['collector'],
    );
  });

  test('a suggestion holds the only nearby order', async () => {
    const position = { lat: 47.16, lng: 27.6 };
    const { collector, order } = await createOpenOrder(server, position);
    const { orders } = assertSuccess(await collector.get('/runs/suggestion', { query: position }));
    assert.deepEqual(
      orders.map(({ id }) => id),
      [order.id],
    );
  });
});
