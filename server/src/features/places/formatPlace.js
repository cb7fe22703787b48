import { toNameKey } from './text/tokenize.js';

/** Above this, a name identifies its locality without the county. */
const MIN_UNAMBIGUOUS_POPULATION = 100_000;

function formatLocality({ name, county, population }) {
  const isUnambiguous = name === county || population >= MIN_UNAMBIGUOUS_POPULATION;
  return isUnambiguous ? name : `${name}, jud. ${county}`;
}

/** A village that numbers its houses without streets is imported as a street of its own name. */
function isWholeLocality(streetName, locality) {
  return streetName === null || toNameKey(streetName) === toNameKey(locality.name);
}

export function formatAreaText(streetName, locality) {
  return isWholeLocality(streetName, locality) ? locality.name : `${streetName}, ${locality.name}`;
}

function formatLabel({ streetName, houseLabel, locality }) {
  const streetLabel = isWholeLocality(streetName, locality) ? houseLabel && 'Nr.' : streetName;
  const address = [streetLabel, houseLabel].filter(Boolean).join(' ');
  return [address, formatLocality(locality)].filter(Boolean).join(', ');
}

function getPrecision({ streetName, houseLabel, locality }) {
  if (houseLabel) return 'house';
  return isWholeLocality(streetName, locality) ? 'locality' : 'street';
}

/** Returns the HTTP form of a house, a street or, given only `locality`, its centre. */
export function toPlace({ locality, streetName = null, houseLabel = null, point = locality }) {
  return {
    label: formatLabel({ streetName, houseLabel, locality }),
    areaText: formatAreaText(streetName, locality),
    lat: Number(point.lat.toFixed(6)),
    lng: Number(point.lng.toFixed(6)),
    precision: getPrecision({ streetName, houseLabel, locality }),
  };
}
