import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS } from '@naveta/rules';

import { assertError, assertSuccess } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { signInByEmail } from './signInSteps.js';

const server = await startTestServer();

async function signInOnTwoPhones() {
  const firstPhone = await server.createUser({ pushToken: 'push-token' });
  return [firstPhone, await signInByEmail(server, firstPhone.email)];
}

describe('token lifetime', () => {
  it('lasts while the token is in use', async () => {
    const user = await server.createUser();
    for (let useCount = 0; useCount < 3; useCount += 1) {
      server.clock.advance(89 * DAY_MS);
      assertSuccess(await user.get('/me'));
    }
  });

  it('lapses after 90 idle days', async () => {
    const user = await server.createUser();
    server.clock.advance(90 * DAY_MS + 1);
    assertError(await user.get('/me'), 401, 'unauthorized');
  });

  it('ends with the worker removing the token', async () => {
    const user = await server.createUser();
    await server.runJobsAfter(90 * DAY_MS + 1);
    assert.equal(await server.context.models.Session.count({ where: { userId: user.id } }), 0);
  });
});

describe('sign-out', () => {
  it('ends only the token that asks for it', async () => {
    const [firstPhone, secondPhone] = await signInOnTwoPhones();
    assert.equal((await firstPhone.delete('/auth/session')).status, 204);
    assertError(await firstPhone.get('/me'), 401, 'unauthorized');
    assertSuccess(await secondPhone.get('/me'));
  });

  it("everywhere ends all of the user's tokens", async () => {
    const [firstPhone, secondPhone] = await signInOnTwoPhones();
    assert.equal((await firstPhone.delete('/auth/sessions')).status, 204);
    assertError(await firstPhone.get('/me'), 401, 'unauthorized');
    assertError(await secondPhone.get('/me'), 401, 'unauthorized');
  });

  it('everywhere leaves other users signed in', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await user.delete('/auth/sessions');
    assertSuccess(await otherUser.get('/me'));
  });

  for (const path of ['/auth/session', '/auth/sessions']) {
    it(`clears the push token through DELETE ${path}`, async () => {
      const [user] = await signInOnTwoPhones();
      await user.delete(path);
      assert.equal((await signInByEmail(server, user.email)).pushToken, null);
    });
  }
});
