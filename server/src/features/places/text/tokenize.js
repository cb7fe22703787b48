import { cleanText, foldWord, toSearchKey } from './normalize.js';

const MAX_TOKEN_COUNT = 120;

const SPACED_AT_SIGN = / ?@ ?/g;
const CHUNK = /[^\s,;/(]+/g;
const E_MAIL_OR_LINK = /@|^https?:|^www\./i;
const PHONE_NUMBER = /(?:\+\d|(?<!\d)0[0237])(?:[ ./()-]{0,2}\d){7,13}/g;
const GLUED_CAPITAL = /(?<=\p{Ll}{2})(?=\p{Lu})/gu;
const GLUED_NUMBER_MARKER = /(?<=\p{L}{3})(?=nr[. ]{0,2}\d)/giu;
const GLUED_STREET_TYPE = /(?<!\p{L})(strada|bulevardul|[sș]oseaua|aleea)(?=\p{L}{4})/giu;
const TOKEN =
  /((?:b[dl]?-dul|b-d|p-[tț][aă]|g-ral|c-tin)(?!\p{L})|\p{L}+)|(\p{N}+)|[,;()|!?\n\r]/giu;

function separateGluedWords(text) {
  return text
    .replace(GLUED_CAPITAL, ' ')
    .replace(GLUED_NUMBER_MARKER, ' ')
    .replace(GLUED_STREET_TYPE, '$1 ');
}

function removeContactDetails(text) {
  return text
    .replace(SPACED_AT_SIGN, '@')
    .replace(CHUNK, (chunk) => (E_MAIL_OR_LINK.test(chunk) ? ',' : chunk))
    .replace(PHONE_NUMBER, ',');
}

function getTokenKind([, word, digits]) {
  if (word) return 'word';
  return digits ? 'number' : 'separator';
}

/**
 * Splits `text` into words, numbers and separators, without e-mail addresses, links and phone
 * numbers. A token is `{ kind, text, folded, key, gap, isDotted, isLast }`, where `gap` holds the
 * characters before it and `isLast` means that the user may still be typing it.
 */
export function tokenizeText(text) {
  const source = separateGluedWords(removeContactDetails(cleanText(text))).trimEnd();
  const tokens = [];
  let previousEnd = 0;
  for (const match of source.matchAll(TOKEN)) {
    const end = match.index + match[0].length;
    tokens.push({
      kind: getTokenKind(match),
      text: match[0],
      folded: foldWord(match[0]),
      key: toSearchKey(match[0]),
      gap: source.slice(previousEnd, match.index),
      isDotted: source[end] === '.',
      isLast: end === source.length,
    });
    previousEnd = end;
    if (tokens.length === MAX_TOKEN_COUNT) break;
  }
  return tokens;
}

/** Returns the words and numbers of a name. */
export function tokenizeName(name) {
  return tokenizeText(name).filter((token) => token.kind !== 'separator');
}

/** Joins the keys without spaces, so that "Cluj-Napoca" equals "cluj napoca" and "clujnapoca". */
export function joinKeys(tokens) {
  return tokens.map((token) => token.key).join('');
}

export function toNameKey(name) {
  return joinKeys(tokenizeName(name));
}
