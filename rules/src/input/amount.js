import { accept, reject } from './parseResult.js';

const MAX_INPUT_LENGTH = 40;
const CURRENCY_NAME = /^(?:ron|lei)|(?:ron|(?:de )?lei|leu)\.?$/g;
/** "1.000" is one thousand in Romanian and one in English. */
const AMBIGUOUS_AMOUNT = /^([1-9]\d{0,2})[.,](\d{3})$/;
/** Each pattern captures the whole part and the optional decimal part. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,] ?(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
];

/** Parses a typed amount of RON into bani, and checks it against the optional range. */
export function parseAmount(text, { minBani = 0, maxBani = Number.MAX_SAFE_INTEGER } = {}) {
  if (text.length > MAX_INPUT_LENGTH) return reject('amount_invalid');
  const number = text.toLowerCase().replace(/\s+/g, ' ').trim().replace(CURRENCY_NAME, '').trim();
  if (!/\d/.test(number)) return reject('amount_invalid');

  const ambiguousMatch = AMBIGUOUS_AMOUNT.exec(number);
  if (ambiguousMatch) {
    const [, leadingDigits, trailingDigits] = ambiguousMatch;
    return reject('amount_ambiguous', {
      largerLei: leadingDigits + trailingDigits,
      smallerBani: Number(leadingDigits + trailingDigits.slice(0, 2)),
    });
  }

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match) return reject('amount_invalid');
  const [, wholePart, decimalPart = ''] = match;
  if (decimalPart.length > 2) return reject('amount_too_precise');

  const amountBani = Number(wholePart.replace(/\D/g, '') + decimalPart.padEnd(2, '0'));
  return checkAmountRange(amountBani, { minBani, maxBani });
}

export function checkAmountRange(amountBani, { minBani, maxBani }) {
  if (amountBani < minBani) return reject('amount_too_small', { minBani });
  if (amountBani > maxBani) return reject('amount_too_large', { maxBani });
  return accept(amountBani);
}
