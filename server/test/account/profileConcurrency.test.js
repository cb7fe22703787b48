import { it } from 'node:test';

import { assertSuccess } from '../support/assertions.js';
import { queueBehindUserLock } from '../support/locks.js';
import { postOrder, sendClaim } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

/** Sorts before every other id, so a claim locks this user first. */
const LOWEST_USER_ID = '00000000-0000-4000-8000-000000000000';

const server = await startTestServer();

it('a change of name between two claims by one collector does not deadlock', async () => {
  const recycler = await server.createRecycler();
  const collector = await server.createCollector({ id: LOWEST_USER_ID });
  const firstOrder = await postOrder(recycler);
  const secondOrder = await postOrder(recycler);
  const responses = await queueBehindUserLock(server, recycler, [
    () => sendClaim(collector, firstOrder),
    () => recycler.patch('/me', { displayName: 'Ioana' }),
    () => sendClaim(collector, secondOrder),
  ]);
  responses.forEach(assertSuccess);
});
