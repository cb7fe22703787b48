import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@naveta/rules';

import { assertSuccess } from '../support/assertions.js';
import { createClaimedOrder, fetchOrder, sendOrderAction } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { fetchThread, releaseOrder, sendText } from './support.js';

const server = await startTestServer();

const NOTICE_TEXT = 'A message about the order of 40 bottles is waiting for you in Naveta.';

async function markRead(user, order, message) {
  assertSuccess(await sendOrderAction(user, order, 'messages/read', { messageId: message.id }));
}

async function listMessageNotifications(user) {
  const { notifications } = assertSuccess(await user.get('/notifications'));
  return notifications.filter(({ kind }) => kind === 'message');
}

async function listMessageMailAfter(user, durationMs) {
  await server.runJobsAfter(durationMs);
  return server.mailbox.listMessages(user.email).filter(({ text }) => text.includes(NOTICE_TEXT));
}

describe('unread messages', () => {
  it("change the recipient's poll", async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    const etag = (await recycler.get('/orders/mine')).headers.get('etag');
    await sendText(collector, order);
    const poll = await recycler.get('/orders/mine', { headers: { 'If-None-Match': etag } });
    assert.equal(poll.body.orders[0].unreadMessageCount, 1);
  });

  it('are read only up to the message that the reader saw', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(collector, order);
    const seenMessage = await sendText(collector, order);
    await sendText(collector, order);
    await markRead(recycler, order, seenMessage);
    const { messages } = await fetchThread(collector, order);
    assert.deepEqual(
      messages.map(({ read }) => read),
      [true, true, false],
    );
  });

  it('cannot be marked as read by their sender', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await markRead(collector, order, await sendText(collector, order));
    assert.equal((await fetchOrder(recycler, order)).unreadMessageCount, 1);
  });
});

describe('the message notification', () => {
  it('appears once for many messages, without their text', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(collector, order);
    await sendText(collector, order);
    const notifications = await listMessageNotifications(recycler);
    assert.deepEqual(
      notifications.map(({ text }) => text),
      [NOTICE_TEXT],
    );
  });

  it('is read together with the messages', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await markRead(recycler, order, await sendText(collector, order));
    assert.deepEqual(
      (await listMessageNotifications(recycler)).map(({ read }) => read),
      [true],
    );
  });

  it('becomes unread again with the next message', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await markRead(recycler, order, await sendText(collector, order));
    await sendText(collector, order);
    assert.deepEqual(
      (await listMessageNotifications(recycler)).map(({ read }) => read),
      [false],
    );
  });
});

describe('the unread mail', () => {
  it('is not sent within five minutes', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(collector, order);
    assert.deepEqual(await listMessageMailAfter(recycler, 3 * MINUTE_MS), []);
  });

  it('is sent once while messages stay unread', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(collector, order);
    await sendText(collector, order);
    assert.equal((await listMessageMailAfter(recycler, 5 * MINUTE_MS)).length, 1);
    await sendText(collector, order);
    assert.equal((await listMessageMailAfter(recycler, 5 * MINUTE_MS)).length, 1);
  });

  it('holds neither the text nor the sender', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(collector, order, 'Is it Zorelelor 17?');
    const [mail] = await listMessageMailAfter(recycler, 5 * MINUTE_MS);
    assert.doesNotMatch(`${mail.subject}${mail.text}${mail.html}`, /Zorelelor|Mihai/);
  });

  it('is not sent for a message that was read in time', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await markRead(recycler, order, await sendText(collector, order));
    assert.deepEqual(await listMessageMailAfter(recycler, 5 * MINUTE_MS), []);
  });

  it('is not sent once the claim has ended', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(recycler, order);
    await releaseOrder(collector, order);
    assert.deepEqual(await listMessageMailAfter(collector, 5 * MINUTE_MS), []);
  });

  it('is not sent to a user who switched order mail off', async () => {
    const recycler = await server.createRecycler({ orderMailEnabled: false });
    const { collector, order } = await createClaimedOrder(server, { recycler });
    await sendText(collector, order);
    assert.deepEqual(await listMessageMailAfter(recycler, 5 * MINUTE_MS), []);
  });
});

describe('the purge', () => {
  it('deletes a message after 90 days, and no sooner', async () => {
    const { collector, order } = await createClaimedOrder(server);
    await sendText(collector, order);
    const messageCounts = [];
    for (const durationMs of [89 * DAY_MS, 2 * DAY_MS]) {
      await server.runJobsAfter(durationMs);
      messageCounts.push(
        await server.context.models.Message.count({ where: { orderId: order.id } }),
      );
    }
    assert.deepEqual(messageCounts, [1, 0]);
  });
});
