import { DECLARED_COUNT_RANGE } from '../limits.js';
import { accept, reject } from './parseResult.js';

/** Parses typed text or a number into a whole number of bottles within the range. */
export function parseBottleCount(input, { min, max } = DECLARED_COUNT_RANGE) {
  const digits = String(input).trim();
  const count = Number(digits);
  const isValid = /^\d{1,6}$/.test(digits) && count >= min && count <= max;
  return isValid ? accept(count) : reject('count_out_of_range', { min, max });
}
