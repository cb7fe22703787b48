/**
 * A house number is `{ number, key, label }`: its numeric part, its normalised form ("12a", "8/2",
 * or "bl a3" for a block) and its display form.
 */
import { tokenizeText } from './tokenize.js';
import { isInitial, MARKERS } from './vocabulary.js';

const MAX_BLOCK_TOKENS = 4;
const MAX_RANGE_LENGTH = 20;
const MAX_TAG_LENGTH = 40;

export function isShortNumber(token) {
  return token !== undefined && /^\d{1,4}$/.test(token.text);
}

function isJoinedBy(token, character) {
  return token !== undefined && token.gap.trim().replace(/[–—]/, '-') === character;
}

function readSuffix(token, followingToken) {
  if (token === undefined) return '';
  if (token.folded === 'bis') return 'bis';
  if (isShortNumber(token) && isJoinedBy(token, '/')) return `/${token.text}`;
  const startsBlockCode = token.gap !== '' && isShortNumber(followingToken) && !followingToken.gap;
  return isInitial(token) && !startsBlockCode ? token.folded : '';
}

/**
 * Reads "12", "12 A", "12 bis", "8/2" or "25-27" at `startIndex`.
 * Returns `{ houseNumbers, nextIndex }`, with one house number for each end of a range.
 */
export function readHouseNumbers(tokens, startIndex) {
  const houseNumbers = [];
  let index = startIndex;
  while (isShortNumber(tokens[index]) && (index === startIndex || isJoinedBy(tokens[index], '-'))) {
    const number = Number(tokens[index].text);
    const suffix = readSuffix(tokens[index + 1], tokens[index + 2]);
    const label = suffix === 'bis' ? `${number} bis` : `${number}${suffix.toUpperCase()}`;
    houseNumbers.push({ number, key: `${number}${suffix}`, label });
    index += suffix ? 2 : 1;
  }
  return { houseNumbers, nextIndex: index };
}

/** Tells whether a code such as "A3" or "PM12" starts at `index`. */
export function isBlockCode(tokens, index) {
  const [letters, digits] = tokens.slice(index, index + 2);
  return (
    letters?.kind === 'word' && letters.text.length <= 2 && isShortNumber(digits) && !digits.gap
  );
}

/** Reads the value after "bl.", "sc." or "ap.". Returns `{ valueTokens, nextIndex }`. */
export function readDetailValue(tokens, markerEndIndex) {
  const hasNumberMarker = MARKERS.get(tokens[markerEndIndex]?.folded) === 'houseNumber';
  const startIndex = hasNumberMarker ? markerEndIndex + 1 : markerEndIndex;
  const valueTokens = [];
  for (const token of tokens.slice(startIndex, startIndex + MAX_BLOCK_TOKENS)) {
    if (token.kind === 'separator' || MARKERS.has(token.folded)) break;
    const followsLetter = valueTokens.length === 1 && isInitial(valueTokens[0]);
    const isJoined =
      token.gap === '' || token.gap === '-' || (followsLetter && isShortNumber(token));
    if (valueTokens.length > 0 && !isJoined) break;
    valueTokens.push(token);
  }
  return { valueTokens, nextIndex: startIndex + valueTokens.length };
}

/** Returns the house number of the block that `valueTokens` name, or null if there are none. */
export function toBlockNumber(valueTokens) {
  if (valueTokens.length === 0) return null;
  const code = valueTokens.map((token) => token.folded).join('');
  const number = Number(valueTokens.find(isShortNumber)?.text ?? 0);
  return { number, key: `bl ${code}`, label: `bl. ${code.toUpperCase()}` };
}

/** Adds the numbers on the same side of the street between the two ends of a range. */
function expandRange(ends) {
  const label = ends.map((end) => end.label).join('-');
  const houseNumbers = ends.map((end) => ({ ...end, label }));
  const rangeLength = ends.length === 2 ? ends[1].number - ends[0].number : 0;
  if (rangeLength % 2 !== 0 || rangeLength > MAX_RANGE_LENGTH) return houseNumbers;
  for (let offset = 2; offset < rangeLength; offset += 2) {
    const number = ends[0].number + offset;
    houseNumbers.push({ number, key: String(number), label });
  }
  return houseNumbers;
}

/** Returns the house numbers that an `addr:housenumber` tag covers, without flats and stairs. */
export function parseHouseNumberTag(value) {
  const tokens = tokenizeText(value.slice(0, MAX_TAG_LENGTH));
  const marker = MARKERS.get(tokens[0]?.folded);
  if (marker === 'block' || (!marker && isBlockCode(tokens, 0))) {
    const block = toBlockNumber(readDetailValue(tokens, marker ? 1 : 0).valueTokens);
    return block ? [block] : [];
  }
  const covered = [];
  let index = marker === 'houseNumber' ? 1 : 0;
  while (isShortNumber(tokens[index])) {
    const { houseNumbers, nextIndex } = readHouseNumbers(tokens, index);
    covered.push(...expandRange(houseNumbers));
    if (tokens[nextIndex]?.kind !== 'separator') break;
    index = nextIndex + 1;
  }
  return covered;
}
