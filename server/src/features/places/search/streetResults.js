/** A request is one way to read a parse: some of its words as a street, within some localities. */
import { isNearLocality } from '../localities/extent.js';
import { parseStreetName } from '../text/streetName.js';
import { isMinorWord } from '../text/vocabulary.js';
import { scoreStreetName } from './matchName.js';
import { NEARBY_KM } from './mentions.js';
import { scoreStreetLocation, WEIGHTS } from './ranking.js';
import { findCorrections, findStreetCandidates } from './streetQueries.js';

const MAX_REQUEST_COUNT = 8;
const MAX_STREET_WORD_COUNT = 12;

function listLocalityMatches(mentions) {
  return mentions.flatMap(({ matches }, mentionIndex) => {
    const exactMatches = matches.filter((match) => match.kind === 'exact');
    return (exactMatches.length > 0 ? exactMatches : matches).map(({ kind, locality }) => ({
      locality,
      score: (kind === 'exact' ? WEIGHTS.namedLocality : 0) + mentionIndex * WEIGHTS.laterMention,
    }));
  });
}

function listRequests(parse) {
  const { street, mentions, embeddedMentions, unknownPhrases } = parse;
  // A namesake street elsewhere would be a wrong pin for a locality that the data lacks.
  const isLocalityUnknown = unknownPhrases.some(
    ({ role }) => role === 'village' || (role === 'municipality' && mentions.length === 0),
  );
  if (!street || isLocalityUnknown || street.tokens.length > MAX_STREET_WORD_COUNT) return [];
  const createRequest = (tokens, localityMentions) => ({
    parse,
    tokens,
    localityMatches: localityMentions.length > 0 ? listLocalityMatches(localityMentions) : null,
  });
  // "sat Traian nr. 5" can only be a house of that village, and never a street elsewhere.
  const wholeRequests = ['street', 'plain'].includes(street.role)
    ? [createRequest(street.tokens, mentions)]
    : embeddedMentions
        .filter((span) => span.isWhole)
        .map((span) => createRequest(span.tokens, [span]));
  const partialRequests = embeddedMentions
    .filter((span) => !span.remainingTokens.every(isMinorWord))
    .map((span) => createRequest(span.remainingTokens, [span]));
  return [...wholeRequests, ...partialRequests];
}

function scoreNamedLocality(street, localityMatches, position) {
  const ownMatch = localityMatches.find(({ locality }) => locality.id === street.locality.id);
  const { locality, score } = ownMatch ?? localityMatches[0];
  const point = ownMatch ? locality : street;
  const adjacencyScore = ownMatch ? 0 : WEIGHTS.adjacentLocality;
  return (
    score + adjacencyScore + scoreStreetLocation({ point, locality: street.locality }, position)
  );
}

/** Returns null where the rest of the address rules the street out. */
function scoreLocation(street, { parse, localityMatches }, position) {
  if (localityMatches) return scoreNamedLocality(street, localityMatches, position);
  const { locality } = street;
  if (parse.county && parse.county !== locality.county) return null;
  if (parse.unknownPhrases.length > 0 && !isNearLocality(locality, position, NEARBY_KM))
    return null;
  return scoreStreetLocation({ point: street, locality }, position);
}

/** In "Divizia 9 Cavalerie 27", 9 is part of the name and not the house number. */
function scoreHouseNumber({ houseNumber }, typed, named) {
  const hasNumber = ({ tokens }) => tokens.some((token) => token.key === houseNumber?.key);
  return hasNumber(named) && !hasNumber(typed) ? WEIGHTS.nameNumberAsHouseNumber : 0;
}

/** An exact name elsewhere, or one that leaves words unexplained, may still be a typo for another. */
function isConclusive({ locality }, { parse, localityMatches }, position) {
  if (parse.unknownPhrases.length > 0) return false;
  if (localityMatches) return localityMatches.some((match) => match.locality.id === locality.id);
  return position === null || isNearLocality(locality, position, NEARBY_KM);
}

/** Returns the streets that match resolved `parses`, each with its `parse` and scores. */
export async function findStreetResults(context, parses, { position, isFuzzy }) {
  const requests = parses.flatMap(listRequests).slice(0, MAX_REQUEST_COUNT);
  if (requests.length === 0) return [];
  const typedTokens = requests.flatMap((request) => request.tokens);
  const corrections = isFuzzy ? await findCorrections(context, typedTokens) : new Map();
  const streets = await findStreetCandidates(context, requests, { position, isFuzzy, corrections });
  return streets.flatMap((street) => {
    const request = requests[street.requestIndex];
    const { parse, tokens } = request;
    const typed = { streetType: parse.street.streetType, tokens };
    const named = parseStreetName(street.name);
    const nameScore = scoreStreetName(typed, named, corrections);
    const locationScore = scoreLocation(street, request, position);
    if (nameScore === null || locationScore === null) return [];
    const score = nameScore + locationScore + scoreHouseNumber(parse, typed, named);
    return {
      street,
      parse,
      nameScore,
      score,
      isConclusive: isConclusive(street, request, position),
    };
  });
}
