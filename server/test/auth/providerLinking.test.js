import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '@naveta/rules';

import { decryptValue } from '../../src/features/auth/encryption.js';
import { assertError, assertSuccess } from '../support/assertions.js';
import { createHttpClient } from '../support/httpClient.js';
import { startTestServer } from '../support/testServer.js';
import { createEmail, signInByEmail, signInByProvider } from './signInSteps.js';

const server = await startTestServer();

/** Asserts that the sign-in takes our e-mail code, and returns its `linkToken`. */
async function assertNeedsConfirmation(provider, form) {
  const response = await signInByProvider(server, provider, form);
  assertError(response, 422, 'email_confirmation_required');
  return response.body.error.details.linkToken;
}

describe('an address with no account', () => {
  it('is trusted when Google hosts its domain', async () => {
    const form = { email: createEmail(), hostedDomain: 'example.com' };
    assertSuccess(await signInByProvider(server, 'google', form));
  });

  it('needs our code when Google does not host it', async () => {
    await assertNeedsConfirmation('google', { email: createEmail('gmail.com.example.com') });
  });

  it('needs our code when Google has not verified it', async () => {
    await assertNeedsConfirmation('google', {
      email: createEmail('gmail.com'),
      isEmailVerified: false,
    });
  });

  it('needs our code when Apple sends the string "false"', async () => {
    await assertNeedsConfirmation('apple', { email: createEmail(), isEmailVerified: false });
  });

  it('is not recorded before the code', async () => {
    const email = createEmail();
    await assertNeedsConfirmation('google', { email });
    assert.equal(await server.context.models.User.count({ where: { email } }), 0);
  });

  it("gets the provider's name after the code", async () => {
    const email = createEmail();
    const linkToken = await assertNeedsConfirmation('google', { email, givenName: 'Ștefan' });
    assert.equal((await signInByEmail(server, email, { linkToken })).displayName, 'Ștefan');
  });

  it('is required', async () => {
    const response = await signInByProvider(server, 'apple', { subject: 'no-address' });
    assertError(response, 401, 'provider_sign_in_failed');
  });
});

describe('the address of an existing account', () => {
  const createGmailUser = () => server.createUser({ email: createEmail('gmail.com') });

  for (const isEmailVerified of [false, true]) {
    it(`does not open it when email_verified is ${isEmailVerified}`, async () => {
      const { email } = await createGmailUser();
      await assertNeedsConfirmation('google', { email, isEmailVerified });
    });
  }

  it('joins it after our code, and keeps its name', async () => {
    const { id, email, displayName } = await createGmailUser();
    const linkToken = await assertNeedsConfirmation('google', { email, givenName: 'Ioana' });
    await signInByEmail(server, email, { linkToken });
    const { user } = assertSuccess(await signInByProvider(server, 'google', { email }));
    assert.deepEqual([user.id, user.displayName], [id, displayName]);
  });

  it('opens with a second link token for an identity that is already joined', async () => {
    const { id, email } = await createGmailUser();
    const firstLinkToken = await assertNeedsConfirmation('google', { email });
    const secondLinkToken = await assertNeedsConfirmation('google', { email });
    await signInByEmail(server, email, { linkToken: firstLinkToken });
    assert.equal((await signInByEmail(server, email, { linkToken: secondLinkToken })).id, id);
  });

  it('gets a security mail about the join', async () => {
    const { email } = await createGmailUser();
    const linkToken = await assertNeedsConfirmation('google', { email });
    await signInByEmail(server, email, { linkToken });
    await server.runJobs();
    assert.match(server.mailbox.listMessages(email).at(-1).text, /Sign-in with Google was added/);
  });

  it("is not joined by its owner's ordinary sign-in", async () => {
    const { email } = await createGmailUser();
    await assertNeedsConfirmation('google', { email });
    await signInByEmail(server, email);
    await assertNeedsConfirmation('google', { email });
  });

  it('is not joined by the code of another address', async () => {
    const { email } = await createGmailUser();
    const linkToken = await assertNeedsConfirmation('google', { email });
    await signInByEmail(server, createEmail(), { linkToken });
    await assertNeedsConfirmation('google', { email });
  });
});

describe("Apple's refresh token", () => {
  async function signUpWithApple(subject) {
    const response = await signInByProvider(server, 'apple', { subject, email: createEmail() });
    return createHttpClient(server.url, assertSuccess(response).token);
  }
  const isRevoked = (subject) => server.identityProvider.revokedSubjects.includes(subject);

  it('is stored encrypted under APP_SECRET', async () => {
    await signUpWithApple('stored');
    const identity = await server.context.models.Identity.findOne({ where: { subject: 'stored' } });
    const otherContext = { settings: { APP_SECRET: 'another secret' } };
    await assert.rejects(decryptValue(otherContext, identity.encryptedRefreshToken), {
      code: 'ERR_JWE_DECRYPTION_FAILED',
    });
  });

  it('is revoked and forgotten when the account is deleted', async () => {
    const user = await signUpWithApple('deleted');
    assertSuccess(await user.delete('/me'));
    await server.runJobs();
    assert.equal(isRevoked('deleted'), true);
    assert.deepEqual(await server.selectRows('SELECT * FROM token_revocations'), []);
  });

  it('is revoked later when Apple is down during the deletion', async () => {
    const user = await signUpWithApple('retried');
    server.identityProvider.setMode('down');
    assertSuccess(await user.delete('/me'));
    await server.runJobs();
    assert.equal(isRevoked('retried'), false);

    server.identityProvider.setMode('up');
    await server.runJobsAfter(MINUTE_MS);
    assert.equal(isRevoked('retried'), true);
  });
});
