import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { describe, it } from 'node:test';

import { ACCOUNT_SETTINGS } from '../../src/config/accountSettings.js';

function generatePem(namedCurve) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

describe('APPLE_PRIVATE_KEY', () => {
  const schema = ACCOUNT_SETTINGS.APPLE_PRIVATE_KEY;

  it('can be written on one line', () => {
    const pem = generatePem('P-256');
    assert.equal(schema.parse(pem.replaceAll('\n', '\\n')), pem);
  });

  it('cannot be a file name', () => {
    assert.equal(schema.safeParse('AuthKey_KEY0000000.p8').success, false);
  });

  it('must be able to sign ES256', () => {
    assert.equal(schema.safeParse(generatePem('P-384')).success, false);
  });
});
