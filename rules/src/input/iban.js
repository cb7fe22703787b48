import { accept, reject } from './parseResult.js';

const IBAN_LENGTH = 24;
const IBAN_ENDING_LENGTH = 4;
/** Spaces, dots, dashes, and the invisible marks that banking apps add to copied text. */
const SEPARATORS = /[\s.\-\u200b-\u2015\u202a-\u202e]/g;

function normalizeIban(text) {
  return text
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/^IBAN:?/, '');
}

/** ISO 13616: move the first four characters to the end, and read letters as 10 to 35. */
function calculateMod97(iban) {
  let remainder = 0;
  for (const character of iban.slice(4) + iban.slice(0, 4)) {
    const value = parseInt(character, 36);
    remainder = (remainder * (value < 10 ? 10 : 100) + value) % 97;
  }
  return remainder;
}

/** Parses a Romanian IBAN into its electronic form: upper case, no separators. */
export function parseIban(text) {
  const iban = normalizeIban(text);
  if (iban === '') return reject('text_required');
  if (!/^[A-Z]{2}[A-Z0-9]*$/.test(iban)) return reject('iban_invalid');
  if (!iban.startsWith('RO')) return reject('iban_not_romanian');
  if (iban.length !== IBAN_LENGTH) return reject('iban_wrong_length', { length: iban.length });
  if (!/^RO\d\d/.test(iban) || calculateMod97(iban) !== 1) return reject('iban_checksum');
  return accept(iban);
}

/** Groups a whole or partly typed IBAN in fours. */
export function formatIban(text) {
  return normalizeIban(text).replace(/(.{4})(?=.)/g, '$1 ');
}

/** The only part of an IBAN that a notification or a mail may show. */
export function getIbanEnding(iban) {
  return iban.slice(-IBAN_ENDING_LENGTH);
}
