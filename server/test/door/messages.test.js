import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  createPickedUpOrder,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import {
  blockThroughOrder,
  claimAsNewCollector,
  fetchThread,
  listMessageTexts,
  postMessage,
  releaseOrder,
  sendText,
} from './support.js';

const server = await startTestServer();

describe('sending a message', () => {
  it('answers 201 with the text as typed', async () => {
    const { collector, order } = await createClaimedOrder(server);
    const text = "<b>Bună</b> 🚲\n$text {{count}} '; --";
    const { status, body } = await postMessage(collector, order, { text });
    assert.deepEqual([status, body.text], [201, text]);
  });

  it("lists both sides oldest first, and marks the reader's own", async () => {
    const { recycler, collector, order } = await createPickedUpOrder(server);
    await sendText(collector, order, 'First');
    await sendText(recycler, order, 'Second');
    const { messages } = await fetchThread(recycler, order);
    assert.deepEqual(
      messages.map(({ text, own }) => [text, own]),
      [
        ['First', false],
        ['Second', true],
      ],
    );
  });

  it("renders a phrase in each reader's language", async () => {
    const recycler = await server.createRecycler({ language: 'ro' });
    const { collector, order } = await createClaimedOrder(server, { recycler });
    assertSuccess(await postMessage(collector, order, { phrase: 'at_intercom' }));
    assert.deepEqual(await listMessageTexts(recycler, order), ['Sunt la interfon']);
    assert.deepEqual(await listMessageTexts(collector, order), ["I'm at the intercom"]);
  });

  it('stores one message when a request is repeated', async () => {
    const { collector, order } = await createClaimedOrder(server);
    const sendWithKey = () =>
      postMessage(collector, order, { text: 'Hi' }, { idempotencyKey: 'key' });
    await Promise.all([sendWithKey(), sendWithKey()]);
    assert.deepEqual(await listMessageTexts(collector, order), ['Hi']);
  });

  it('accepts 300 emoji', async () => {
    const { collector, order } = await createClaimedOrder(server);
    assertSuccess(await postMessage(collector, order, { text: '🚲'.repeat(300) }));
  });

  const REFUSALS = {
    'no content': [{}, 'invalid_field'],
    'blank text': [{ text: ' \n' }, 'text_required'],
    '301 characters': [{ text: 'x'.repeat(301) }, 'text_too_long'],
    'a NUL': [{ text: 'a\u0000' }, 'text_invalid'],
    'an unknown phrase': [{ phrase: 'constructor' }, 'invalid_field'],
    'both text and a phrase': [{ text: 'Hi', phrase: 'thank_you' }, 'invalid_field'],
  };
  for (const [description, [body, expectedCode]] of Object.entries(REFUSALS)) {
    it(`refuses ${description}`, async () => {
      const { collector, order } = await createClaimedOrder(server);
      assertError(await postMessage(collector, order, body), 400, expectedCode);
    });
  }

  it("refuses a party's 101st message, and still takes the other party's", async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    const responses = [];
    for (let index = 0; index < 101; index += 1) {
      responses.push(await postMessage(collector, order, { text: 'Hi' }));
    }
    assert.deepEqual(countOutcomes(responses), { ok: 100, message_limit: 1 });
    await sendText(recycler, order);
  });

  it('is refused before a claim', async () => {
    const { recycler, order } = await createOpenOrder(server);
    assertError(await postMessage(recycler, order, { text: 'Hi' }), 409, 'messages_closed');
  });

  it('is refused after completion', async () => {
    const { collector, order } = await createCompletedOrder(server);
    assertError(await postMessage(collector, order, { text: 'Hi' }), 409, 'messages_closed');
  });

  it('is refused once the recipient has blocked the sender', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await blockThroughOrder(recycler, order);
    assertError(await postMessage(collector, order, { text: 'Hi' }), 409, 'messages_closed');
  });
});

describe('message privacy', () => {
  it('answers a stranger as if the order did not exist', async () => {
    const { order } = await createClaimedOrder(server);
    const stranger = await server.createCollector();
    assertError(await stranger.get(`/orders/${order.id}/messages`), 404, 'order_not_found');
    assertError(await postMessage(stranger, order, { text: 'Hi' }), 404, 'order_not_found');
  });

  it('hides the thread from a collector who released', async () => {
    const { collector, order } = await createClaimedOrder(server);
    await releaseOrder(collector, order);
    assertError(await collector.get(`/orders/${order.id}/messages`), 403, 'forbidden');
  });

  it('hides the thread from the collector after completion', async () => {
    const { collector, order } = await createCompletedOrder(server);
    assertError(await collector.get(`/orders/${order.id}/messages`), 403, 'forbidden');
  });

  it('keeps the thread readable, but closed, during a dispute', async () => {
    const { recycler, collector, order } = await createPickedUpOrder(server);
    await sendText(recycler, order);
    assertSuccess(await sendOrderAction(recycler, order, 'dispute', { reason: 'Wrong count' }));
    const { messages, canSend } = await fetchThread(collector, order);
    assert.deepEqual([messages.length, canSend], [1, false]);
  });

  it('gives a later collector an empty thread', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(recycler, order, 'The key is under the mat');
    await releaseOrder(collector, order);
    assert.deepEqual(await listMessageTexts(await claimAsNewCollector(server, order), order), []);
  });

  it('replays a send without its text once the claim has ended', async () => {
    const { collector, order } = await createClaimedOrder(server);
    const sendWithKey = () =>
      postMessage(collector, order, { text: 'Flat 23?' }, { idempotencyKey: 'key' });
    const { id } = assertSuccess(await sendWithKey());
    await releaseOrder(collector, order);
    const { status, body } = await sendWithKey();
    assert.deepEqual([status, body.id, body.text], [201, id, '']);
  });

  it('stores no text with the idempotency key', async () => {
    const { collector, order } = await createClaimedOrder(server);
    assertSuccess(
      await postMessage(collector, order, { text: 'Flat 23?' }, { idempotencyKey: 'key' }),
    );
    const rows = await server.selectRows('SELECT * FROM idempotency_keys');
    assert.doesNotMatch(JSON.stringify(rows), /Flat 23/);
  });
});
