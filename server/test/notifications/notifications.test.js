import assert from 'node:assert/strict';
import { it } from 'node:test';

import { assertSuccess } from '../support/assertions.js';
import { createCompletedOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function fetchPage(user, cursor) {
  return assertSuccess(await user.get('/notifications', { query: { cursor } }));
}

it("lists the events of the user's order, newest first", async () => {
  const { recycler, order } = await createCompletedOrder(server);
  const { notifications } = await fetchPage(recycler);
  assert.deepEqual(
    notifications.map(({ kind, orderId }) => [kind, orderId]),
    [
      ['confirmed', order.id],
      ['picked_up', order.id],
      ['claimed', order.id],
    ],
  );
});

it('renders old notifications in the language chosen since', async () => {
  const { recycler } = await createCompletedOrder(server);
  await recycler.patch('/me', { language: 'ro' });
  assert.match(
    (await fetchPage(recycler)).notifications[0].text,
    /^Ai câștigat 8,00 RON pentru 40 de sticle/,
  );
});

it('marks one as read', async () => {
  const { recycler } = await createCompletedOrder(server);
  await recycler.post('/notifications/read', {
    id: (await fetchPage(recycler)).notifications[1].id,
  });
  const { notifications } = await fetchPage(recycler);
  assert.deepEqual(
    notifications.map(({ read }) => read),
    [false, true, false],
  );
});

it('marks all as read', async () => {
  const { recycler } = await createCompletedOrder(server);
  assert.deepEqual((await recycler.post('/notifications/read')).body, { unreadCount: 0 });
});

it("does not mark another user's as read", async () => {
  const { recycler, collector } = await createCompletedOrder(server);
  await collector.post('/notifications/read', {
    id: (await fetchPage(recycler)).notifications[0].id,
  });
  assert.equal((await fetchPage(recycler)).unreadCount, 3);
});

it('pages through every notification once', async () => {
  const recycler = await server.createRecycler();
  for (let index = 0; index < 11; index += 1) await createCompletedOrder(server, { recycler });
  const firstPage = await fetchPage(recycler);
  const secondPage = await fetchPage(recycler, firstPage.nextCursor);
  const ids = [...firstPage.notifications, ...secondPage.notifications].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, secondPage.nextCursor], [33, 33, null]);
});
