import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { WRITE_LIMIT } from '../../src/http/rateLimits.js';
import { assertError, countOutcomes } from '../support/assertions.js';
import { ORDER_FIELDS } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const user = await server.createRecycler();

describe('malformed requests', () => {
  const bodyCases = [
    ['truncated JSON', '{"declaredCount":', 400, 'invalid_request'],
    ['an array', '[]', 400, 'invalid_request'],
    ['no body', undefined, 400, 'invalid_field'],
    ['a body over 100 kB', JSON.stringify({ note: 'a'.repeat(103_000) }), 413, 'payload_too_large'],
  ];
  for (const [description, rawBody, expectedStatus, expectedCode] of bodyCases) {
    it(`${description} is ${expectedCode}`, async () => {
      assertError(
        await user.sendRequest('POST', '/orders', { rawBody }),
        expectedStatus,
        expectedCode,
      );
    });
  }

  it('a corrupt compressed body is invalid_request', async () => {
    const headers = { 'Content-Encoding': 'gzip' };
    assertError(await user.post('/orders', ORDER_FIELDS, { headers }), 400, 'invalid_request');
  });

  it('a bad escape in the path is invalid_request', async () => {
    assertError(await user.get('/orders/%E0%A4%A'), 400, 'invalid_request');
  });

  it('a malformed id is not_found', async () => {
    assertError(await user.get('/orders/1'), 404, 'not_found');
  });

  it('an unknown path is not_found', async () => {
    assertError(await user.get('/nothing'), 404, 'not_found');
  });
});

describe('the language of a message', () => {
  const body = { ...ORDER_FIELDS, declaredCount: 9 };
  const romanianMessage = 'Scrie un număr întreg de sticle, între 10 și 500.';

  it('follows Accept-Language', async () => {
    const response = await user.post('/orders', body, { headers: { 'Accept-Language': 'ro-RO' } });
    assert.equal(response.body.error.message, romanianMessage);
  });

  it("follows the user's saved language when the header names none of ours", async () => {
    const romanianUser = await server.createRecycler({ language: 'ro' });
    assert.equal((await romanianUser.post('/orders', body)).body.error.message, romanianMessage);
  });
});

describe('rate limits', () => {
  it('allow a burst of 100 writes', async () => {
    const sender = await server.createRecycler();
    const responses = await Promise.all(
      Array.from({ length: 100 }, () => sender.post('/notifications/read')),
    );
    assert.deepEqual(countOutcomes(responses), { ok: 100 });
  });

  it('refuse a write past the limit, with Retry-After', async () => {
    const sender = await server.createRecycler();
    for (let index = 0; index < WRITE_LIMIT.points; index += 1) {
      await server.context.rateLimiter.consume(WRITE_LIMIT, sender.id);
    }
    const response = await sender.post('/notifications/read');
    assertError(response, 429, 'rate_limited');
    assert.match(response.headers.get('retry-after'), /^\d{1,2}$/);
  });
});

it('forbids caching of an answer', async () => {
  assert.equal((await user.get('/orders/mine')).headers.get('cache-control'), 'no-store');
});
