import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { createOrder } from '../../services/api/openOrders';
import { storeOrder } from '../orders/orderCache';
import { useApiMutation } from '../useApiMutation';
import { useOrderDraft } from './useOrderDraft';
import { useSaveAddress } from '../door/useSavedAddresses';

/** Returns the mutation that posts an order, clears the draft, and saves the address if it says so. */
export function useCreateOrder() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const addressSaving = useSaveAddress();
  const { readDraft, clearDraft } = useOrderDraft();

  function saveAddress(body) {
    addressSaving
      .mutateAsync(body)
      .catch(() => showToast({ tone: 'warning', message: t('map:form.saved.failed') }));
  }

  return useApiMutation({
    request: createOrder,
    persistKeysAs: 'order',
    // This also runs if the user leaves the form before the answer arrives.
    onSuccess(order, body) {
      if (readDraft()?.shouldSaveAddress) saveAddress(body);
      clearDraft();
      return storeOrder(queryClient, order);
    },
  });
}
