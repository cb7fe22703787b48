// The form value `pin` is null until the user chooses one. It is then
// `{ lat, lng, precision, source, addressText }`: `source` is 'suggestion', 'saved', 'device' or
// 'manual', and `addressText` is the text at the time of the choice.
import { calculateDistanceKm } from '@naveta/rules';
import { containsAllWords } from './addressText';
import { STREET_ZOOM } from './mapCamera';

/** How far a door can be from a match of each precision. */
const MATCH_RADIUS_KM = { house: 0.3, street: 4, locality: 15 };
const ZOOM_BY_PRECISION = { house: STREET_ZOOM, street: 15, locality: 12 };
const MIN_PIN_MOVE_KM = 0.02;
const USER_PLACED_SOURCES = ['device', 'manual'];

/** Returns the form values for a saved address or an earlier order, or blank ones for none. */
export function toAddressValues(address) {
  if (!address) return { addressText: '', pin: null };
  const { addressText, lat, lng, approximate } = address;
  const precision = approximate ? 'street' : 'house';
  return { addressText, pin: { lat, lng, precision, source: 'saved', addressText } };
}

export function getPlaceCamera({ lat, lng, precision }) {
  return { lat, lng, zoom: ZOOM_BY_PRECISION[precision] };
}

/** A pin confirmed on `shownPlace` without moving it is no more precise than that place. */
export function toManualPin({ lat, lng }, shownPlace) {
  const isUnmoved = shownPlace && calculateDistanceKm({ lat, lng }, shownPlace) < MIN_PIN_MOVE_KM;
  return { lat, lng, precision: isUnmoved ? shownPlace.precision : 'house' };
}

function describePin({ lat, lng, precision }, { needsCheck = false } = {}) {
  return { lat, lng, precision, approximate: precision !== 'house', needsCheck };
}

/**
 * Decides between the chosen `pin` and `match`, the best search result for the current text.
 * Returns `{ lat, lng, precision, approximate, needsCheck }`, or null if the user must place a pin.
 */
export function resolvePin({ addressText, pin }, match) {
  const matchedPin = match ? describePin(match) : null;
  if (!pin) return matchedPin;
  const isSameAddress = containsAllWords(addressText, pin.addressText);

  if (!USER_PLACED_SOURCES.includes(pin.source)) {
    // An added house number can improve on a coarse pin; an added flat number cannot move a house.
    const isValid = pin.precision === 'house' ? isSameAddress : addressText === pin.addressText;
    if (isValid || (isSameAddress && !match)) return describePin(pin);
    return matchedPin;
  }

  const isFarFromMatch =
    Boolean(match) && calculateDistanceKm(pin, match) > MATCH_RADIUS_KM[match.precision];
  if (isFarFromMatch && !isSameAddress) return matchedPin;
  return describePin(pin, { needsCheck: isFarFromMatch || !isSameAddress });
}
