import { findCounty } from '../localities/counties.js';
import { splitPhrases } from './splitPhrases.js';
import { tokenizeText } from './tokenize.js';
import { correctMonths } from './typos.js';

const MAX_PHRASE_COUNT = 8;
const MAX_UNMARKED_STREET_COUNT = 2;

/** Returns the phrase that a street type or a house number marks as the street, or undefined. */
function findMarkedStreet(phrases) {
  const typedStreets = phrases.filter((phrase) => phrase.role === 'street');
  return (
    typedStreets.find((phrase) => phrase.houseNumber) ??
    typedStreets[0] ??
    phrases.find((phrase) => phrase.houseNumber && phrase.role === 'plain')
  );
}

/**
 * With no such mark, the street may be any plain phrase but a trailing county, or lie within a
 * numbered locality: "mun. Iași Florilor 5".
 */
function listUnmarkedStreets(phrases) {
  const isCandidate = ({ role, tokens, houseNumber }, index) =>
    role === 'plain' ? index === 0 || !findCounty(tokens) : role !== 'remark' && houseNumber;
  return phrases.filter(isCandidate).slice(0, MAX_UNMARKED_STREET_COUNT);
}

function createParses(tokens, nameNumberCount) {
  const { detachedHouseNumber, block, county, ...rest } = splitPhrases(tokens, nameNumberCount);
  const phrases = rest.phrases.slice(0, MAX_PHRASE_COUNT);
  const markedStreet = findMarkedStreet(phrases);
  const streets = markedStreet ? [markedStreet] : [null, ...listUnmarkedStreets(phrases)];
  return streets.map((street) => ({
    phrases,
    street,
    houseNumber: street?.houseNumber ?? detachedHouseNumber,
    block,
    county,
  }));
}

/**
 * Returns the possible parses of a typed address, the likeliest first, and always at least one.
 * Each is `{ phrases, street, houseNumber, block, county }`; `street` is one of `phrases` or null.
 */
export function parseAddress(text) {
  const tokens = correctMonths(tokenizeText(text));
  const parses = createParses(tokens, 0);
  const [{ street }] = parses;
  // The first number may belong to the name: "Regimentul 5 Vânători 3".
  const parsesWithNameNumber = createParses(tokens, 1).filter((parse) =>
    parse.street?.tokens.some(
      (token) => token.kind === 'number' && !street?.tokens.includes(token),
    ),
  );
  return [...parses, ...parsesWithNameNumber];
}
