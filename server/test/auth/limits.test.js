import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { RESEND_LIMIT } from '../../src/features/auth/limits.js';
import { createLogger } from '../../src/logger.js';
import { assertError, assertSuccess } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { createEmail, getWrongCode, requestCode, signInByEmail } from './signInSteps.js';

const server = await startTestServer({ logger: createLogger('silent') });

const sendCodeRequest = (email) => server.anonymous.post('/auth/code', { email });
const submitCode = (email, code) => server.anonymous.post('/auth/session', { email, code });
/** The limiter reads the system clock, which a test cannot advance. */
const endResendWindow = (email) => server.context.rateLimiter.reset(RESEND_LIMIT, email);

/** Asks for a code, submits `wrongCount` wrong ones, and returns the right one. */
async function guessWrongly(email, wrongCount) {
  await endResendWindow(email);
  const code = await requestCode(server, email);
  for (let attemptCount = 0; attemptCount < wrongCount; attemptCount += 1) {
    assertError(await submitCode(email, getWrongCode(code)), 401, 'code_invalid');
  }
  return code;
}

describe('sending limits', () => {
  async function useUpHourlyLimit(email) {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) {
      await requestCode(server, email);
      await endResendWindow(email);
    }
  }

  it('refuse a second code within a minute, with Retry-After', async () => {
    const email = createEmail();
    await requestCode(server, email);
    const response = await sendCodeRequest(email.toUpperCase());
    assertError(response, 429, 'code_recently_sent');
    assert.match(response.headers.get('retry-after'), /^[1-9]\d?$/);
  });

  it('refuse a sixth code within an hour, and never call it sent', async () => {
    const email = createEmail();
    await useUpHourlyLimit(email);
    assertError(await sendCodeRequest(email), 429, 'rate_limited');
    assertError(await sendCodeRequest(email), 429, 'rate_limited');
  });

  it('do not slow someone who signs in and out repeatedly', async () => {
    const email = createEmail();
    for (let signInCount = 0; signInCount < 12; signInCount += 1) {
      const user = await signInByEmail(server, email);
      assertSuccess(await user.delete('/auth/session'));
    }
  });
});

describe('attempt limits', () => {
  it('accept the right code as the fifth attempt', async () => {
    const email = createEmail();
    assertSuccess(await submitCode(email, await guessWrongly(email, 4)));
  });

  it('refuse the right code as the sixth attempt', async () => {
    const email = createEmail();
    assertError(
      await submitCode(email, await guessWrongly(email, 5)),
      401,
      'code_attempts_exhausted',
    );
  });

  it('refuse a new code after ten wrong attempts in a day', async () => {
    const email = createEmail();
    await guessWrongly(email, 5);
    await guessWrongly(email, 5);
    assertError(await submitCode(email, await guessWrongly(email, 0)), 429, 'rate_limited');
  });

  it('do not count attempts made while no code is live', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 20 }, () => submitCode(email, '000000')));
    assertSuccess(await submitCode(email, await requestCode(server, email)));
  });
});

describe('a mail server that is down', () => {
  async function failToSend(email) {
    server.mailbox.setMode('down');
    const response = await sendCodeRequest(email);
    server.mailbox.setMode('up');
    return response;
  }

  it('gives an honest error', async () => {
    assertError(await failToSend(createEmail()), 503, 'mail_unavailable');
  });

  it('uses up no sending limit', async () => {
    const email = createEmail();
    for (let failureCount = 0; failureCount < 6; failureCount += 1) await failToSend(email);
    assertSuccess(await sendCodeRequest(email));
  });

  it('leaves the previous code valid', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await endResendWindow(email);
    await failToSend(email);
    assertSuccess(await submitCode(email, code));
  });
});

describe('a mail server that refuses the recipient', () => {
  it('gives an input error for an unknown mailbox', async () => {
    const email = createEmail();
    server.mailbox.refuseRecipient(email, '5.1.1 User unknown');
    assertError(await sendCodeRequest(email), 422, 'email_refused');
  });

  it('gives a server error when it refuses to relay', async () => {
    const email = createEmail();
    server.mailbox.refuseRecipient(email, '5.7.1 Relaying denied');
    assertError(await sendCodeRequest(email), 503, 'mail_unavailable');
  });
});
