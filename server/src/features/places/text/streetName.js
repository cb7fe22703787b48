import { toOldSpellingKey } from './normalize.js';
import { tokenizeName } from './tokenize.js';
import { STREET_TYPES } from './vocabulary.js';

/** Splits a street's name from the places data into `{ streetType, tokens }`. */
export function parseStreetName(name) {
  const tokens = tokenizeName(name);
  const streetType = tokens.length > 1 ? STREET_TYPES.get(tokens[0].folded) : undefined;
  return streetType ? { streetType, tokens: tokens.slice(1) } : { streetType: null, tokens };
}

/** Returns the keys under which a word of a street's name is indexed. */
export function getIndexKeys(token) {
  return /[âî]/i.test(token.text) ? [token.key, toOldSpellingKey(token.text)] : [token.key];
}
