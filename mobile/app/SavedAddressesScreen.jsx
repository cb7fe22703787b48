import { MAX_SAVED_ADDRESSES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { SavedAddressCard } from '../components/addresses/SavedAddressCard';
import { QueryView, Screen } from '../components/common';
import { Button, EmptyState } from '../components/ui';
import { useSavedAddresses } from '../hooks/door/useSavedAddresses';

export default function SavedAddressesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSavedAddresses();
  const isFull = query.data?.addresses.length >= MAX_SAVED_ADDRESSES;
  return (
    <Screen
      title={t('door:addresses.title')}
      query={query}
      footer={
        <Button
          icon="plus"
          label={t('door:addresses.add')}
          disabledReason={isFull && t('errors:address_limit', { max: MAX_SAVED_ADDRESSES })}
          onPress={() => navigation.navigate('EditAddress')}
        />
      }
    >
      <QueryView
        query={query}
        isEmpty={({ addresses }) => addresses.length === 0}
        empty={
          <EmptyState
            icon="home-heart"
            title={t('door:addresses.emptyTitle')}
            message={t('door:addresses.emptyMessage')}
          />
        }
      >
        {({ addresses }) =>
          addresses.map((address) => <SavedAddressCard key={address.id} address={address} />)
        }
      </QueryView>
    </Screen>
  );
}
