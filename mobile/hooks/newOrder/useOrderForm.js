import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { BLANK_ORDER_VALUES, buildOrderBody, toHomeValues } from '../../utils/orderFormValues';
import { useAddressSubmit } from './useAddressSubmit';
import { useCreateOrder } from './useCreateOrder';
import { useOrderDraft } from './useOrderDraft';

/** The state of the order form. Every edit is stored as the draft. */
export function useOrderForm({ initialValues, onPosted }) {
  const { saveDraft, clearDraft } = useOrderDraft();
  const form = useForm({ defaultValues: initialValues });
  const creation = useCreateOrder();
  const { submit, isLocating, picker } = useAddressSubmit(form, (values, pin) =>
    creation.mutate(buildOrderBody(values, pin), { onSuccess: onPosted }),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // An event without a field name comes from mounting or resetting, and not from an edit.
        callback: ({ name, values }) => name && saveDraft(values),
      }),
    [form, saveDraft],
  );

  function applySavedAddress(address) {
    const values = { ...form.getValues(), ...toHomeValues(address), shouldSaveAddress: false };
    form.reset(values);
    saveDraft(values);
  }

  function clearForm() {
    form.reset(BLANK_ORDER_VALUES);
    clearDraft();
  }

  return {
    form,
    picker,
    submit,
    isBusy: isLocating || creation.isPending || creation.isSuccess,
    error: creation.error,
    applySavedAddress,
    clearForm,
  };
}
