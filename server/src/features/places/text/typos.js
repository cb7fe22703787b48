import { simplifySpelling, splitWords } from './normalize.js';
import { joinKeys, tokenizeName } from './tokenize.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Most words one typo away from a shorter word are other names. */
const CORRECTABLE_WORD = /^[a-z]{4,20}$/;

function listWordEdits(word) {
  const edits = [];
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.push(head + tail.slice(1));
    if (tail.length > 1) edits.push(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of ALPHABET) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}

/**
 * Returns the key of each name that is one deletion, transposition, substitution or insertion away
 * from the name that `tokens` spell.
 */
export function listSingleEdits(tokens) {
  const keys = new Set();
  for (const [index, { folded }] of tokens.entries()) {
    if (!CORRECTABLE_WORD.test(folded)) continue;
    const head = joinKeys(tokens.slice(0, index));
    const tail = joinKeys(tokens.slice(index + 1));
    for (const edit of listWordEdits(folded)) keys.add(head + simplifySpelling(edit) + tail);
  }
  keys.delete(joinKeys(tokens));
  return [...keys];
}

/** The other months are one typo away from names and everyday words. */
const MONTH_BY_TYPO = new Map(
  splitWords('ianuarie februarie aprilie august septembrie octombrie noiembrie decembrie').flatMap(
    (month) => listSingleEdits(tokenizeName(month)).map((key) => [key, month]),
  ),
);

/** Corrects a month after a number, which the parser would otherwise take for the house number. */
export function correctMonths(tokens) {
  return tokens.map((token, index) => {
    const month = tokens[index - 1]?.kind === 'number' && MONTH_BY_TYPO.get(token.key);
    return month ? { ...token, text: month, folded: month, key: month } : token;
  });
}
