import assert from 'node:assert/strict';

/** Asserts a 2xx status, and returns the body. */
export function assertSuccess({ status, body }) {
  assert.ok(status >= 200 && status < 300, `Expected 2xx, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function assertError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);
}

/** `expectedWallet` is `{ balanceBani, reservedBani }`. */
export async function assertWallet(user, expectedWallet) {
  const { balanceBani, reservedBani } = assertSuccess(await user.get('/me'));
  assert.deepEqual({ balanceBani, reservedBani }, expectedWallet);
}

/** Counts responses by error code, with successes under 'ok'. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { body } of responses) {
    const outcome = body.error?.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
