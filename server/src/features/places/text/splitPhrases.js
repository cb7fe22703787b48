import { findCounty } from '../localities/counties.js';
import {
  isBlockCode,
  isShortNumber,
  readDetailValue,
  readHouseNumbers,
  toBlockNumber,
} from './houseNumber.js';
import { findLocalityNameTokens } from './localityNames.js';
import { tokenizeName } from './tokenize.js';
import {
  COMMEMORATED_YEARS,
  CONNECTORS,
  isInitial,
  MARKERS,
  STREET_TYPES,
  TRAILING_STREET_TYPES,
} from './vocabulary.js';

const CAPITAL_TOKENS = tokenizeName('București,');

/** Markers that are also words of street names: "Satul Nou", "Eroilor de la Tisa". */
const AMBIGUOUS_MARKERS = new Set(['remark', 'filler', 'village', 'municipality']);

/** Reads the tokens from left to right. Each `read` method advances `index` past what it reads. */
class PhraseReader {
  index = 0;
  phrases = [];
  /** The phrase that the next word extends. */
  openPhrase = null;
  /** The phrase that a house number at `index` belongs to. It survives a comma. */
  numberOwner = null;
  detachedHouseNumber = null;
  block = null;
  county = null;

  constructor(tokens, nameNumberCount) {
    this.tokens = tokens;
    this.nameNumberCount = nameNumberCount;
    this.localityNameTokens = findLocalityNameTokens(tokens);
  }

  readAll() {
    while (this.index < this.tokens.length) {
      const token = this.tokens[this.index];
      if (token.kind === 'separator') this.readSeparator();
      else if (token.kind === 'number') this.readNumber(token);
      else if (this.localityNameTokens.has(token)) this.readNameToken();
      else if (this.isEntrance(token)) this.readMarker('detail');
      else if (this.isStreetType(token)) this.readStreetType(token);
      else if (this.isMarker(token)) this.readMarker(MARKERS.get(token.folded));
      else if (this.numberOwner && isBlockCode(this.tokens, this.index)) this.readBlock();
      else this.readNameToken();
    }
  }

  startPhrase(role, streetType = null) {
    this.openPhrase = { role, streetType, tokens: [], houseNumber: null };
    this.numberOwner = null;
    this.phrases.push(this.openPhrase);
  }

  endPhrase() {
    this.openPhrase = null;
    this.numberOwner = null;
  }

  isAfterStreetType() {
    return this.openPhrase?.role === 'street' && this.openPhrase.tokens.length === 0;
  }

  readSeparator() {
    this.openPhrase = null;
    this.index += 1;
  }

  readNameToken() {
    if (!this.openPhrase) this.startPhrase('plain');
    this.openPhrase.tokens.push(this.tokens[this.index]);
    this.numberOwner = this.openPhrase;
    this.index += 1;
  }

  /** "Intrarea" is a type of street, but after a street or before a letter it is the entrance. */
  isEntrance(token) {
    if (STREET_TYPES.get(token.folded) !== 'Intrarea' || token.isLast) return false;
    const followsStreet = this.phrases.some(
      ({ role, tokens, houseNumber }) => houseNumber || (role === 'street' && tokens.length > 0),
    );
    const value = this.tokens[this.index + 1];
    const precedesLetter = value !== undefined && isInitial(value) && !value.isDotted;
    return followsStreet || precedesLetter || this.block !== null;
  }

  isStreetType(token) {
    if (!STREET_TYPES.has(token.folded)) return false;
    const { role, tokens = [] } = this.openPhrase ?? {};
    // "lângă Piața Unirii" is a landmark, and "al" within a name is an article or Alexandru.
    if (role === 'remark') return !tokens.every((word) => CONNECTORS.has(word.folded));
    if (role === 'street') return token.folded !== 'al' && !token.isLast;
    return true;
  }

  readStreetType(token) {
    const streetType = STREET_TYPES.get(token.folded);
    this.index += 1;
    const followsName =
      this.openPhrase?.role === 'plain' &&
      TRAILING_STREET_TYPES.has(token.folded) &&
      isShortNumber(this.tokens[this.index]) &&
      !this.isDayOfMonth();
    if (followsName) {
      Object.assign(this.openPhrase, { role: 'street', streetType });
      this.openPhrase = null;
    } else {
      this.startPhrase('street', streetType);
    }
  }

