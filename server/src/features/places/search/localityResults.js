import { isCity, isNearLocality } from '../localities/extent.js';
import { NEARBY_KM } from './mentions.js';
import { scoreLocality, WEIGHTS } from './ranking.js';

function scoreMatchKind({ kind }, span) {
  if (kind === 'exact') return WEIGHTS.wholeLocalityName;
  const isWholeName = span.matches.some((match) => match.kind === 'exact');
  return isWholeName ? WEIGHTS.completionOfWholeName : WEIGHTS[kind];
}

/**
 * Tells whether words within the street's phrase can place the address with no street to confirm
 * it. "Boldur 176" and "Florilor Timișoara" can; "Nicolae Bălcescu 5" and "Strada Iosif Vulcan 5"
 * cannot, though each holds a locality's name.
 */
function isStandaloneMatch({ kind, locality }, span, position) {
  const { streetType, houseNumber, role } = span.phrase;
  if (kind === 'prefix') return false;
  if (kind === 'exact' && isNearLocality(locality, position, NEARBY_KM)) return true;
  if (span.isWhole) return role !== 'plain' || span.matches.length === 1 || isCity(locality);
  return isCity(locality) && !(streetType && houseNumber);
}

function scoreMatches(span, matches, { baseScore, position }) {
  return matches.map((match) => ({
    locality: match.locality,
    isExact: match.kind === 'exact',
    score: baseScore + scoreMatchKind(match, span) + scoreLocality(match.locality, position),
  }));
}

/**
 * Returns the localities of a resolved parse as `{ locality, score, isExact, isConclusive }`.
 * `isConclusive` means that the text names nothing but the locality.
 */
export function listLocalityResults(parse, position) {
  const { street, mentions, embeddedMentions, unknownPhrases } = parse;
  const results = mentions.flatMap((span) => {
    const coversPhrase = span.isWhole || span.remainingCounty !== undefined;
    const isConclusive = coversPhrase && !street && unknownPhrases.length === 0;
    const baseScore = isConclusive ? 0 : WEIGHTS.localityAsFallback;
    return scoreMatches(span, span.matches, { baseScore, position }).map((result) => ({
      ...result,
      isConclusive,
    }));
  });
  const embeddedResults = embeddedMentions.flatMap((span) => {
    const matches = span.matches.filter((match) => isStandaloneMatch(match, span, position));
    return scoreMatches(span, matches, { baseScore: 2 * WEIGHTS.localityAsFallback, position });
  });
  return [...results, ...embeddedResults];
}
