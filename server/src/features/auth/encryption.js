import { hkdfSync } from 'node:crypto';

import { CompactEncrypt, compactDecrypt } from 'jose';

const KEY_LENGTH_BYTES = 32;

function deriveKey({ APP_SECRET }) {
  return new Uint8Array(hkdfSync('sha256', APP_SECRET, '', 'auth-encryption', KEY_LENGTH_BYTES));
}

/** Encrypts a JSON-serializable `value` into a compact JWE, under a key derived from APP_SECRET. */
export function encryptValue({ settings }, value) {
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings));
}

export async function decryptValue({ settings }, ciphertext) {
  const { plaintext } = await compactDecrypt(ciphertext, deriveKey(settings));
  return JSON.parse(Buffer.from(plaintext));
}
