import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { exportAccount } from '../../src/features/account/dataExport.js';
import { FEATURES } from '../../src/features/index.js';
import { listRoutes } from '../../src/http/createApp.js';
import { createWithdrawal, sendDeposit } from '../money/support.js';
import { assertSuccess } from '../support/assertions.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  createPickedUpOrder,
  postOrder,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { ROUTE_TABLE } from './routeTable.js';

const MESSAGE_TEXT = 'The key is under the mat';

const server = await startTestServer();
const owner = await server.createRecycler({ displayName: 'Smaranda' });

/** Gives the owner one of each resource that a path can name. */
async function createResources() {
  const { order } = await createClaimedOrder(server, { recycler: owner });
  const { order: completedOrder } = await createCompletedOrder(server, { recycler: owner });
  assertSuccess(await sendOrderAction(owner, order, 'messages', { text: MESSAGE_TEXT }));
  assertSuccess(await sendOrderAction(owner, completedOrder, 'block'));
  return {
    order,
    completedOrder,
    pickedUpOrder: (await createPickedUpOrder(server, { recycler: owner })).order,
    openOrder: await postOrder(owner),
    block: assertSuccess(await owner.get('/blocks')).blocks[0],
    address: assertSuccess(await owner.post('/addresses', ORDER_FIELDS)),
    deposit: assertSuccess(await sendDeposit(owner)),
    withdrawal: (await createWithdrawal(server, { user: owner })).withdrawal,
  };
}

const resources = await createResources();
const { addressText, note, lat, lng } = ORDER_FIELDS;
const privateValues = [
  owner.id,
  owner.email,
  owner.displayName,
  resources.withdrawal.iban,
  addressText,
  note,
  lat,
  lng,
  MESSAGE_TEXT,
];

async function readOwnerData() {
  const { exportedAt, ...data } = await exportAccount(server.context, owner.id);
  return JSON.parse(JSON.stringify(data));
}

/** Asserts the status, and that the request neither revealed nor changed the owner's data. */
async function assertHarmless(client, routeKey, expectedStatus) {
  const { resource, query, body } = ROUTE_TABLE[routeKey];
  const [method, pattern] = routeKey.split(' ');
  const path = pattern.replace(':provider', 'google').replace(':id', resources[resource]?.id);
  const dataBefore = await readOwnerData();

  const response = await client.sendRequest(method, path, { query, body });

  const responseText = JSON.stringify(response.body);
  assert.equal(response.status, expectedStatus, responseText);
  assert.deepEqual(
    privateValues.filter((value) => responseText.includes(value)),
    [],
  );
  assert.deepEqual(await readOwnerData(), dataBefore);
}

it('ROUTE_TABLE lists every route', () => {
  const routeKeys = listRoutes(FEATURES).map(
    ({ method, path }) => `${method.toUpperCase()} ${path}`,
  );
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), routeKeys.sort());
});

for (const [routeKey, { noToken, stranger }] of Object.entries(ROUTE_TABLE)) {
  describe(routeKey, () => {
    it(`answers ${noToken} with no token`, async () => {
      await assertHarmless(server.anonymous, routeKey, noToken);
    });

    it(`answers ${stranger} to a stranger`, async () => {
      await assertHarmless(await server.createCollector(), routeKey, stranger);
    });
  });
}
