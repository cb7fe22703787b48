import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { resolvePin } from '../../utils/addressPin';
import { completeAddress } from '../../utils/addressText';
import { useDevicePin } from './useDevicePin';
import { useAddressLookup, usePlaceSearch } from '../map/usePlaces';

const MAX_SUGGESTION_COUNT = 4;
const USER_EDIT = { shouldDirty: true };

/** The state and actions behind the `addressText` and `pin` values of `form`. */
export function useAddressEditor(form) {
  const [addressText, chosenPin] = useWatch({
    control: form.control,
    name: ['addressText', 'pin'],
  });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { places, isSettled } = usePlaceSearch(addressText, { near: chosenPin });
  const device = useDevicePin();
  const getAddressAt = useAddressLookup();
  const pin = resolvePin({ addressText, pin: chosenPin }, places[0]);

  function setAddress(text, nextPin) {
    setIsSuggesting(false);
    form.setValue('addressText', text, { ...USER_EDIT, shouldValidate: text !== '' });
    form.setValue('pin', nextPin && { ...nextPin, addressText: text }, USER_EDIT);
  }

  /** Sets the pin. Typed text stays as it is; a blank field gets the address at the pin. */
  async function placePin(nextPin) {
    const typedText = form.getValues('addressText');
    setAddress(typedText, nextPin);
    if (typedText.trim() !== '' || nextPin.precision !== 'house') return;
    const foundText = await getAddressAt(nextPin);
    const values = form.getValues();
    const isCurrent = values.addressText === typedText && values.pin?.lat === nextPin.lat;
    if (isCurrent) setAddress(foundText, nextPin);
  }

  async function placeDevicePin() {
    const devicePin = await device.locatePin();
    if (devicePin) await placePin({ ...devicePin, source: 'device' });
  }

  function selectSuggestion(place) {
    const { lat, lng, precision } = place;
    setAddress(completeAddress(addressText, place), { lat, lng, precision, source: 'suggestion' });
  }

  return {
    addressText,
    pin,
    device,
    isUnmatched: isSettled && !pin,
    suggestions: isSuggesting ? places.slice(0, MAX_SUGGESTION_COUNT) : [],
    setIsSuggesting,
    selectSuggestion,
    placeDevicePin,
    placeManualPin: (manualPin) => placePin({ ...manualPin, source: 'manual' }),
    clearAddress: () => setAddress('', null),
  };
}
