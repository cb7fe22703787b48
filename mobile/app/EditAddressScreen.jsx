import { ADDRESS_LABEL_FIELD, DOOR_TEXT_FIELDS, parseText } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  ErrorNotice,
  OnlineButton,
  QueryView,
  Screen,
  TextField,
} from '../components/common';
import { DoorDetailsFields, PickupHoursField } from '../components/door';
import { AddressFields } from '../components/newOrder/AddressFields';
import { SwitchField } from '../components/newOrder/SwitchField';
import { Card, EmptyState, Section } from '../components/ui';
import { useAddressSubmit } from '../hooks/newOrder/useAddressSubmit';
import { useSaveAddress, useSavedAddresses } from '../hooks/door/useSavedAddresses';
import { toAddressValues } from '../utils/addressPin';
import { formatPhone } from '../utils/formatPhone';

const parseLabel = (text) => parseText(text, ADDRESS_LABEL_FIELD);

function toFormValues(address) {
  const doorDetails = address?.doorDetails ?? {};
  return {
    ...toAddressValues(address),
    label: address?.label ?? '',
    doorDetails: {
      ...Object.fromEntries(DOOR_TEXT_FIELDS.map((name) => [name, doorDetails[name] ?? ''])),
      phone: formatPhone(doorDetails.phone ?? ''),
    },
    pickupHours: address?.pickupHours ?? null,
    stairsWithoutLift: address?.stairsWithoutLift ?? false,
  };
}

/** Edits `address`, or a new one if it is undefined. */
function AddressForm({ address }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useSaveAddress();
  const form = useForm({ defaultValues: toFormValues(address) });
  const { control, formState } = form;
  const { submit, isLocating, picker } = useAddressSubmit(form, ({ pin, ...fields }, position) =>
    saving.mutate({ id: address?.id, ...fields, ...position }),
  );

  // An effect, so that DiscardGuard is already off when the screen closes.
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  return (
    <Screen
      title={address ? t('door:addresses.editTitle') : t('door:addresses.newTitle')}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <OnlineButton
            label={t('common:actions.save')}
            loading={isLocating || saving.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <AddressFields form={form} picker={picker} />
      </Card>
      <Section title={t('door:addresses.optional')}>
        <Card>
          <TextField
            control={control}
            name="label"
            label={t('door:addresses.label')}
            hint={t('door:addresses.labelHint')}
            parse={parseLabel}
          />
        </Card>
        <Card title={t('door:details.title')}>
          <DoorDetailsFields control={control} />
          <SwitchField
            control={control}
            name="stairsWithoutLift"
            title={t('door:hints.stairsWithoutLift')}
          />
        </Card>
        <Card>
          <PickupHoursField control={control} />
        </Card>
      </Section>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !saving.isSuccess} />
    </Screen>
  );
}

export default function EditAddressScreen({ route }) {
  const { t } = useTranslation();
  const query = useSavedAddresses();
  const addressId = route.params?.addressId;
  const address = query.data?.addresses.find(({ id }) => id === addressId);
  if (address || !addressId) return <AddressForm key={addressId} address={address} />;

  return (
    <Screen title={t('door:addresses.editTitle')} query={query}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="home-off-outline"
            tone="neutral"
            title={t('errors:address_not_found')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
