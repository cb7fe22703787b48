import { calculateDistanceKm } from '@naveta/rules';

export const MIN_TOWN_POPULATION = 10_000;
const MIN_CITY_POPULATION = 50_000;

export function isTown(locality) {
  return locality.population >= MIN_TOWN_POPULATION;
}

export function isCity(locality) {
  return locality.population >= MIN_CITY_POPULATION;
}

/** Tells whether `position`, which may be null, is within `marginKm` of the built-up area. */
export function isNearLocality(locality, position, marginKm) {
  return (
    position !== null && calculateDistanceKm(locality, position) <= locality.radiusKm + marginKm
  );
}
