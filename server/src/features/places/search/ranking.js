/** All weights of the search ranking. A street typed in full, at the user's position, scores 0. */
import { calculateDistanceKm } from '@naveta/rules';

import { MIN_TOWN_POPULATION } from '../localities/extent.js';

export const WEIGHTS = {
  // How a typed word or locality matched.
  exact: 0,
  prefix: -0.6,
  typo: -3,
  // Words that only the street's name, or only the typed text, has.
  omittedMinorWord: -0.1,
  omittedGivenNameOrYear: -0.4,
  omittedWord: -1.3,
  addedMinorWord: -0.3,
  addedGivenName: -1.5,
  otherStreetType: -2,
  // The typed locality and house number.
  namedLocality: 3,
  laterMention: -2,
  adjacentLocality: -2,
  knownHouse: 1,
  unknownHouse: -0.2,
  nameNumberAsHouseNumber: -4,
  // Localities as results.
  wholeLocalityName: 2.5,
  completionOfWholeName: -10,
  numberedLocality: 0.3,
  localityAsFallback: -30,
  embeddedLocalityAsFallback: -60,
};

function measureTownSize({ population }) {
  return Math.log10(Math.max(population, MIN_TOWN_POPULATION) / MIN_TOWN_POPULATION);
}

/** A city outranks a nearer village of its name. Among villages, distance decides before size. */
export function scoreLocality(locality, position) {
  const distanceKm = position ? calculateDistanceKm(locality, position) : 0;
  return (
    3 * measureTownSize(locality) - 2 * Math.log10(1 + distanceKm / 3) + locality.population / 1e7
  );
}

/** Distance barely matters within a town, and outweighs size between towns. */
export function scoreStreetLocation({ point, locality }, position) {
  const distanceKm = position ? calculateDistanceKm(point, position) : 0;
  const sizeScore = 0.1 * Math.log10(locality.population / MIN_TOWN_POPULATION);
  return sizeScore - 3 * Math.log10(1 + distanceKm / 12);
}

export function sortByScore(results) {
  return results.toSorted((first, second) => second.score - first.score);
}
