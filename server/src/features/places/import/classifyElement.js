/** Turns the tags of an OpenStreetMap element into rows of the staging tables in sql/stage.sql. */
import { findCounty } from '../localities/counties.js';
import { getLocalityKeys } from '../localities/localityKeys.js';
import { parseHouseNumberTag } from '../text/houseNumber.js';
import { cleanText, splitWords } from '../text/normalize.js';
import { getIndexKeys, parseStreetName } from '../text/streetName.js';
import { joinKeys, tokenizeName, toNameKey } from '../text/tokenize.js';
import { isMinorWord, MARKERS } from '../text/vocabulary.js';

const MAX_NAME_LENGTH = 100;
const MAX_MEMOIZED_TAG_COUNT = 10_000;
const MAX_POPULATION = 3_000_000;

const MAJOR_HIGHWAYS = new Set(splitWords('trunk primary secondary'));
const STREET_HIGHWAYS = new Set([
  ...MAJOR_HIGHWAYS,
  ...splitWords('tertiary unclassified residential living_street pedestrian'),
]);
/** These carry descriptions and trail names too, so they count only with a street type. */
const MINOR_HIGHWAYS = new Set(splitWords('service track footway path steps construction road'));

const DEFAULT_POPULATIONS = new Map([
  ['city', 50_000],
  ['town', 5000],
  ['village', 300],
  ['hamlet', 50],
]);

const DOOR_MARKERS = ['houseNumber', 'block', 'detail'];
const TRAILING_HOUSE_NUMBER = /\p{L}{3},? \d{1,3} ?[a-z]?$/iu;

/** Returns a tag's value as one clean line, or null if it cannot be a name. */
function cleanName(value) {
  if (!value || value.length > MAX_NAME_LENGTH) return null;
  const name = cleanText(value)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return toNameKey(name) === '' ? null : name;
}

function describeStreet(name) {
  const { streetType, tokens } = parseStreetName(name);
  return {
    street_name: name,
    street_type: streetType,
    street_key: `${streetType ?? ''} ${joinKeys(tokens)}`,
    major_keys: tokens.filter((token) => !isMinorWord(token)).map((token) => token.key),
    index_keys: tokens.flatMap(getIndexKeys),
  };
}

function toRoadRows({ type, tags }) {
  const isRoad = type === 'way' && tags.highway && !['sidewalk', 'crossing'].includes(tags.footway);
  const name = (isRoad || tags.place === 'square') && cleanName(tags.name);
  if (!name) return [];
  const street = describeStreet(name);
  const isStreet =
    STREET_HIGHWAYS.has(tags.highway) ||
    (street.street_type !== null && (MINOR_HIGHWAYS.has(tags.highway) || tags.place === 'square'));
  return isStreet
    ? [{ ...street, is_major: MAJOR_HIGHWAYS.has(tags.highway), is_drawn: Boolean(isRoad) }]
    : [];
}

/** A street's name becomes public area text, so "Florilor 5" must not be taken for one. */
function hasDoorDetails(streetName) {
  const { tokens } = parseStreetName(streetName);
  return (
    tokens.some((token) => DOOR_MARKERS.includes(MARKERS.get(token.folded))) ||
    (tokens.length > 1 && TRAILING_HOUSE_NUMBER.test(streetName))
  );
}

/** Neighbouring houses repeat their tags, and parsing each anew would be most of the import's work. */
function memoizeTagParser(parseTag) {
  const results = new Map();
  return (value) => {
    if (results.size >= MAX_MEMOIZED_TAG_COUNT) results.clear();
    if (!results.has(value)) results.set(value, parseTag(value));
    return results.get(value);
  };
}

const parseHouseNumbers = memoizeTagParser(parseHouseNumberTag);

const parseHouseStreet = memoizeTagParser((value) => {
  const name = cleanName(value);
  return name && !hasDoorDetails(name) ? describeStreet(name) : null;
});

const parseLocalityKey = memoizeTagParser((value) => {
  const name = cleanName(value);
  return name && toNameKey(name);
});

function toHouseRows({ tags }) {
  const street =
    tags['addr:housenumber'] && parseHouseStreet(tags['addr:street'] ?? tags['addr:place']);
  if (!street) return [];
  const localityKey = parseLocalityKey(tags['addr:place'] ?? tags['addr:city']);
  return parseHouseNumbers(tags['addr:housenumber']).map((houseNumber) => ({
    ...street,
    ...houseNumber,
    locality_key: localityKey,
  }));
}

function toVillageRows({ type, id, tags }) {
  const isVillage = type === 'node' && DEFAULT_POPULATIONS.has(tags.place);
  const name = isVillage && cleanName(tags['name:ro'] ?? tags.name);
  if (!name) return [];
  const population = Number(tags.population);
  const isPlausible = Number.isInteger(population) && population > 0 && population < MAX_POPULATION;
  return [
    {
      id: -Math.abs(id),
      name,
      keys: getLocalityKeys(name),
      county: findCounty(tokenizeName(cleanName(tags['is_in:county']) ?? '')),
      population: isPlausible ? population : DEFAULT_POPULATIONS.get(tags.place),
    },
  ];
}

function toReturnPointRows({ tags }) {
  const isMachine = tags.amenity === 'vending_machine' && tags.vending?.includes('bottle_return');
  if (!isMachine && tags.shop !== 'supermarket') return [];
  const name = cleanName(tags.name ?? tags.brand ?? tags.operator);
  return [
    isMachine
      ? { kind: 'machine', name: name ?? 'SGR' }
      : { kind: 'supermarket', name: name ?? 'Supermarket' },
  ];
}

/** Maps each staging table to the function that returns a tagged element's rows for it. */
export const CLASSIFIERS = {
  staged_roads: toRoadRows,
  staged_houses: toHouseRows,
  staged_villages: toVillageRows,
  staged_return_points: toReturnPointRows,
};
