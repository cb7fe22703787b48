import { MAX_OPEN_ORDERS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMyOrders } from '../../hooks/orders/useMyOrders';
import { useOrderForm } from '../../hooks/newOrder/useOrderForm';
import { spacing } from '../../styles';
import { ConfirmDialog, ErrorNotice, OnlineButton, Screen } from '../common';
import { HEADER_OVERLAP } from '../common/HeaderGradient';
import { PlacesCredit } from '../map/PlaceSuggestions';
import { Card, Notice } from '../ui';
import { AddressFields } from './AddressFields';
import { CountCard } from './CountCard';
import { OptionalDetails } from './OptionalDetails';
import { SaveAddressSwitch, SavedAddressChips } from './SavedAddressControls';

function DraftNotice({ onDiscard }) {
  const { t } = useTranslation();
  const [step, setStep] = useState('restored');
  if (step === 'discarded') return null;

  function discardDraft() {
    setStep('discarded');
    onDiscard();
  }

  return (
    <>
      <Notice
        icon="file-edit-outline"
        message={t('map:draft.restored')}
        action={{ label: t('map:draft.startOver'), onPress: () => setStep('confirming') }}
      />
      <ConfirmDialog
        destructive
        visible={step === 'confirming'}
        icon="file-remove-outline"
        title={t('common:discard.title')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={discardDraft}
        onCancel={() => setStep('restored')}
      />
    </>
  );
}

function SubmitButton({ isBusy, onPress }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const orders = useMyOrders().data?.orders ?? [];
  const isAtLimit = orders.filter((order) => order.status === 'open').length >= MAX_OPEN_ORDERS;
  const limitError = { code: 'open_order_limit', details: { max: MAX_OPEN_ORDERS } };
  return (
    <OnlineButton
      label={t('map:form.submit')}
      loading={isBusy}
      disabledReason={isAtLimit && !isBusy ? getErrorMessage(limitError) : undefined}
      offlineReason={t('map:form.offline')}
      onPress={onPress}
    />
  );
}

/** The New order screen's content. `isDraft` tells that `initialValues` were typed earlier. */
export function OrderForm({ initialValues, isDraft = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const cardOffsetRef = useRef(0);
  const fieldOffsetRef = useRef(0);
  const { form, picker, submit, isBusy, error, applySavedAddress, clearForm } = useOrderForm({
    initialValues,
    onPosted: (order) => navigation.replace('Order', { orderId: order.id }),
  });

  /** Makes room for the suggestions between the field and the keyboard. */
  function scrollToAddress() {
    const addressOffset = cardOffsetRef.current + fieldOffsetRef.current;
    scrollRef.current.scrollTo({ y: addressOffset - HEADER_OVERLAP - spacing.md });
  }

  const recordOffset = (offsetRef) => (event) => {
    offsetRef.current = event.nativeEvent.layout.y;
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <SubmitButton isBusy={isBusy} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('common:tabs.NewOrder')} scrollRef={scrollRef} footer={footer}>
      {isDraft && <DraftNotice onDiscard={clearForm} />}
      <CountCard control={form.control} />
      <Card onLayout={recordOffset(cardOffsetRef)}>
        <SavedAddressChips control={form.control} onSelect={applySavedAddress} />
        <View onLayout={recordOffset(fieldOffsetRef)}>
          <AddressFields form={form} picker={picker} onType={scrollToAddress} />
        </View>
        <SaveAddressSwitch control={form.control} />
      </Card>
      <OptionalDetails control={form.control} />
      <PlacesCredit />
    </Screen>
  );
}
