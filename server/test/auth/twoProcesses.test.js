import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

import { RESEND_LIMIT } from '../../src/features/auth/limits.js';
import { countOutcomes } from '../support/assertions.js';
import { createHttpClient } from '../support/httpClient.js';
import { startTestServer } from '../support/testServer.js';
import { createEmail, getWrongCode, requestCode } from './signInSteps.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

const server = await startTestServer();

describe('with parallel requests to two server processes', () => {
  let secondProcess;
  let clients;

  before(async () => {
    const env = { ...server.context.settings, PORT: 0 };
    secondProcess = spawn(process.execPath, [MAIN_PATH], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [firstLogLine] = await once(createInterface(secondProcess.stdout), 'line');
    clients = [
      server.anonymous,
      createHttpClient(`http://127.0.0.1:${JSON.parse(firstLogLine).port}`),
    ];
  });

  after(async () => {
    secondProcess.kill();
    await once(secondProcess, 'exit');
  });

  /** Sends the request ten times to each process at once, and counts the outcomes. */
  async function postInParallel(path, body) {
    const requests = clients.flatMap((client) =>
      Array.from({ length: 10 }, () => client.post(path, body)),
    );
    return countOutcomes(await Promise.all(requests));
  }

  async function guessInParallel(email) {
    await server.context.rateLimiter.reset(RESEND_LIMIT, email);
    const code = getWrongCode(await requestCode(server, email));
    return postInParallel('/auth/session', { email, code });
  }

  it('one code is sent', async () => {
    const email = createEmail();
    assert.deepEqual(await postInParallel('/auth/code', { email }), {
      ok: 1,
      code_recently_sent: 19,
    });
    assert.equal(server.mailbox.listMessages(email).length, 1);
  });

  it('five attempts are checked for each code', async () => {
    assert.deepEqual(await guessInParallel(createEmail()), {
      code_invalid: 5,
      code_attempts_exhausted: 15,
    });
  });

  it('ten attempts are checked in a day', async () => {
    const email = createEmail();
    await guessInParallel(email);
    await guessInParallel(email);
    assert.deepEqual(await guessInParallel(email), {
      rate_limited: 5,
      code_attempts_exhausted: 15,
    });
  });

  it('the right code opens one session', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    assert.equal((await postInParallel('/auth/session', { email, code })).ok, 1);
  });
});
