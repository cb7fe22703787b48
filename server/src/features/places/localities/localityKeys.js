import { toOldSpellingKey } from '../text/normalize.js';
import { joinKeys, tokenizeName } from '../text/tokenize.js';

/** Returns the keys of a locality's name in the current and the old spelling. */
export function getLocalityKeys(name) {
  const tokens = tokenizeName(name);
  const oldSpellingKey = tokens.map((token) => toOldSpellingKey(token.text)).join('');
  return [...new Set([joinKeys(tokens), oldSpellingKey])];
}
