import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useApiClient } from '../../context/ServicesContext';
import { isOfflineError } from '../../services/api/ApiError';
import { searchPlaces } from '../../services/api/places';
import { resolvePin } from '../../utils/addressPin';

/**
 * Submits a `form` that holds AddressFields, to which `picker` must be passed.
 *
 * `submit()` validates, geocodes the current text and calls
 * `onSubmit(values, { lat, lng, approximate })`. If there is no pin, it opens the pin picker.
 */
export function useAddressSubmit(form, onSubmit) {
  const apiClient = useApiClient();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSubmittingRef = useRef(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  async function submitValues(values) {
    let places = [];
    if (values.pin?.addressText !== values.addressText) {
      try {
        const text = values.addressText.trim();
        places = await searchPlaces(apiClient, { text, near: values.pin });
      } catch (error) {
        // The Offline banner and the disabled button explain this case.
        if (isOfflineError(error)) return;
      }
    }
    const pin = resolvePin(values, places[0]);
    if (pin) onSubmit(values, { lat: pin.lat, lng: pin.lng, approximate: pin.approximate });
    else openPicker();
  }

  /** The second search of a double tap could end after the first tap's write, and repeat it. */
  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    submit,
    isLocating: form.formState.isSubmitting,
    picker: { isOpen: isPickerOpen, open: openPicker, close: () => setIsPickerOpen(false) },
  };
}
