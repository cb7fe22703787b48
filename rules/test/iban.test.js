import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';
import validator from 'validator';

import { formatIban, parseIban } from '../src/index.js';

const IBAN = 'RO49AAAA1B31007593840000';

describe('parseIban', () => {
  const typedForms = [
    'ro49 aaaa 1b31 0075 9384 0000',
    'RO49\u00a0AAAA\u00a01B31\u00a00075\u00a09384\u00a00000',
    'RO49-AAAA-1B31\u20110075\u20139384-0000',
    `IBAN: ${IBAN}\n`,
    `\u202a${IBAN}\u200b`,
  ];
  for (const text of typedForms) {
    it(`normalizes ${JSON.stringify(text)}`, () => {
      assert.deepEqual(parseIban(text), { value: IBAN });
    });
  }

  const refusedCases = [
    ['RO49AAAA1B31007593840001', 'iban_checksum'],
    ['DE89370400440532013000', 'iban_not_romanian'],
    ['RO49AAAA1B3100759384000', 'iban_wrong_length'],
    ['R049AAAA1B31007593840000', 'iban_invalid'],
    ['RO49ĂAAA1B31007593840000', 'iban_invalid'],
    [' ', 'text_required'],
  ];
  for (const [text, expectedCode] of refusedCases) {
    it(`refuses ${JSON.stringify(text)} with ${expectedCode}`, () => {
      assert.equal(parseIban(text).error.code, expectedCode);
    });
  }

  it("agrees with validator's check on well-formed candidates", () => {
    const property = fc.property(fc.stringMatching(/^RO\d{2}[A-Z]{4}[A-Z0-9]{16}$/), (text) => {
      assert.equal('value' in parseIban(text), validator.isIBAN(text));
    });
    fc.assert(property, { seed: 3, numRuns: 3000 });
  });

  it('refuses arbitrary text without throwing', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (text) => {
      assert.ok(parseIban(text).error);
    });
    fc.assert(property, { seed: 4, numRuns: 2000 });
  });

  it('refuses a megabyte of characters', () => {
    assert.equal(parseIban(`RO${'4 '.repeat(500_000)}!`).error.code, 'iban_invalid');
  });
});

describe('formatIban', () => {
  it('groups a partly typed IBAN in fours, with no trailing space', () => {
    assert.equal(formatIban('ro49aaaa'), 'RO49 AAAA');
  });
});
