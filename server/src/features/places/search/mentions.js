/**
 * Decides which spans of a parse name its locality. Streets, districts, people and counties all
 * share names with villages, so each step below removes one kind of false match.
 */
import { isCity, isNearLocality, isTown } from '../localities/extent.js';
import { isMinorWord } from '../text/vocabulary.js';

export const NEARBY_KM = 15;

function filterMatches(spans, predicate) {
  return spans
    .map((span) => ({ ...span, matches: span.matches.filter((match) => predicate(match, span)) }))
    .filter((span) => span.matches.length > 0);
}

function isOverlapping(first, second) {
  return first.tokens.some((token) => second.tokens.includes(token));
}

function hasExactMatch(span) {
  return span.matches.some((match) => match.kind === 'exact');
}

/** Drops "Baia" within "Baia Mare". */
function keepLongestSpans(spans) {
  const exactSpans = spans.filter((span) => span.county || hasExactMatch(span));
  return spans.filter(
    (span) =>
      !exactSpans.some(
        (other) => other.tokens.length > span.tokens.length && isOverlapping(other, span),
      ),
  );
}

/** Part of a phrase names a village only if it is nearby or its county follows: "Sadova Dolj". */
function isCredibleMatch({ kind, locality }, span, position) {
  if (span.phrase.role === 'remark') return isCity(locality) && !span.isWhole;
  if (span.isWhole) return true;
  if (isTown(locality)) return true;
  const isQualified = span.remainingCounty === locality.county;
  return isQualified || (kind === 'exact' && isNearLocality(locality, position, NEARBY_KM));
}

/** Returns the counties that the rest of the address names, itself or through a city. */
function listOtherCounties(span, outerSpans, parse) {
  if (parse.county) return [parse.county];
  return outerSpans
    .filter((other) => !isOverlapping(other, span) && other.phrase.role !== 'remark')
    .flatMap(({ county, matches }) => {
      const cities = matches.filter(({ kind, locality }) => kind === 'exact' && isCity(locality));
      return county ?? cities.map(({ locality }) => locality.county);
    });
}

/** A town survives a wrong county, since districts are named after counties too. */
function restrictToCounties(span, counties) {
  if (counties.length === 0) return span;
  const inCounty = span.matches.filter(({ locality }) => counties.includes(locality.county));
  const towns = span.matches.filter(({ locality }) => isTown(locality));
  return { ...span, matches: inCounty.length > 0 ? inCounty : towns };
}

/** In "Bârlad, Vaslui", Vaslui is the county and not the city. */
function isCountyOfOtherMention(span, mentions) {
  return mentions.some(
    (other) =>
      other.county !== span.county &&
      other.matches.some(
        ({ kind, locality }) => kind === 'exact' && locality.county === span.county,
      ),
  );
}

/** In "com. Diculești, sat Băbeni", the village is the locality. */
function preferVillages(mentions) {
  const villages = mentions.filter((span) => span.phrase.role !== 'municipality');
  return villages.some(hasExactMatch) ? villages : mentions;
}

function listUnknownPhrases(parse, knownSpans) {
  return parse.phrases.filter(
    (phrase) =>
      phrase !== parse.street &&
      !['remark', 'street'].includes(phrase.role) &&
      !phrase.tokens.every(isMinorWord) &&
      !knownSpans.some((span) => span.phrase === phrase),
  );
}

/**
 * Returns, for one parse:
 *
 * - `mentions`: the spans outside the street's phrase that name a locality, in typed order.
 * - `embeddedMentions`: the spans within the street's phrase that may name one.
 * - `county`: the county that the address names, or null.
 * - `unknownPhrases`: the phrases that may name a locality missing from the data.
 */
export function resolveMentions(parse, spans, position) {
  const outerSpans = keepLongestSpans(spans.filter((span) => span.phrase !== parse.street));
  const restrictSpans = (candidates) =>
    candidates
      .map((span) => restrictToCounties(span, listOtherCounties(span, outerSpans, parse)))
      .filter((span) => span.matches.length > 0);

  const credibleSpans = restrictSpans(
    filterMatches(outerSpans, (match, span) => isCredibleMatch(match, span, position)),
  );
  const mentions = preferVillages(
    credibleSpans.filter((span) => !isCountyOfOtherMention(span, credibleSpans)),
  );
  const countySpan = outerSpans.find(
    (span) => span.county && span.isWhole && span.phrase.role !== 'remark',
  );
  return {
    mentions,
    embeddedMentions: restrictSpans(spans.filter((span) => span.phrase === parse.street)),
    county: parse.county ?? countySpan?.county ?? null,
    unknownPhrases: listUnknownPhrases(parse, [...credibleSpans, countySpan].filter(Boolean)),
  };
}
