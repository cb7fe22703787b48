import { createHash } from 'node:crypto';
import { SIGN_IN_CODE } from '@naveta/dev/fake/routes/account.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeBackend, fillField, pressButton, renderApp, waitForRoute } from '../support';
import { failRoute, listRequests } from './support';

const START_ROUTE = 'POST /auth/providers/google/start';
const SUCCESS_URL = 'naveta://welcome?providerCode=one-time-code';

/** Renders Welcome with Google on offer. The browser resolves with each of `browserResults`. */
async function renderWelcome(browserResults, options) {
  const backend = createFakeBackend();
  const { token, ...user } = backend.createUser();
  backend.overrideRoute('GET /settings', () => ({ identityProviders: ['google'] }));
  const restoreSessionRoute = backend.overrideRoute('POST /auth/session', () => ({ token, user }));
  const signInBrowser = { openSession: jest.fn(async () => browserResults.shift()) };
  const app = await renderApp({ backend, signInBrowser, ...options });
  await screen.findByRole('button', { name: 'Continue with Google' });
  return { app, backend, signInBrowser, restoreSessionRoute };
}

test('only a configured provider gets a button', async () => {
  await renderWelcome([]);
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('the code is redeemed once, with the verifier of the challenge', async () => {
  const { app, backend } = await renderWelcome([SUCCESS_URL]);
  await pressButton('Continue with Google');
  await waitForRoute(app, 'Home');

  const sessionRequests = listRequests(backend, 'POST /auth/session');
  expect(sessionRequests).toMatchObject([{ body: { providerCode: 'one-time-code' } }]);
  const codeChallenge = createHash('sha256')
    .update(sessionRequests[0].body.codeVerifier)
    .digest('base64url');
  expect(listRequests(backend, START_ROUTE)).toMatchObject([{ body: { codeChallenge } }]);
});

test('a fragment that the provider left on the redirect is not part of the code', async () => {
  const { app, backend } = await renderWelcome([`${SUCCESS_URL}#`]);
  await pressButton('Continue with Google');
  await waitForRoute(app, 'Home');
  expect(listRequests(backend, 'POST /auth/session')[0].body.providerCode).toBe('one-time-code');
});

test.each([
  [null, 'Sign-in was cancelled.'],
  ['naveta://welcome?error=cancelled', 'Sign-in was cancelled.'],
  ['naveta://welcome?error=failed', /We could not sign you in/],
])('the browser result %j returns to Welcome with a retry', async (result, expectedMessage) => {
  const { app } = await renderWelcome([result, SUCCESS_URL]);
  await pressButton('Continue with Google');
  await screen.findByText(expectedMessage);
  await pressButton('Try again');
  await waitForRoute(app, 'Home');
});

test('a provider that is down is reported without opening the browser', async () => {
  const { backend, signInBrowser } = await renderWelcome([]);
  failRoute(backend, 'POST /auth/providers/:provider/start', 'provider_unavailable', {
    providerName: 'Google',
  });
  await pressButton('Continue with Google');
  await screen.findByText(/Google is not answering/);
  expect(signInBrowser.openSession).not.toHaveBeenCalled();
});

test('an address that needs confirming is linked through the e-mail code', async () => {
  const { app, backend, restoreSessionRoute } = await renderWelcome([SUCCESS_URL]);
  const link = { email: 'ana@example.com', linkToken: 'link-token' };
  failRoute(backend, 'POST /auth/session', 'email_confirmation_required', link);
  await pressButton('Continue with Google');
  await screen.findByText(/confirm that this address is yours/);

  restoreSessionRoute();
  await fillField('Sign-in code', SIGN_IN_CODE);
  await waitForRoute(app, 'DisplayName');
  expect(listRequests(backend, 'POST /auth/session').at(-1).body).toEqual({
    ...link,
    code: SIGN_IN_CODE,
  });
});

describe('a redirect that arrives as a deep link', () => {
  test('signs in after the browser has reported itself closed', async () => {
    const { app } = await renderWelcome([null]);
    await pressButton('Continue with Google');
    await screen.findByText('Sign-in was cancelled.');
    const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
    await act(async () => handleUrl({ url: SUCCESS_URL }));
    await waitForRoute(app, 'Home');
  });

  test('signs in after the app was killed behind the browser', async () => {
    const { app, signInBrowser } = await renderWelcome([new Promise(() => {})]);
    await pressButton('Continue with Google');
    await waitFor(() => expect(signInBrowser.openSession).toHaveBeenCalled());
    await waitForRoute(await app.restart({ url: SUCCESS_URL }), 'Home');
  });

  test('is ignored if this phone started no sign-in', async () => {
    const { backend } = await renderWelcome([], { url: SUCCESS_URL });
    expect(listRequests(backend, 'POST /auth/session')).toEqual([]);
  });
});
