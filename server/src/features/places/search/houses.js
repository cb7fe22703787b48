import { calculateDistanceKm } from '@naveta/rules';

import { WEIGHTS } from './ranking.js';

/** An unknown number is pinned at the first known one of these, on its side of the street. */
const NEIGHBOUR_OFFSETS = [0, -2, 2, -4, 4, -6, 6];
const SAME_SITE_KM = 0.1;

function listNeighbourNumbers(houseNumber) {
  return houseNumber ? NEIGHBOUR_OFFSETS.map((offset) => houseNumber.number + offset) : [];
}

/** Returns the numbers whose houses `locateHouse` needs for a parse. */
export function listNumbersToFetch({ houseNumber, block }) {
  return [...listNeighbourNumbers(houseNumber), ...(block ? [block.number] : [])];
}

/**
 * Several map features can carry one number: a building, its entrances and its shops. Returns the
 * most central of them, and whether most lie on its site.
 */
function findMainSite(houses) {
  const [best] = houses
    .map((house) => {
      const distancesKm = houses.map((other) => calculateDistanceKm(house, other));
      return {
        house,
        siteSize: distancesKm.filter((distanceKm) => distanceKm <= SAME_SITE_KM).length,
        totalKm: distancesKm.reduce((sum, distanceKm) => sum + distanceKm),
      };
    })
    .sort((first, second) => second.siteSize - first.siteSize || first.totalKm - second.totalKm);
  return { house: best.house, isUnambiguous: best.siteSize > houses.length / 2 };
}

function findNeighbour(houses, houseNumber) {
  const numberedHouses = houses.filter((house) => /^\d/.test(house.key));
  return listNeighbourNumbers(houseNumber)
    .map((number) => numberedHouses.find((house) => house.number === number))
    .find(Boolean);
}

/** Gives a street result its `point` and, only where that very house is known, `houseLabel`. */
export function locateHouse(result) {
  const houses = result.street.houses ?? [];
  const { houseNumber, block } = result.parse;
  const findByKey = (key) => houses.filter((house) => house.key === key);
  const matches = [houseNumber?.key, block?.key].map(findByKey).find((list) => list.length > 0);
  if (matches) {
    const { house, isUnambiguous } = findMainSite(matches);
    const houseLabel = isUnambiguous ? house.label : null;
    return { ...result, point: house, houseLabel, score: result.score + WEIGHTS.knownHouse };
  }
  if (!houseNumber) return { ...result, point: result.street };
  const point = findNeighbour(houses, houseNumber) ?? result.street;
  return { ...result, point, score: result.score + WEIGHTS.unknownHouse };
}
