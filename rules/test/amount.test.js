import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { DEPOSIT_RANGE, LANGUAGES, formatAmount, formatMoney, parseAmount } from '../src/index.js';

describe('parseAmount', () => {
  const acceptedCases = [
    ['20,50', 2050],
    ['20.50', 2050],
    [' 20,5 lei', 2050],
    ['20, 50', 2050],
    ['19,99', 1999],
    ['20', 2000],
    ['20,', 2000],
    ['020', 2000],
    ['50 de lei', 5000],
    ['RON 50', 5000],
    ['50ron', 5000],
    ['1 000', 100000],
    ['1\u00a0000,5', 100050],
    ['1.000,00', 100000],
    ['1,000.00', 100000],
    ['1.000.000', 100000000],
  ];
  for (const [text, expectedBani] of acceptedCases) {
    it(`reads ${JSON.stringify(text)} as ${expectedBani} bani`, () => {
      assert.deepEqual(parseAmount(text), { value: expectedBani });
    });
  }

  for (const text of ['1.000', '1,000', '1.000 lei']) {
    it(`asks whether ${text} means one thousand or one`, () => {
      assert.deepEqual(parseAmount(text).error, {
        code: 'amount_ambiguous',
        details: { largerLei: '1000', smallerBani: 100 },
      });
    });
  }

  for (const text of [
    '',
    ' ',
    ',',
    'lei',
    '-20',
    '1e2',
    '0x20',
    '20 50',
    '1,00,0',
    '20 euro',
    '20 lei 50',
  ]) {
    it(`refuses ${JSON.stringify(text)}`, () => {
      assert.equal(parseAmount(text).error.code, 'amount_invalid');
    });
  }

  for (const text of ['0,505', '20.5055', '1.000,505']) {
    it(`refuses the fractions of a ban in ${text}`, () => {
      assert.equal(parseAmount(text).error.code, 'amount_too_precise');
    });
  }

  it('names the minimum', () => {
    assert.deepEqual(parseAmount('19,99', DEPOSIT_RANGE).error, {
      code: 'amount_too_small',
      details: { minBani: 2000 },
    });
  });

  it('names the maximum', () => {
    assert.deepEqual(parseAmount('1000,01', DEPOSIT_RANGE).error, {
      code: 'amount_too_large',
      details: { maxBani: 100000 },
    });
  });

  it('reads back every amount that the app prints', () => {
    const formats = fc.constantFrom(formatMoney, formatAmount);
    const property = fc.property(
      fc.nat(),
      fc.constantFrom(...LANGUAGES),
      formats,
      (amountBani, language, format) => {
        assert.equal(parseAmount(format(amountBani, language)).value, amountBani);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('gives a whole number of bani or an error for any text', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...'0123456789., -e\u00a0', 'lei'),
      maxLength: 50,
    });
    const property = fc.property(texts, (text) => {
      const { value, error } = parseAmount(text);
      assert.ok(error ? value === undefined : Number.isSafeInteger(value) && value >= 0);
    });
    fc.assert(property, { seed: 2, numRuns: 5000 });
  });

  it('refuses a megabyte of digits', () => {
    assert.equal(parseAmount('1 000'.repeat(200_000)).error.code, 'amount_invalid');
  });
});
