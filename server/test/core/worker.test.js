import assert from 'node:assert/strict';
import { it } from 'node:test';

import { CLAIM_TIMEOUT_MS, DAY_MS } from '@naveta/rules';

import { createLogger } from '../../src/logger.js';
import { createRowJob } from '../../src/worker/jobFactories.js';
import { startWorker } from '../../src/worker/worker.js';
import { ORDER_FIELDS, createClaimedOrder, fetchOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer({ logger: createLogger('silent', process.stderr) });

it('a worker that starts late catches up on overdue orders', async (testContext) => {
  const { recycler, order } = await createClaimedOrder(server);
  server.clock.advance(2 * CLAIM_TIMEOUT_MS);
  const worker = startWorker(server.context);
  testContext.after(worker.stop);

  await waitUntil(async () => (await fetchOrder(recycler, order)).status === 'open');
  assert.equal((await fetchOrder(recycler, order)).events.at(-1).kind, 'expired');
});

it('a job runs again after it throws', async (testContext) => {
  const run = testContext.mock.fn(() => Promise.reject(new Error('Job failed')));
  const worker = startWorker({
    ...server.context,
    features: [{ jobs: [{ name: 'failing', intervalMs: 1, run }] }],
  });
  testContext.after(worker.stop);
  assert.ok(await waitUntil(() => run.mock.callCount() > 1));
});

it('a row that throws is rolled back and does not block the next row', async () => {
  const users = [
    await server.createUser({ displayName: 'Due', email: 'a@example.com' }),
    await server.createUser({ displayName: 'Due', email: 'b@example.com' }),
  ];
  const job = createRowJob({
    name: 'rename',
    modelName: 'User',
    getDueFilter: () => ({ displayName: 'Due' }),
    sortAttribute: 'email',
    async processRow(context, user) {
      await user.update({ displayName: 'Done' });
      if (user.id === users[0].id) throw new Error('Row failed');
    },
  });

  await job.run(server.context);

  const responses = await Promise.all(users.map((user) => user.get('/me')));
  assert.deepEqual(
    responses.map(({ body }) => body.displayName),
    ['Due', 'Done'],
  );
});

it('idempotency keys are purged after seven days, and not before', async () => {
  const recycler = await server.createRecycler();
  for (const idempotencyKey of ['older', 'newer']) {
    await recycler.post('/orders', ORDER_FIELDS, { idempotencyKey });
    server.clock.advance(4 * DAY_MS);
  }
  await server.runJobs();
  assert.deepEqual(await server.selectRows('SELECT key FROM idempotency_keys'), [{ key: 'newer' }]);
});
