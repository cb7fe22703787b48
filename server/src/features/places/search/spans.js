/** A span is a run of words that may name a locality: a whole phrase, its start or its end. */
import { findCounty } from '../localities/counties.js';
import { findLocalitiesByName } from '../localities/queries.js';
import { joinKeys } from '../text/tokenize.js';
import { listSingleEdits } from '../text/typos.js';

const MAX_PARTIAL_SPAN_LENGTH = 4;
const MAX_CORRECTED_KEY_COUNT = 3;
const MIN_CORRECTED_PARTIAL_KEY_LENGTH = 7;
const MIN_WHOLE_PREFIX_LENGTH = 2;
const MIN_PARTIAL_PREFIX_LENGTH = 3;

function createSpan(phrase, tokens) {
  const remainingTokens = phrase.tokens.filter((token) => !tokens.includes(token));
  return {
    phrase,
    tokens,
    key: joinKeys(tokens),
    county: findCounty(tokens),
    isWhole: remainingTokens.length === 0,
    remainingTokens,
    remainingCounty: findCounty(remainingTokens),
  };
}

/** Right after a street type comes the street's name: "Calea București" is not in București. */
function listPhraseSpans(phrase) {
  const { tokens, streetType } = phrase;
  const runs = streetType ? [] : [tokens];
  for (let length = Math.min(tokens.length - 1, MAX_PARTIAL_SPAN_LENGTH); length > 0; length -= 1) {
    if (!streetType) runs.push(tokens.slice(0, length));
    runs.push(tokens.slice(-length));
  }
  return runs.map((run) => createSpan(phrase, run));
}

function isCompletable({ tokens, key, isWhole, phrase }) {
  const minLength = isWhole ? MIN_WHOLE_PREFIX_LENGTH : MIN_PARTIAL_PREFIX_LENGTH;
  return tokens.at(-1).isLast && key.length >= minLength && phrase.role !== 'remark';
}

function isCorrectable({ key, isWhole, phrase, tokens }) {
  if (phrase.role === 'remark' || tokens.length > MAX_PARTIAL_SPAN_LENGTH) return false;
  if (isWhole) return phrase.role !== 'plain' || phrase.houseNumber === null;
  return tokens.length === 1 && key.length >= MIN_CORRECTED_PARTIAL_KEY_LENGTH;
}

function listUniqueKeys(spans) {
  return [...new Set(spans.map((span) => span.key))];
}

function createEditsByKey(spans) {
  const wholeFirst = spans
    .filter(isCorrectable)
    .sort((first, second) => second.isWhole - first.isWhole);
  const tokensByKey = new Map(wholeFirst.map(({ key, tokens }) => [key, tokens]));
  return new Map(
    [...tokensByKey]
      .slice(0, MAX_CORRECTED_KEY_COUNT)
      .map(([key, tokens]) => [key, listSingleEdits(tokens)]),
  );
}

function selectMatches(span, rows, edits = []) {
  const toMatches = (kind, predicate) =>
    rows.filter(predicate).map(({ locality }) => ({ kind, locality }));
  const exactMatches = toMatches('exact', (row) => !row.isCompletion && row.key === span.key);
  const completions = toMatches('prefix', (row) => row.isCompletion && row.key === span.key);
  const matches = isCompletable(span) ? [...exactMatches, ...completions] : exactMatches;
  if (matches.length > 0 || !isCorrectable(span)) return matches;
  return toMatches('typo', (row) => !row.isCompletion && edits.includes(row.key));
}

/**
 * Returns the spans of each parse, longest first within a phrase. A span's `matches` are
 * `{ kind, locality }`, where the kind is exact, prefix or, with `isFuzzy`, typo.
 */
export async function findSpans(context, parses, { position, isFuzzy }) {
  const spansByParse = parses.map((parse) => parse.phrases.flatMap(listPhraseSpans));
  const spans = spansByParse.flat();
  const editsByKey = createEditsByKey(isFuzzy ? spans : []);
  const rows = await findLocalitiesByName(context, {
    keys: [listUniqueKeys(spans), ...editsByKey.values()].flat(),
    prefixes: listUniqueKeys(spans.filter(isCompletable)),
    position,
  });
  for (const span of spans) span.matches = selectMatches(span, rows, editsByKey.get(span.key));
  return spansByParse;
}
