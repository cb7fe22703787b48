import { isCity, isNearLocality } from '../localities/extent.js';
import { isGivenName } from '../text/givenNames.js';
import { isMinorWord } from '../text/vocabulary.js';
import { NEARBY_KM } from './mentions.js';
import { scoreLocality, scoreStreetLocation, WEIGHTS } from './ranking.js';

const SAME_LOCALITY_KM = 2;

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
function isStandaloneMatch({ kind, locality }, span, { street, county }, position) {
  const isWithin = (marginKm) => kind === 'exact' && isNearLocality(locality, position, marginKm);
  if (isWithin(SAME_LOCALITY_KM)) return true;
  if (kind === 'prefix' || (street.streetType && street.houseNumber)) return false;
  if (isCity(locality)) return true;
  if (!span.isWhole) return isWithin(NEARBY_KM);
  if (street.role !== 'plain' || county) return true;
  const [firstToken] = span.tokens;
  const isPersonOrDate =
    isGivenName(firstToken) || isMinorWord(firstToken) || firstToken.kind === 'number';
  return !isPersonOrDate && (span.matches.length === 1 || isWithin(NEARBY_KM));
}

function scoreAsOnlyResult(match, span, position) {
  return scoreMatchKind(match, span) + scoreLocality(match.locality, position);
}

/** "Rășinari 176" may also be on Strada Rășinari, so the locality is scored like a street. */
function scoreAsNumberedLocality({ kind, locality }, position) {
  return (
    WEIGHTS.numberedLocality +
    WEIGHTS[kind] +
    scoreStreetLocation({ point: locality, locality }, position)
  );
}

function toResult({ kind, locality }, score, isConclusive = false) {
  return { locality, score, isExact: kind === 'exact', isConclusive };
}

function rateMention(match, span, { street, mentions, unknownPhrases, houseNumber }, position) {
  const score = scoreAsOnlyResult(match, span, position);
  const coversPhrase = span.isWhole || span.remainingCounty !== undefined;
  const hasOtherNames = unknownPhrases.length > 0 || mentions.some(({ key }) => key !== span.key);
  if (street || !coversPhrase || hasOtherNames) {
    return toResult(match, score + WEIGHTS.localityAsFallback);
  }
  return toResult(match, houseNumber ? scoreAsNumberedLocality(match, position) : score, true);
}

function rateEmbeddedMention(match, span, { mentions, houseNumber }, position) {
  const score =
    span.isWhole && houseNumber && mentions.length === 0
      ? scoreAsNumberedLocality(match, position)
      : scoreAsOnlyResult(match, span, position) + WEIGHTS.embeddedLocalityAsFallback;
  return toResult(match, score);
}

/**
 * Returns the localities of a resolved parse as `{ locality, score, isExact, isConclusive }`.
 * `isConclusive` means that the text names nothing but the locality.
 */
export function listLocalityResults(parse, position) {
  const results = parse.mentions.flatMap((span) =>
    span.matches.map((match) => rateMention(match, span, parse, position)),
  );
  const embeddedResults = parse.embeddedMentions.flatMap((span) =>
    span.matches
      .filter((match) => isStandaloneMatch(match, span, parse, position))
      .map((match) => rateEmbeddedMention(match, span, parse, position)),
  );
  return [...results, ...embeddedResults];
}
