import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  TEXT_FIELDS,
  parseBottleCount,
  parseEmail,
  parsePhone,
  parseSignInCode,
  parseText,
} from '../src/index.js';

describe('parseBottleCount', () => {
  for (const input of ['9', '501', '12,5', '1e2', '', '-40', '4 0', 12.5]) {
    it(`refuses ${JSON.stringify(input)} and names the range`, () => {
      assert.deepEqual(parseBottleCount(input).error, {
        code: 'count_out_of_range',
        details: { min: 10, max: 500 },
      });
    });
  }

  for (const [input, expectedCount] of [
    ['10', 10],
    [' 040 ', 40],
    [500, 500],
  ]) {
    it(`reads ${JSON.stringify(input)}`, () => {
      assert.equal(parseBottleCount(input).value, expectedCount);
    });
  }
});

describe('parseText', () => {
  it('keeps a note of 200 characters with emoji and markup as typed', () => {
    const note = `<b>\n${'🍾'.repeat(196)}`;
    assert.equal(parseText(note, TEXT_FIELDS.note).value, note);
  });

  it('refuses a note of 201 characters', () => {
    assert.equal(parseText('🍾'.repeat(201), TEXT_FIELDS.note).error.code, 'text_too_long');
  });

  it('counts a run of variation selectors towards the limit', () => {
    assert.equal(
      parseText(`a${'\ufe0f'.repeat(500)}`, TEXT_FIELDS.note).error.code,
      'text_too_long',
    );
  });

  for (const text of ['a\u0000b', 'a\ud83cb', 'a\u001b[2J']) {
    it(`refuses ${JSON.stringify(text)}`, () => {
      assert.equal(parseText(text, TEXT_FIELDS.note).error.code, 'text_invalid');
    });
  }

  it('turns a blank optional text into null', () => {
    assert.equal(parseText(' \n', TEXT_FIELDS.note).value, null);
  });

  it('refuses a blank required text', () => {
    assert.equal(parseText(' ', TEXT_FIELDS.displayName).error.code, 'text_required');
  });

  it('trims a name', () => {
    assert.equal(parseText(' Ana Pop\n', TEXT_FIELDS.displayName).value, 'Ana Pop');
  });

  it('refuses a line break inside a name', () => {
    assert.equal(
      parseText('Ana\nBcc: x', TEXT_FIELDS.displayName).error.code,
      'text_not_single_line',
    );
  });
});

describe('parseEmail', () => {
  it('ignores letter case and outer spaces', () => {
    assert.equal(parseEmail('Ana.Pop@Example.com ').value, 'ana.pop@example.com');
  });

  for (const text of [
    'ana',
    'ana@example',
    'ana@example,com',
    '"a,b"@example.com',
    'a\ud800@example.com',
  ]) {
    it(`refuses ${JSON.stringify(text)}`, () => {
      assert.equal(parseEmail(text).error.code, 'email_invalid');
    });
  }
});

describe('parseSignInCode', () => {
  it('keeps the leading zero of a pasted code', () => {
    assert.equal(parseSignInCode(' 012 345 ').value, '012345');
  });

  for (const text of ['12345', '1234567', '12345a']) {
    it(`refuses ${text}`, () => {
      assert.equal(parseSignInCode(text).error.code, 'code_malformed');
    });
  }
});

describe('parsePhone', () => {
  for (const text of [
    '0712 345 678',
    '0712.345.678',
    '+40 (0)712-345-678',
    '0040712345678',
    '40712345678',
  ]) {
    it(`normalizes ${text}`, () => {
      assert.equal(parsePhone(text).value, '+40712345678');
    });
  }

  it('keeps a foreign country code', () => {
    assert.equal(parsePhone('0039 320 123 4567').value, '+393201234567');
  });

  for (const text of ['0712 345 67', '112', '*100#', '0900 123 456']) {
    it(`refuses ${text}`, () => {
      assert.equal(parsePhone(text).error.code, 'phone_invalid');
    });
  }
});
