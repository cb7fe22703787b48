import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** For random tokens, which are too long to guess from their hash. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** For guessable values, such as a six-digit code. `parts` must be JSON-serializable. */
export function computeHmac(secret, ...parts) {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
