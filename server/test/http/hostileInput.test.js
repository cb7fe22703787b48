import assert from 'node:assert/strict';
import { it } from 'node:test';

import { FEATURES } from '../../src/features/index.js';
import { listRoutes } from '../../src/http/createApp.js';
import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  createPickedUpOrder,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { buildSampleRequests, listHostileOverrides, serializeRequest } from './hostileRequests.js';

const server = await startTestServer();

/** The order and party for which a route gets past its access checks. */
const ORDER_FIXTURES = {
  '/orders/:id/claim': [createOpenOrder, 'collector'],
  '/orders/:id/confirm': [createPickedUpOrder, 'recycler'],
  '/orders/:id/dispute': [createPickedUpOrder, 'recycler'],
  '/orders/:id/rating': [createCompletedOrder, 'recycler'],
};

/** Returns the `user` who calls `route`, and the `params` that name something of theirs. */
async function createFixture({ path }) {
  if (!path.startsWith('/orders/:id')) {
    return { user: await server.createRecycler({ balanceBani: 100_00 }) };
  }
  const [createOrder, role] = ORDER_FIXTURES[path] ?? [createClaimedOrder, 'collector'];
  const scenario = await createOrder(server);
  return { user: scenario[role], params: { id: scenario.order.id } };
}

async function sendVariant(route, { user, ...request }) {
  // Otherwise a rate limit would answer in the handler's place.
  await server.selectRows('DELETE FROM rate_limits');
  const { path, ...options } = serializeRequest(route, request);
  const { status, body } = await user.sendRequest(route.method.toUpperCase(), path, options);
  const description = `${path.slice(0, 200)} ${options.rawBody?.slice(0, 500)}`;
  return { status, description: `${status} ${JSON.stringify(body.error)} for ${description}` };
}

async function assertNoServerError(route, sample) {
  const control = await sendVariant(route, { ...sample, ...(await createFixture(route)) });
  assert.notEqual(control.status, 400, `The sample must be valid, but got ${control.description}`);

  let fixture = await createFixture(route);
  for (const override of listHostileOverrides(route, sample)) {
    const { status, description } = await sendVariant(route, {
      ...sample,
      ...fixture,
      ...override,
    });
    assert.ok(status < 500, description);
    const hasChangedState = status < 300 && route.method !== 'get';
    if (hasChangedState) fixture = await createFixture(route);
  }
}

for (const route of listRoutes(FEATURES)) {
  it(`${route.method} ${route.path} answers hostile values with no 5xx`, async () => {
    for (const sample of buildSampleRequests(route)) await assertNoServerError(route, sample);
  });
}
