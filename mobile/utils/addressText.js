/** These start a door detail, though they also abbreviate words such as "bulevardul". */
const DETAIL_KEYWORDS = new Set(['nr', 'bl', 'bloc', 'sc', 'scara', 'et', 'etaj', 'ap']);
const COMMON_PREFIX_LENGTH = 3;

// A word or a number, with the punctuation that follows it. A number keeps a one-letter suffix.
const TOKEN_PATTERN = /(\d+(?:[a-z](?![^\s,.;]))?|[^\s\d,.;-]+)[\s,.;-]*/gi;

function splitTokens(text) {
  return Array.from(text.matchAll(TOKEN_PATTERN), ([typedText, word]) => ({
    typedText,
    word: word
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
  }));
}

function splitWords(text) {
  return splitTokens(text).map((token) => token.word);
}

function joinTokens(tokens) {
  const text = tokens.map((token) => token.typedText).join('');
  return text.trim().replace(/[,;-]$/, '');
}

/** Ignores letter case, diacritics, punctuation and word order. */
export function containsAllWords(text, otherText) {
  const words = new Set(splitWords(text));
  return splitWords(otherText).every((word) => words.has(word));
}

function isSubsequence(word, fullWord) {
  let matchedCount = 0;
  for (const letter of fullWord) {
    if (letter === word[matchedCount]) matchedCount += 1;
  }
  return matchedCount === word.length;
}

/** Tells whether `word` is `labelWord` unfinished ("lips"), abbreviated ("tg") or mistyped. */
function isVariantOf(word, labelWord) {
  if (word === labelWord) return true;
  if (/\d/.test(word) || DETAIL_KEYWORDS.has(word) || word[0] !== labelWord[0]) return false;
  return (
    isSubsequence(word, labelWord) || labelWord.startsWith(word.slice(0, COMMON_PREFIX_LENGTH))
  );
}

/** The "B" of "sc. B" or "21 B" belongs to the door, and is not the start of "București". */
function isDetailValue(word, previousWord) {
  if (previousWord === 'nr') return false;
  return DETAIL_KEYWORDS.has(previousWord) || (/^[a-z]$/.test(word) && /\d/.test(previousWord));
}

/** Returns a predicate that is true for a token which a yet unused word of `label` accounts for. */
function createLabelMatcher({ label, precision }) {
  const unusedWords = splitWords(label);
  // Only a house completes a number: for "Strada 1 Decembrie 1918", a typed 19 is the house.
  const isMatch = (word, labelWord) =>
    isVariantOf(word, labelWord) ||
    (precision === 'house' && labelWord.startsWith(word) && /\d/.test(word));
  return function matchToken(token, previousToken) {
    if (previousToken && isDetailValue(token.word, previousToken.word)) return false;
    const index = unusedWords.findIndex((labelWord) => isMatch(token.word, labelWord));
    if (index !== -1) unusedWords.splice(index, 1);
    return index !== -1;
  };
}

/** Completes the locality at the end of the text. Text that names it earlier stays as typed. */
function completeLocality(typedText, place) {
  const tokens = splitTokens(typedText);
  const matchToken = createLabelMatcher(place);
  const cutIndex =
    tokens.findLastIndex((token, index) => !matchToken(token, tokens[index - 1])) + 1;
  const [name] = place.label.split(',');
  const endsWithName = containsAllWords(joinTokens(tokens.slice(cutIndex)), name);
  if (containsAllWords(typedText, name) && !endsWithName) return typedText;
  return [joinTokens(tokens.slice(0, cutIndex)), place.label].filter(Boolean).join(', ');
}

function completeStreet(typedText, place) {
  // "B-dul" and "P-ța" each abbreviate one word.
  const tokens = splitTokens(typedText.replace(/\b([bp])-(?=dul|[tțţ]a)/gi, '$1'));
  const matchToken = createLabelMatcher(place);
  const matches = tokens.map((token, index) => matchToken(token, tokens[index - 1]));
  const extraTokens = tokens.filter(
    (token, index) => !matches[index] && !(token.word === 'nr' && matches[index + 1]),
  );
  const [street, ...localityParts] = place.label.split(', ');
  const separator = DETAIL_KEYWORDS.has(extraTokens[0]?.word) ? ', ' : ' ';
  return [`${street}${separator}${joinTokens(extraTokens)}`.trim(), ...localityParts].join(', ');
}

/**
 * Applies a suggestion to the typed address. A label holds only what the places data knows, so
 * every typed word that the label does not account for (house number, block, flat) is kept.
 */
export function completeAddress(typedText, place) {
  return place.precision === 'locality'
    ? completeLocality(typedText, place)
    : completeStreet(typedText, place);
}
