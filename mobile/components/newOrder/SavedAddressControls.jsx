import { MAX_SAVED_ADDRESSES } from '@naveta/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../hooks/door/useSavedAddresses';
import { ChoiceChips, Column, Divider, Text } from '../ui';
import { SwitchField } from './SwitchField';

function useAddressChoice(control) {
  const addresses = useSavedAddresses().data?.addresses ?? [];
  const addressText = useWatch({ control, name: 'addressText' }).trim();
  const chosenAddress = addresses.find((address) => address.addressText.trim() === addressText);
  return { addresses, addressText, chosenAddress };
}

export function SavedAddressChips({ control, onSelect }) {
  const { t } = useTranslation();
  const { addresses, chosenAddress } = useAddressChoice(control);
  if (addresses.length === 0) return null;
  const options = addresses.map(({ id, label, addressText }) => ({
    value: id,
    icon: 'home-outline',
    label: label ?? addressText.split(',')[0],
  }));
  return (
    <Column gap="sm">
      <Text variant="label">{t('map:form.saved.label')}</Text>
      <ChoiceChips
        label={t('map:form.saved.label')}
        options={options}
        value={chosenAddress?.id}
        onChange={(id) => onSelect(addresses.find((address) => address.id === id))}
      />
    </Column>
  );
}

/** Offers to save a new address, while the user has room for one. */
export function SaveAddressSwitch({ control }) {
  const { t } = useTranslation();
  const { addresses, addressText, chosenAddress } = useAddressChoice(control);
  if (addressText === '' || chosenAddress || addresses.length >= MAX_SAVED_ADDRESSES) return null;
  return (
    <>
      <Divider />
      <SwitchField control={control} name="shouldSaveAddress" title={t('map:form.saved.save')} />
    </>
  );
}
