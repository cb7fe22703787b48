import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createLogger } from '../../src/logger.js';
import { createCompletedOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger });

it('a request is logged by its route pattern, with no URL, header or body', async () => {
  const { collector, order } = await createCompletedOrder(server);
  await collector.get(`/orders/${order.id}?lat=44.4312&lng=26.1034`);

  const line = await waitUntil(() => logLines.find((candidate) => candidate.includes('"GET"')));
  const { level, time, pid, hostname, durationMs, ...entry } = JSON.parse(line);
  assert.deepEqual(entry, {
    method: 'GET',
    route: '/orders/:id',
    status: 200,
    userId: collector.id,
  });
});

it('a database error is logged by its code, without the values that it quotes', async () => {
  const error = await server
    .selectRows('SELECT $text::uuid', { text: 'Strada Zorelelor 17' })
    .catch((caught) => caught);
  logger.error({ error }, 'request failed');
  assert.equal(JSON.parse(logLines.at(-1)).error.code, '22P02');
  assert.doesNotMatch(logLines.at(-1), /Zorelelor/);
});
