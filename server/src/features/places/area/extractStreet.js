/**
 * Cuts a street's name out of typed text that matches no imported street. The result is public, so
 * this is an allow-list: words are kept only while they fit a known shape of street names. Each
 * `measure` function returns how many leading tokens fit its shape, or 0.
 */
import { isGivenName, isHungarianGivenName } from '../text/givenNames.js';
import { COMMEMORATED_YEARS, CONNECTORS, isInitial, TITLES } from '../text/vocabulary.js';
import { measureKnownName } from './knownStreetNames.js';
import {
  hasHungarianSpelling,
  hasSurnameEnding,
  isAdjective,
  isGenitive,
  isImpersonalGenitive,
  isLeadingNoun,
  isMononym,
  isNameWord,
} from './wordClasses.js';

/** These are everyday words too, so an unknown name counts only before its own house number. */
const AMBIGUOUS_STREET_TYPES = ['Intrarea', 'Drumul'];

function countLeading(tokens, predicate) {
  const index = tokens.findIndex((token) => !predicate(token));
  return index === -1 ? tokens.length : index;
}

/** "Nouă" means both new and nine, so it is an adjective only before a house number. */
function isSafeAdjective(token, hasHouseNumber) {
  return token !== undefined && isAdjective(token) && (isNameWord(token) || hasHouseNumber);
}

/** "1 Mai", "1 Decembrie 1918". */
function measureDate([day, month, year]) {
  const years = COMMEMORATED_YEARS.get(month?.key);
  if (day.kind !== 'number' || !years) return 0;
  return years.includes(year?.text) ? 3 : 2;
}

/** "Florilor", "Principală". */
function measureClosedWord([word], hasHouseNumber) {
  return (isNameWord(word) && isGenitive(word)) || isSafeAdjective(word, hasHouseNumber) ? 1 : 0;
}

/** "Dealul Mic", "Valea Oltului", "Bogdan Vodă", "Radu cel Mare", "Vișeu de Sus". */
function measureQualifiedNoun([noun, second, third], hasHouseNumber) {
  if (!second || !isNameWord(noun) || isGenitive(noun)) return 0;
  if (isSafeAdjective(second, hasHouseNumber) && (isLeadingNoun(noun) || /^vo/.test(second.key))) {
    return 2;
  }
  if (isLeadingNoun(noun) && isNameWord(second) && isGenitive(second)) return 2;
  if (second.folded === 'cel' && isSafeAdjective(third, hasHouseNumber)) return 3;
  return second.folded === 'de' && ['sus', 'jos'].includes(third?.folded) ? 3 : 0;
}

/** "Lacul Tei", "Sf. Vineri". */
function measureNounWithComplement([noun, complement]) {
  return isLeadingNoun(noun) && isNameWord(complement) && !hasSurnameEnding(complement) ? 2 : 0;
}

/** "Fabrica de Chibrituri", "Sub Cetate". Unlike "la" and "lui", these never introduce a person. */
function measurePrepositionalName(tokens) {
  const prepositionIndex = isNameWord(tokens[0]) ? 1 : 0;
  const [preposition, noun] = tokens.slice(prepositionIndex);
  return ['de', 'din', 'sub'].includes(preposition?.folded) && isNameWord(noun)
    ? prepositionIndex + 2
    : 0;
}

/** "Ilie Măcelariu", "C.D. Loga", "Grigore T. Popa". */
function measureGivenNameAndSurname(tokens) {
  const givenNameCount = isGivenName(tokens[0]) && !isMononym(tokens[0]) ? 1 : 0;
  const surnameIndex = givenNameCount + countLeading(tokens.slice(givenNameCount), isInitial);
  return surnameIndex > 0 && isNameWord(tokens[surnameIndex]) ? surnameIndex + 1 : 0;
}

/** "Bocskai István". */
function measureHungarianName([surname, givenName]) {
  const isHungarian = givenName && isHungarianGivenName(givenName) && hasHungarianSpelling(surname);
  return isHungarian && isNameWord(surname) ? 2 : 0;
}

/** "Tomis", or the "1" and "I" of a numbered street that has a house number of its own. */
function measureSingleWord([word], { streetType, houseNumber }) {
  const isOrdinal = word.kind === 'number' || isInitial(word);
  if (!isOrdinal) return isNameWord(word) ? 1 : 0;
  return streetType === 'Strada' && houseNumber && houseNumber.key !== word.key ? 1 : 0;
}

/** Measures a name that follows a street type. */
function measureTypedName(tokens, phrase) {
  if (measurePrepositionalName(tokens) === tokens.length) return tokens.length;
  const hasHouseNumber = phrase.houseNumber !== null;
  const closedLength =
    measureDate(tokens) ||
    measureKnownName(tokens) ||
    measureQualifiedNoun(tokens, hasHouseNumber) ||
    (isLeadingNoun(tokens[0]) ? 0 : measureClosedWord(tokens, hasHouseNumber));
  if (closedLength > 0) return closedLength;
  if (AMBIGUOUS_STREET_TYPES.includes(phrase.streetType) && !hasHouseNumber) return 0;
  // These shapes do not show where they end, so any word after one casts doubt on all of it.
  const openLength =
    measureNounWithComplement(tokens) ||
    measureGivenNameAndSurname(tokens) ||
    measureHungarianName(tokens) ||
    measureSingleWord(tokens, phrase);
  return openLength === tokens.length ? openLength : 0;
}

/** Measures a name without a street type, where only what cannot be a resident's name is kept. */
function measureUntypedName(tokens, { houseNumber }) {
  const [word] = tokens;
  if (isNameWord(word) && (isImpersonalGenitive(word) || word.key === 'principala')) return 1;
  return houseNumber ? measureDate(tokens) || measureKnownName(tokens) : 0;
}

function formatToken(token, index, tokens) {
  const lowercase = token.text.toLowerCase();
  if (index > 0 && CONNECTORS.has(token.folded)) return lowercase;
  const isAbbreviation = token.isDotted && token.kind === 'word' && index < tokens.length - 1;
  return lowercase[0].toUpperCase() + lowercase.slice(1) + (isAbbreviation ? '.' : '');
}

/** Returns the display name of the street in a parse of an address, or null when in doubt. */
export function extractStreet({ street, phrases, houseNumber }) {
  const phrase = street ?? (houseNumber ? undefined : phrases[0]);
  if (!['street', 'plain'].includes(phrase?.role)) return null;
  const { streetType, tokens } = phrase;
  const titleCount = countLeading(tokens, (token) => TITLES.has(token.folded));
  if (titleCount === tokens.length) return null;
  // "Al." may be a resident's initials as well as a street type.
  const measureName = streetType && streetType !== 'Al.' ? measureTypedName : measureUntypedName;
  const nameLength = measureName(tokens.slice(titleCount), phrase);
  if (nameLength === 0) return null;
  const words = tokens.slice(0, titleCount + nameLength).map(formatToken);
  return [streetType, ...words].filter(Boolean).join(' ');
}
