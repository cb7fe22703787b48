import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, QueryView, Screen } from '../components/common';
import { OrderForm } from '../components/newOrder/OrderForm';
import { useOrder } from '../hooks/orders/useOrder';
import { useOrderDraft } from '../hooks/newOrder/useOrderDraft';
import { useSavedAddresses } from '../hooks/door/useSavedAddresses';
import { BLANK_ORDER_VALUES, toHomeValues, toRepeatValues } from '../utils/orderFormValues';

/** Opens the form with `prefilledValues`, if any. It asks before they replace a stored draft. */
function DraftOrPrefilledForm({ prefilledValues }) {
  const { t } = useTranslation();
  const { readDraft, clearDraft } = useOrderDraft();
  const [draft, setDraft] = useState(readDraft);
  const [isAsking, setIsAsking] = useState(Boolean(draft && prefilledValues));

  function replaceDraft() {
    clearDraft();
    setDraft(null);
    setIsAsking(false);
  }

  return (
    <>
      {draft && <OrderForm isDraft initialValues={draft} />}
      {!draft && <OrderForm initialValues={prefilledValues ?? BLANK_ORDER_VALUES} />}
      <ConfirmDialog
        visible={isAsking}
        icon="file-replace-outline"
        title={t('map:draft.replace.title')}
        message={t('map:draft.replace.message')}
        confirmLabel={t('map:draft.replace.confirm')}
        cancelLabel={t('map:draft.replace.cancel')}
        onConfirm={replaceDraft}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

function PendingScreen({ query }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:tabs.NewOrder')}>
      <QueryView query={query} />
    </Screen>
  );
}

function RepeatedOrderForm({ orderId }) {
  const query = useOrder(orderId);
  if (!query.data) return <PendingScreen query={query} />;
  const isOwnOrder = query.data.role === 'recycler';
  return <DraftOrPrefilledForm prefilledValues={isOwnOrder ? toRepeatValues(query.data) : null} />;
}

function SavedAddressForm({ addressId }) {
  const query = useSavedAddresses();
  if (!query.data) return <PendingScreen query={query} />;
  const address = query.data.addresses.find(({ id }) => id === addressId);
  const prefilledValues = address && { ...BLANK_ORDER_VALUES, ...toHomeValues(address) };
  return <DraftOrPrefilledForm prefilledValues={prefilledValues} />;
}

export default function NewOrderScreen({ route }) {
  const { repeatOrderId, savedAddressId } = route.params ?? {};
  if (repeatOrderId) return <RepeatedOrderForm key={repeatOrderId} orderId={repeatOrderId} />;
  if (savedAddressId) return <SavedAddressForm key={savedAddressId} addressId={savedAddressId} />;
  return <DraftOrPrefilledForm />;
}
