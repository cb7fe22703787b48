/** Compares the typed words with the words of a street's name. */
import { isGivenName } from '../text/givenNames.js';
import { toPrefixKey } from '../text/normalize.js';
import { getIndexKeys } from '../text/streetName.js';
import { isInitial, isMinorWord } from '../text/vocabulary.js';
import { WEIGHTS } from './ranking.js';

/** A word may be unfinished, or abbreviated with a full stop. */
export function isPrefixToken(token) {
  return token.kind === 'word' && (token.isLast || token.isDotted);
}

/** In order of preference. `corrections` maps a typed key to the known keys one typo away. */
const WORD_MATCHERS = {
  exact: (typed, named) => getIndexKeys(named).includes(typed.key),
  prefix: (typed, named) =>
    ((isPrefixToken(typed) || isInitial(typed)) &&
      getIndexKeys(named).some((key) => key.startsWith(toPrefixKey(typed.text)))) ||
    (isInitial(named) && isGivenName(typed) && typed.key.startsWith(named.key)),
  typo: (typed, named, corrections) =>
    getIndexKeys(named).some((key) => corrections.get(typed.key)?.includes(key)),
};

function pairWords(typedTokens, nameTokens, corrections) {
  const addedTokens = new Set(typedTokens);
  const omittedTokens = new Set(nameTokens);
  const matchKinds = [];
  for (const [kind, isMatch] of Object.entries(WORD_MATCHERS)) {
    for (const typed of addedTokens) {
      const named = [...omittedTokens].find((token) => isMatch(typed, token, corrections));
      if (!named) continue;
      addedTokens.delete(typed);
      omittedTokens.delete(named);
      matchKinds.push(kind);
    }
  }
  return { matchKinds, addedTokens: [...addedTokens], omittedTokens: [...omittedTokens] };
}

function scoreOmittedWord(token) {
  if (isMinorWord(token)) return WEIGHTS.omittedMinorWord;
  const isYear = /^\d{4}$/.test(token.key);
  return isGivenName(token) || isYear ? WEIGHTS.omittedGivenNameOrYear : WEIGHTS.omittedWord;
}

function scoreAddedWord(token) {
  return isMinorWord(token) ? WEIGHTS.addedMinorWord : WEIGHTS.addedGivenName;
}

function scoreStreetType(typedType, namedType) {
  if (typedType === null || typedType === namedType) return 0;
  if (typedType === 'Al.') return namedType === 'Aleea' ? 0 : WEIGHTS.addedMinorWord;
  return namedType === null ? WEIGHTS.addedMinorWord : WEIGHTS.otherStreetType;
}

/**
 * Scores how well `typed` matches `named`, both `{ streetType, tokens }`. Returns null when they
 * are different streets: with two typos, or with two different given names.
 */
export function scoreStreetName(typed, named, corrections) {
  const { matchKinds, addedTokens, omittedTokens } = pairWords(
    typed.tokens,
    named.tokens,
    corrections,
  );
  const addedWords = addedTokens.filter((token) => !isMinorWord(token));
  const addsInitial = addedTokens.some((token) => isInitial(token) && token.isDotted);
  const isOtherStreet =
    (addsInitial && omittedTokens.some(isGivenName)) ||
    matchKinds.filter((kind) => kind === 'typo').length > 1 ||
    !addedWords.every(isGivenName) ||
    (addedWords.length > 0 && !omittedTokens.every(isMinorWord));
  if (isOtherStreet) return null;
  return [
    scoreStreetType(typed.streetType, named.streetType),
    ...matchKinds.map((kind) => WEIGHTS[kind]),
    ...addedTokens.map(scoreAddedWord),
    ...omittedTokens.map(scoreOmittedWord),
  ].reduce((sum, score) => sum + score);
}
