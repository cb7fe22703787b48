import { useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { isBlank } from '../../utils/orderFormValues';

const DRAFT_RECORD = { name: 'orderDraft', version: 1 };

/** Reads and writes the stored values of the order form. A write renders nothing again. */
export function useOrderDraft() {
  const { userStore } = useSession();
  return useMemo(
    () => ({
      readDraft: () => userStore.getValue(DRAFT_RECORD),
      saveDraft: (values) => userStore.setValue(DRAFT_RECORD, isBlank(values) ? null : values),
      clearDraft: () => userStore.setValue(DRAFT_RECORD, null),
    }),
    [userStore],
  );
}
