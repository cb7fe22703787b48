import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../context/ServicesContext';
import { deleteAddress, fetchAddresses, saveAddress } from '../../services/api/addresses';
import { useApiMutation } from '../useApiMutation';

const ADDRESSES_KEY = ['addresses'];

/** Returns the query of `{ addresses }`, oldest first. */
export function useSavedAddresses() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: ({ signal }) => fetchAddresses(apiClient, { signal }),
  });
}

function updateCachedAddresses(queryClient, update) {
  queryClient.setQueryData(ADDRESSES_KEY, (data) => data && { addresses: update(data.addresses) });
}

function upsertAddress(addresses, savedAddress) {
  if (!addresses.some(({ id }) => id === savedAddress.id)) return [...addresses, savedAddress];
  return addresses.map((address) => (address.id === savedAddress.id ? savedAddress : address));
}

/** Returns the mutation that replaces the address `id`, or creates one when given no `id`. */
export function useSaveAddress() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: saveAddress,
    invalidates: [ADDRESSES_KEY],
    onSuccess: (savedAddress) =>
      updateCachedAddresses(queryClient, (addresses) => upsertAddress(addresses, savedAddress)),
  });
}

export function useDeleteAddress() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: deleteAddress,
    invalidates: [ADDRESSES_KEY],
    onSuccess: (_body, { id }) =>
      updateCachedAddresses(queryClient, (addresses) =>
        addresses.filter((address) => address.id !== id),
      ),
  });
}
