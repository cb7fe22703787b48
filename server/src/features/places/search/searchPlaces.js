import { toPlace } from '../formatPlace.js';
import { parseAddress } from '../text/parseAddress.js';
import { locateHouse } from './houses.js';
import { matchAddress, matchLocalities } from './matchAddress.js';
import { sortByScore } from './ranking.js';

const MAX_PLACE_COUNT = 8;

function formatResult({ street, locality, point, houseLabel }) {
  if (!street) return toPlace({ locality });
  return toPlace({ locality: street.locality, streetName: street.name, houseLabel, point });
}

/** Several parses can find one street or locality, so only its best result is kept. */
function toPlaces(results) {
  const placesById = new Map();
  for (const result of sortByScore(results)) {
    const place = formatResult(result);
    const { street, locality = street.locality } = result;
    const id = place.precision === 'locality' ? `locality ${locality.id}` : `street ${street.id}`;
    if (!placesById.has(id)) placesById.set(id, place);
    if (placesById.size === MAX_PLACE_COUNT) break;
  }
  return [...placesById.values()];
}

/** Returns the places that `text` may mean, best first. `position` favours what is near. */
export async function searchPlaces(context, { text, position = null }) {
  const { streetResults, localityResults } = await matchAddress(
    context,
    parseAddress(text),
    position,
  );
  return toPlaces([...streetResults.map(locateHouse), ...localityResults]);
}

export async function searchLocalities(context, { text, position = null }) {
  return toPlaces(await matchLocalities(context, parseAddress(text), position));
}
