import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { SIGN_IN_CODE_LIFETIME_MS } from '@naveta/rules';

import { RESEND_LIMIT } from '../../src/features/auth/limits.js';
import { TERMS_VERSION } from '../../src/features/pages/termsVersion.js';
import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { createEmail, getWrongCode, requestCode, signInByEmail } from './signInSteps.js';

const server = await startTestServer();

const submitCode = (email, code) => server.anonymous.post('/auth/session', { email, code });

describe('POST /auth/code', () => {
  it('answers the same for a known and an unknown address', async () => {
    const { email } = await server.createUser();
    const known = await server.anonymous.post('/auth/code', { email });
    const unknown = await server.anonymous.post('/auth/code', { email: createEmail() });
    assert.deepEqual([known.status, unknown.status], [204, 204]);
  });

  it('writes the mail in the language of the request', async () => {
    const email = createEmail();
    await server.anonymous.post('/auth/code', { email }, { headers: { 'Accept-Language': 'ro' } });
    assert.match(server.mailbox.listMessages(email)[0].text, /^Codul tău de acces este \d{6}\./);
  });

  it('stores the address and the code only as HMACs', async () => {
    await requestCode(server, createEmail());
    const [row] = await server.selectRows('SELECT * FROM sign_in_codes');
    assert.deepEqual(Object.keys(row), ['email_hash', 'code_hash', 'attempt_count', 'expires_at']);
    assert.match(row.email_hash + row.code_hash, /^[0-9a-f]{128}$/);
  });

  for (const email of [
    'ana',
    'ana@example.com\r\nBcc: ion@example.com',
    'a@example.com,b@example.com',
  ]) {
    it(`refuses the address ${JSON.stringify(email)}`, async () => {
      assertError(await server.anonymous.post('/auth/code', { email }), 400, 'email_invalid');
    });
  }
});

describe('POST /auth/session with an e-mail code', () => {
  it('creates an account with no name, no role and no money', async () => {
    const { displayName, activeRole, balanceBani } = await signInByEmail(server, createEmail());
    assert.deepEqual([displayName, activeRole, balanceBani], ['', null, 0]);
  });

  it('records the acceptance of the terms once, at sign-up', async () => {
    const { id, email } = await signInByEmail(server, createEmail());
    await signInByEmail(server, email);
    const sql = 'SELECT version FROM terms_acceptances WHERE user_id = $id';
    assert.deepEqual(await server.selectRows(sql, { id }), [{ version: TERMS_VERSION }]);
  });

  it('opens one account for every spelling of an address', async () => {
    const { id } = await signInByEmail(server, 'ana.pop@example.com');
    await server.anonymous.post('/auth/code', { email: 'Ana.Pop@Example.com ' });
    const code = server.mailbox.findSignInCode('ana.pop@example.com');
    assert.equal(assertSuccess(await submitCode('Ana.Pop@Example.com ', code)).user.id, id);
  });

  it('accepts a code pasted with spaces', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    assertSuccess(await submitCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `));
  });

  it('refuses a wrong code', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    assertError(await submitCode(email, getWrongCode(code)), 401, 'code_invalid');
  });

  it("refuses another address's code", async () => {
    const code = await requestCode(server, createEmail());
    assertError(await submitCode(createEmail(), code), 401, 'code_invalid');
  });

  it('accepts a code once, also from parallel requests', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    const responses = await Promise.all(Array.from({ length: 5 }, () => submitCode(email, code)));
    assert.deepEqual(countOutcomes(responses), { ok: 1, code_invalid: 4 });
  });

  it('refuses an expired code', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    server.clock.advance(SIGN_IN_CODE_LIFETIME_MS);
    assertError(await submitCode(email, code), 401, 'code_invalid');
  });

  it('refuses a code that a newer one replaced', async () => {
    const email = createEmail();
    const oldCode = await requestCode(server, email);
    await server.context.rateLimiter.reset(RESEND_LIMIT, email);
    await requestCode(server, email);
    assertError(await submitCode(email, oldCode), 401, 'code_invalid');
  });

  it('names a missing field', async () => {
    const { status, body } = await submitCode(createEmail(), undefined);
    assert.deepEqual([status, body.error.field], [400, 'code']);
  });
});

describe('worker', () => {
  it('removes expired codes and keeps live ones', async () => {
    await requestCode(server, createEmail());
    server.clock.advance(SIGN_IN_CODE_LIFETIME_MS);
    await requestCode(server, createEmail());
    await server.runJobs();
    assert.equal((await server.selectRows('SELECT * FROM sign_in_codes')).length, 1);
  });
});