  isMarker(token) {
    const marker = MARKERS.get(token.folded);
    if (!marker) return false;
    if (this.isAfterStreetType()) return !AMBIGUOUS_MARKERS.has(marker) && !token.isLast;
    return !(token.folded === 'la' && this.openPhrase?.tokens.at(-1)?.folded === 'de');
  }

  readMarker(marker) {
    this.index += 1;
    if (marker === 'houseNumber') this.readHouseNumber({ isMarked: true });
    else if (marker === 'block') this.readBlock();
    else if (marker === 'detail') this.readValue();
    else if (marker === 'sector') this.readSector();
    else if (marker === 'county') this.readCounty();
    else if (marker === 'filler') this.endPhrase();
    else this.startPhrase(marker);
  }

  readValue() {
    const { valueTokens, nextIndex } = readDetailValue(this.tokens, this.index);
    this.index = nextIndex;
    this.endPhrase();
    return valueTokens;
  }

  readBlock() {
    const block = toBlockNumber(this.readValue());
    this.block ??= block;
  }

  readSector() {
    this.readValue();
    this.startPhrase('municipality');
    this.openPhrase.tokens.push(...CAPITAL_TOKENS);
    this.endPhrase();
  }

  readCounty() {
    const twoWordCounty = findCounty(this.tokens.slice(this.index, this.index + 2));
    this.county =
      twoWordCounty ?? findCounty(this.tokens.slice(this.index, this.index + 1)) ?? null;
    this.index += twoWordCounty ? 2 : 1;
    this.endPhrase();
  }

  isDayOfMonth() {
    const [day, month] = this.tokens.slice(this.index, this.index + 2);
    if (!(Number(day.text) <= 31) || month?.kind !== 'word') return false;
    const isBeingTyped = month.isLast && (this.isAfterStreetType() || this.index === 0);
    return [...COMMEMORATED_YEARS.keys()].some((name) =>
      isBeingTyped ? name.startsWith(month.key) : name === month.key,
    );
  }

  isNameNumber(token) {
    const previousWord = this.openPhrase?.tokens.at(-1);
    if (COMMEMORATED_YEARS.get(previousWord?.key)?.includes(token.text)) return true;
    // In "Strada Florilor 5 mai sunați", 5 is the house number.
    if (this.isDayOfMonth()) return this.openPhrase?.role !== 'street' || !previousWord;
    // A numbered street: "Strada 1, nr. 194".
    const nextWord = this.tokens.slice(this.index + 1).find(({ kind }) => kind !== 'separator');
    return this.isAfterStreetType() && MARKERS.get(nextWord?.folded) === 'houseNumber';
  }

  readNumber(token) {
    if (!isShortNumber(token)) {
      this.index += 1;
      this.endPhrase();
    } else if (this.isNameNumber(token)) {
      this.readNameToken();
    } else if (this.nameNumberCount > 0 && this.openPhrase) {
      this.nameNumberCount -= 1;
      this.readNameToken();
    } else {
      this.readHouseNumber({ isMarked: this.phrases.length === 0 });
    }
  }

  readHouseNumber({ isMarked }) {
    if (isBlockCode(this.tokens, this.index)) {
      this.readBlock();
      return;
    }
    const { houseNumbers, nextIndex } = readHouseNumbers(this.tokens, this.index);
    const [houseNumber = null] = houseNumbers;
    if (this.numberOwner) this.numberOwner.houseNumber = houseNumber;
    if (isMarked && this.numberOwner?.role !== 'remark') this.detachedHouseNumber ??= houseNumber;
    this.index = nextIndex;
    this.endPhrase();
  }
}

/**
 * Groups `tokens` into phrases `{ role, streetType, tokens, houseNumber }` and drops postcodes,
 * stairs, floors and flats. The role is street, village, municipality, remark or plain. The first
 * `nameNumberCount` numbers that could be house numbers are read as part of a name instead.
 */
export function splitPhrases(tokens, nameNumberCount) {
  const reader = new PhraseReader(tokens, nameNumberCount);
  // A lone word is the start of a name, even if it is also a marker: "sat" for Satu Mare.
  if (tokens.length === 1 && tokens[0].kind === 'word') reader.readNameToken();
  reader.readAll();
  const { phrases, detachedHouseNumber, block, county } = reader;
  return {
    phrases: phrases.filter((phrase) => phrase.tokens.length > 0),
    detachedHouseNumber,
    block,
    county,
  };
}
