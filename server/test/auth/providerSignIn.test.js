import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@naveta/rules';

import { createLogger } from '../../src/logger.js';
import { assertError, assertSuccess } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import {
  createEmail,
  getProviderCredentials,
  logInAtProvider,
  sendCallback,
  signInByEmail,
  signInByProvider,
  startProviderFlow,
} from './signInSteps.js';

const server = await startTestServer();

const START_BODY = { codeChallenge: 'c'.repeat(43) };
const createAccountForm = () => ({ email: createEmail('gmail.com'), givenName: 'Ioana' });
const submitCredentials = (credentials) => server.anonymous.post('/auth/session', credentials);

for (const provider of ['google', 'apple']) {
  async function getCallback(form = createAccountForm()) {
    const { authorizationUrl } = await startProviderFlow(server, provider);
    return logInAtProvider(authorizationUrl, form);
  }

  describe(`sign-in with ${provider}`, () => {
    it('creates an account with the address and the first name', async () => {
      const form = createAccountForm();
      const { user } = assertSuccess(await signInByProvider(server, provider, form));
      assert.deepEqual(
        [user.email, user.displayName, user.activeRole],
        [form.email, 'Ioana', null],
      );
    });

    it('finds the account by subject after the address has changed', async () => {
      const signIn = () =>
        signInByProvider(server, provider, { ...createAccountForm(), subject: 'stable' });
      const { user } = assertSuccess(await signIn());
      assert.deepEqual(assertSuccess(await signIn()).user, user);
    });

    it('leaves out a name that the profile would refuse', async () => {
      const form = { ...createAccountForm(), givenName: 'Ioana\nPop' };
      assert.equal(
        assertSuccess(await signInByProvider(server, provider, form)).user.displayName,
        '',
      );
    });

    it('refuses a reused code', async () => {
      const credentials = await getProviderCredentials(server, provider, createAccountForm());
      assertSuccess(await submitCredentials(credentials));
      assertError(await submitCredentials(credentials), 401, 'provider_sign_in_failed');
    });

    it('refuses a code after a minute', async () => {
      const credentials = await getProviderCredentials(server, provider, createAccountForm());
      server.clock.advance(MINUTE_MS);
      assertError(await submitCredentials(credentials), 401, 'provider_sign_in_failed');
    });

    it('refuses a wrong verifier', async () => {
      const credentials = await getProviderCredentials(server, provider, createAccountForm());
      const response = await submitCredentials({ ...credentials, codeVerifier: 'v'.repeat(43) });
      assertError(response, 401, 'provider_sign_in_failed');
    });

    it('refuses an unknown state', async () => {
      const callback = await getCallback();
      callback.parameters.state = 'unknown';
      assert.deepEqual(await sendCallback(server, callback), { error: 'failed' });
    });

    it("refuses another flow's state", async () => {
      const callback = await getCallback();
      callback.parameters.state = (await getCallback()).parameters.state;
      assert.deepEqual(await sendCallback(server, callback), { error: 'failed' });
    });

    it('refuses a wrong nonce', async () => {
      const { authorizationUrl } = await startProviderFlow(server, provider);
      authorizationUrl.searchParams.set('nonce', 'wrong');
      const callback = await logInAtProvider(authorizationUrl, createAccountForm());
      assert.deepEqual(await sendCallback(server, callback), { error: 'failed' });
    });

    it('refuses a replayed callback', async () => {
      const callback = await getCallback();
      assert.ok((await sendCallback(server, callback)).providerCode);
      assert.deepEqual(await sendCallback(server, callback), { error: 'failed' });
    });

    it('tells the app about a cancellation', async () => {
      const callback = await getCallback({ action: 'cancel' });
      assert.deepEqual(await sendCallback(server, callback), { error: 'cancelled' });
    });
  });
}

describe('provider flow', () => {
  it('asks Apple for a form post', async () => {
    const { authorizationUrl } = await startProviderFlow(server, 'apple');
    assert.equal((await logInAtProvider(authorizationUrl, createAccountForm())).method, 'POST');
  });

  it('does not take a state for a code', async () => {
    const { authorizationUrl, codeVerifier } = await startProviderFlow(server, 'google');
    const providerCode = authorizationUrl.searchParams.get('state');
    assertError(
      await submitCredentials({ providerCode, codeVerifier }),
      401,
      'provider_sign_in_failed',
    );
  });

  it('returns to the app from a callback with no parameters', async () => {
    const response = await server.anonymous.get('/auth/providers/google/callback');
    assert.equal(response.headers.get('location'), 'naveta://welcome?error=failed');
  });

  it('is removed by the worker once abandoned', async () => {
    await startProviderFlow(server, 'google');
    await server.runJobsAfter(HOUR_MS);
    assert.deepEqual(await server.selectRows('SELECT * FROM one_time_tokens'), []);
  });
});

describe('provider settings', async () => {
  const appleOnlyServer = await startTestServer({
    settings: { GOOGLE_CLIENT_ID: '', GOOGLE_CLIENT_SECRET: '' },
  });

  it('lists only configured providers', async () => {
    const settings = assertSuccess(await appleOnlyServer.anonymous.get('/settings'));
    assert.deepEqual(settings.identityProviders, ['apple']);
  });

  it('answers 404 for a provider that is not configured', async () => {
    const response = await appleOnlyServer.anonymous.post(
      '/auth/providers/google/start',
      START_BODY,
    );
    assertError(response, 404, 'not_found');
  });
});

describe('provider outage', () => {
  async function startServerInOutage(testContext) {
    const outageServer = await startTestServer({ testContext, logger: createLogger('silent') });
    outageServer.identityProvider.setMode('down');
    return outageServer;
  }

  it('is reported until the provider is back', async (testContext) => {
    const { anonymous, identityProvider } = await startServerInOutage(testContext);
    const startSignIn = () => anonymous.post('/auth/providers/google/start', START_BODY);
    assertError(await startSignIn(), 503, 'provider_unavailable');
    identityProvider.setMode('up');
    assertSuccess(await startSignIn());
  });

  it('does not affect e-mail sign-in', async (testContext) => {
    const user = await signInByEmail(await startServerInOutage(testContext), createEmail());
    assertSuccess(await user.get('/me'));
  });
});
