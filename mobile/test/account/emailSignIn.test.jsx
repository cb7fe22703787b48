import { SIGN_IN_CODE } from '@naveta/dev/fake/routes/account.js';
import { SIGN_IN_CODE_LIFETIME_MS } from '@naveta/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import {
  advanceTime,
  createFakeBackend,
  fillField,
  pressButton,
  renderApp,
  waitForRoute,
} from '../support';
import { failRoute, listRequests } from './support';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const EMAIL = 'ana.pop@example.com';

async function submitEmail(text = EMAIL) {
  await fillField('E-mail address', text);
  await pressButton('Continue with e-mail');
}

async function openCodeScreen(backend) {
  const app = await renderApp({ backend });
  await submitEmail();
  await waitForRoute(app, 'Code');
  return app;
}

describe('Welcome', () => {
  test('sends the code to the normalized address', async () => {
    const { backend } = await renderApp();
    await submitEmail('Ana.Pop@Example.com ');
    await screen.findByText(EMAIL);
    expect(listRequests(backend, 'POST /auth/code')).toMatchObject([{ body: { email: EMAIL } }]);
  });

  test('refuses a malformed address inline', async () => {
    await renderApp();
    await submitEmail('ana.pop');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  test('reports a mail outage, and offers a retry', async () => {
    const app = await renderApp();
    const restoreRoute = failRoute(app.backend, 'POST /auth/code', 'mail_unavailable');
    await submitEmail();
    await screen.findByText(/We could not send the e-mail/);
    restoreRoute();
    await pressButton('Try again');
    await waitForRoute(app, 'Code');
  });

  test('disables sign-in while offline', async () => {
    const app = await renderApp();
    await app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Continue with e-mail' })).toBeDisabled();
  });

  test('opens the terms in the chosen language', async () => {
    await renderApp();
    await pressButton('RO, Română');
    await userEvent.press(await screen.findByRole('link', { name: 'Termeni' }));
    expect(openBrowserAsync).toHaveBeenCalledWith('https://api.naveta.test/terms?lang=ro');
  });
});

describe('Code', () => {
  test('takes a new user through the name and the role to Home', async () => {
    const app = await openCodeScreen();
    await fillField('Sign-in code', SIGN_IN_CODE);
    await fillField('Display name', ' Ana ');
    await pressButton('Continue');
    await pressButton(/Recycler/);
    await waitForRoute(app, 'Home');
    expect(app.getSession().user).toMatchObject({ email: EMAIL, displayName: 'Ana' });
  });

  test("takes a returning user to their last role's home", async () => {
    const backend = createFakeBackend();
    backend.createUser({ email: EMAIL, activeRole: 'collector' });
    const app = await openCodeScreen(backend);
    await fillField('Sign-in code', SIGN_IN_CODE);
    await waitForRoute(app, 'Map');
  });

  test.each([' 012 345 ', 'Your sign-in code is 012345.'])('accepts the paste %j', async (text) => {
    const app = await openCodeScreen();
    await fillField('Sign-in code', text);
    await waitForRoute(app, 'DisplayName');
  });

  test('does not cut seven pasted digits down to six', async () => {
    const { backend } = await openCodeScreen();
    await fillField('Sign-in code', '0123456');
    await screen.findByText('The code has six digits.');
    expect(listRequests(backend, 'POST /auth/session')).toEqual([]);
  });

  test('empties the field after a wrong code', async () => {
    await openCodeScreen();
    await fillField('Sign-in code', '999999');
    await screen.findByText(/This code is wrong/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('keeps the digits for a retry after a server fault', async () => {
    const app = await openCodeScreen();
    const restoreRoute = failRoute(app.backend, 'POST /auth/session', 'internal_error');
    await fillField('Sign-in code', SIGN_IN_CODE);
    await screen.findByText(/went wrong on our side/);
    restoreRoute();
    await pressButton('Sign in');
    await waitForRoute(app, 'DisplayName');
  });

  test('allows a resend after a countdown of 60 seconds', async () => {
    jest.useFakeTimers();
    await openCodeScreen();
    expect(screen.getByRole('button', { name: /New code in (59|60) s/ })).toBeDisabled();
    await advanceTime(61_000);
    await pressButton('Send a new code');
    expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  });

  test('opens with the remaining countdown when a code was sent moments ago', async () => {
    jest.useFakeTimers();
    const backend = createFakeBackend();
    failRoute(backend, 'POST /auth/code', 'code_recently_sent', { retryAfterSeconds: 25 });
    await openCodeScreen(backend);
    expect(screen.getByRole('button', { name: /New code in 2[45] s/ })).toBeDisabled();
  });

  test('"Wrong address?" returns to the typed address', async () => {
    await openCodeScreen();
    await pressButton('Wrong address?');
    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('leaves no pending code on the device after the sign-in', async () => {
    const app = await openCodeScreen();
    await fillField('Sign-in code', SIGN_IN_CODE);
    await waitForRoute(app, 'DisplayName');
    expect(await AsyncStorage.getAllKeys()).not.toContain('naveta/device/pendingSignInCode');
  });
});

describe('an app that was killed', () => {
  test('reopens on Code, where the code still works', async () => {
    const app = await (await openCodeScreen()).restart();
    await fillField('Sign-in code', SIGN_IN_CODE);
    await waitForRoute(app, 'DisplayName');
  });

  test('reopens on Welcome once the code has expired', async () => {
    jest.useFakeTimers();
    const app = await openCodeScreen();
    jest.setSystemTime(Date.now() + SIGN_IN_CODE_LIFETIME_MS);
    expect((await app.restart()).getCurrentRoute().name).toBe('Welcome');
  });

  test('reopens on Welcome if the code was abandoned', async () => {
    const app = await openCodeScreen();
    await app.goBack();
    expect((await app.restart()).getCurrentRoute().name).toBe('Welcome');
  });
});
