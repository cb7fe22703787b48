import { extractStreet } from './area/extractStreet.js';
import { formatAreaText } from './formatPlace.js';
import { isNearLocality } from './localities/extent.js';
import { findAddressAt } from './reverse.js';
import { matchAddress } from './search/matchAddress.js';
import { parseAddress } from './text/parseAddress.js';

/** Villages stretch along their roads, and the bundled centres can be a kilometre off. */
const LOCALITY_MARGIN_KM = 6;

/**
 * Returns the public "street, locality" of an address. The locality is always a name from the
 * places data. So is the street, unless `extractStreet` finds one that the data lacks.
 */
export async function resolveAreaText(context, { addressText, lat, lng }) {
  const position = { lat, lng };
  const parses = parseAddress(addressText);
  const { streetResults, localityResults } = await matchAddress(context, parses, position);

  const knownStreet = streetResults.find(({ street }) => street.passesPosition)?.street;
  const typedLocality = localityResults.find(
    ({ locality, isExact }) => isExact && isNearLocality(locality, position, LOCALITY_MARGIN_KM),
  )?.locality;
  const locality =
    typedLocality ?? knownStreet?.locality ?? (await findAddressAt(context, position)).locality;
  return formatAreaText(knownStreet?.name ?? extractStreet(parses[0]), locality);
}
