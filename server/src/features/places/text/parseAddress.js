import { findCounty } from '../localities/counties.js';
import { splitPhrases } from './splitPhrases.js';
import { tokenizeText } from './tokenize.js';

const MAX_TOKEN_COUNT = 80;
const MAX_PHRASE_COUNT = 8;
const MAX_UNMARKED_STREET_COUNT = 2;

/** Returns the phrase that a street type or a house number marks as the street, or undefined. */
function findMarkedStreet(phrases) {
  const typedStreets = phrases.filter((phrase) => phrase.role === 'street');
  const numberedPhrases = phrases.filter(
    (phrase) => phrase.houseNumber && phrase.role !== 'remark',
  );
  // After a house number, "intrarea" is the entrance and not a street.
  const [firstNumbered] = numberedPhrases;
  const streets = typedStreets.filter(
    (phrase) =>
      phrase.streetType !== 'Intrarea' ||
      !firstNumbered ||
      phrases.indexOf(phrase) <= phrases.indexOf(firstNumbered),
  );
  return streets.find((phrase) => phrase.houseNumber) ?? streets[0] ?? firstNumbered;
}

/** With no such mark, any plain phrase may be the street, except a county after another phrase. */
function listUnmarkedStreets(phrases) {
  return phrases
    .filter(
      (phrase, index) => phrase.role === 'plain' && (index === 0 || !findCounty(phrase.tokens)),
    )
    .slice(0, MAX_UNMARKED_STREET_COUNT);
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
  const tokens = tokenizeText(text).slice(0, MAX_TOKEN_COUNT);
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
