import { extractStreet } from './area/extractStreet.js';
import { formatAreaText } from './formatPlace.js';
import { isNearLocality } from './localities/extent.js';
import { findAddressAt } from './reverse.js';
import { matchAddress } from './search/matchAddress.js';
import { parseAddress } from './text/parseAddress.js';

/** Villages stretch along their roads, and the bundled centres can be a kilometre off. */
const LOCALITY_MARGIN_KM = 6;

/** Allows an omitted title or given name, but no typo. */
const MIN_CERTAIN_NAME_SCORE = -1;

/** Any match counts if its street passes the pin. Elsewhere in the locality, it must be certain. */
function selectStreet(streetResults, position) {
  const isCertain = ({ street, parse, nameScore }) =>
    parse.street.role === 'street' &&
    nameScore >= MIN_CERTAIN_NAME_SCORE &&
    isNearLocality(street.locality, position, 0);
  const result =
    streetResults.find(({ street }) => street.passesPosition) ?? streetResults.find(isCertain);
  return result?.street;
}

/**
 * Returns the public "street, locality" of an address. The locality is always a name from the
 * places data. So is the street, unless `extractStreet` finds one that the data lacks.
 */
export async function resolveAreaText(context, { addressText, lat, lng }) {
  const position = { lat, lng };
  const parses = parseAddress(addressText);
  const { streetResults, localityResults } = await matchAddress(context, parses, position);

  const knownStreet = selectStreet(streetResults, position);
  const typedLocality = localityResults.find(
    ({ locality, isExact }) => isExact && isNearLocality(locality, position, LOCALITY_MARGIN_KM),
  )?.locality;
  const locality =
    typedLocality ?? knownStreet?.locality ?? (await findAddressAt(context, position)).locality;
  return formatAreaText(knownStreet?.name ?? extractStreet(parses[0]), locality);
}
