import { MINUTE_MS, parseText, TEXT_FIELDS } from '@naveta/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import { fetchAreaText, fetchPlaceAt, searchPlaces } from '../../services/api/places';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 250;
const AREA_DEBOUNCE_MS = 500;
const MIN_SEARCH_LENGTH = 2;

// The text is part of each key, so a late answer for earlier text never replaces a newer one.
const TYPING_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  staleTime: MINUTE_MS,
  gcTime: MINUTE_MS,
  meta: { persist: false },
};

function isSearchable(text) {
  return text.length >= MIN_SEARCH_LENGTH && !parseText(text, TEXT_FIELDS.addressText).error;
}

/** Searches as the user types. `isSettled` tells that `places` is the answer for the current text. */
export function usePlaceSearch(typedText, { near, precision } = {}) {
  const apiClient = useApiClient();
  const currentText = typedText.trim();
  const text = useDebouncedValue(currentText, SEARCH_DEBOUNCE_MS);
  const query = useQuery({
    ...TYPING_QUERY_OPTIONS,
    queryKey: ['places', 'search', text, near?.lat, near?.lng, precision],
    // Answering short text locally clears the previous results before the next search.
    queryFn: ({ signal }) =>
      isSearchable(text) ? searchPlaces(apiClient, { text, near, precision, signal }) : [],
  });
  if (!isSearchable(currentText)) return { places: [], isSettled: false, error: null };
  return {
    places: query.data ?? [],
    isSettled: text === currentText && !query.isPending && !query.isPlaceholderData,
    error: query.error,
  };
}

/** Returns the text that collectors will see for an address, or undefined while it is unknown. */
export function useAreaText(typedText, { lat, lng }) {
  const apiClient = useApiClient();
  const addressText = useDebouncedValue(typedText.trim(), AREA_DEBOUNCE_MS);
  const query = useQuery({
    ...TYPING_QUERY_OPTIONS,
    queryKey: ['places', 'area', addressText, lat, lng],
    queryFn: ({ signal }) => fetchAreaText(apiClient, { addressText, lat, lng, signal }),
    enabled: isSearchable(addressText),
  });
  const isOutdated = query.isPlaceholderData && !query.isFetching;
  return isOutdated ? undefined : query.data;
}

/** Returns `getAddressAt(point)`, which resolves with '' where the address cannot be looked up. */
export function useAddressLookup() {
  const apiClient = useApiClient();
  return async function getAddressAt(point) {
    const place = await fetchPlaceAt(apiClient, point).catch(() => null);
    return place?.label ?? '';
  };
}
