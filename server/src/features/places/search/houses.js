import { calculateDistanceKm } from '@naveta/rules';

import { selectRows } from '../../../db/query.js';
import { WEIGHTS } from './ranking.js';

/** An unknown number is pinned at a known one on its side of the street, at most this far off. */
const MAX_NUMBER_DIFFERENCE = 6;
const SAME_SITE_KM = 0.1;

const FIND_HOUSES_SQL = `
  SELECT request.ordinality::integer - 1 AS "resultIndex", house.number, key, label, lat, lng
  FROM unnest($streetIds::bigint[], $numbers::integer[], $blockNumbers::integer[])
    WITH ORDINALITY AS request (street_id, number, block_number)
  JOIN places.houses AS house ON house.street_id = request.street_id
  WHERE house.number = request.block_number
    OR house.number BETWEEN request.number - ${MAX_NUMBER_DIFFERENCE}
      AND request.number + ${MAX_NUMBER_DIFFERENCE}`;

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

function findNeighbour(houses, { number }) {
  const getDifference = (house) => Math.abs(house.number - number);
  return houses
    .filter((house) => /^\d/.test(house.key) && getDifference(house) % 2 === 0)
    .filter((house) => getDifference(house) <= MAX_NUMBER_DIFFERENCE)
    .sort((first, second) => getDifference(first) - getDifference(second))[0];
}

function locateHouse(result, houses) {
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

function findHouses(context, results) {
  if (!results.some(({ parse }) => parse.houseNumber || parse.block)) return [];
  return selectRows(context, FIND_HOUSES_SQL, {
    streetIds: results.map(({ street }) => street.id),
    numbers: results.map(({ parse }) => parse.houseNumber?.number ?? null),
    blockNumbers: results.map(({ parse }) => parse.block?.number ?? null),
  });
}

/** Gives each street result its `point` and, only where that very house is known, `houseLabel`. */
export async function locateHouses(context, results) {
  const houses = await findHouses(context, results);
  return results.map((result, index) =>
    locateHouse(
      result,
      houses.filter((house) => house.resultIndex === index),
    ),
  );
}
