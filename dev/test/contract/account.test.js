import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError, assertSuccess } from '@naveta/server/test/support/assertions.js';
import { createClaimedOrder, createCompletedOrder } from '@naveta/server/test/support/orders.js';

import { describeBothBackends } from '../support/backends.js';

await describeBothBackends((server) => {
  const { anonymous } = server;

  async function requestCode(email) {
    assert.equal((await anonymous.post('/auth/code', { email })).status, 204);
    return server.mailbox.findSignInCode(email);
  }

  test('a code signs a new user in, with no role yet', async () => {
    const code = await requestCode('new@example.com');
    const { user } = assertSuccess(
      await anonymous.post('/auth/session', { email: ' New@Example.com', code }),
    );
    assert.deepEqual([user.email, user.activeRole, user.balanceBani], ['new@example.com', null, 0]);
  });

  test('a code works once', async () => {
    const credentials = { email: 'once@example.com', code: await requestCode('once@example.com') };
    assertSuccess(await anonymous.post('/auth/session', credentials));
    assertError(await anonymous.post('/auth/session', credentials), 401, 'code_invalid');
  });

  test('a call with no token is unauthorized', async () => {
    assertError(await anonymous.get('/me'), 401, 'unauthorized');
  });

  for (const path of ['/health', '/settings']) {
    test(`GET ${path} needs no token`, async () => {
      assert.equal((await anonymous.get(path)).status, 200);
    });
  }

  test('signing out revokes the token', async () => {
    const user = await server.createRecycler();
    assert.equal((await user.delete('/auth/session')).status, 204);
    assertError(await user.get('/me'), 401, 'unauthorized');
  });

  test('PATCH /me stores an IBAN in its electronic form', async () => {
    const user = await server.createRecycler();
    const { iban } = assertSuccess(
      await user.patch('/me', { iban: 'ro49 aaaa 1b31 0075 9384 0000' }),
    );
    assert.equal(iban, 'RO49AAAA1B31007593840000');
  });

  test('a claim blocks a role switch, and the error names the order', async () => {
    const { collector, order } = await createClaimedOrder(server);
    const response = await collector.patch('/me', { activeRole: 'recycler' });
    assertError(response, 422, 'role_switch_blocked');
    assert.equal(response.body.error.details.orderId, order.id);
  });

  test('a completed order does not block a role switch', async () => {
    const { collector } = await createCompletedOrder(server);
    const { activeRole } = assertSuccess(await collector.patch('/me', { activeRole: 'recycler' }));
    assert.equal(activeRole, 'recycler');
  });
});
