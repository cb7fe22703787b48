import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { CityChooser } from '../../components/map/CityChooser';
import { CityPrompt } from '../../components/map/CityPrompt';
import { CollectorMap } from '../../components/map/CollectorMap';
import { FilterSheet } from '../../components/map/FilterSheet';
import { NearbyList } from '../../components/map/NearbyList';
import { SearchToolbar } from '../../components/map/SearchToolbar';
import { BottomSheet } from '../../components/ui';
import { useCollectorLocation } from '../../hooks/map/useCollectorLocation';
import { useOrderSearch } from '../../hooks/map/useOrderSearch';

function describeResults(query, t) {
  if (!query.data || query.isPlaceholderData) return t('map:results.unknown');
  const count = query.data.pages.reduce((total, page) => total + page.orders.length, 0);
  if (query.hasNextPage) return t('map:results.moreThan', { loadedCount: count });
  return t('map:results.exact', { count });
}

function OrderSearchScreen({ location }) {
  const { t } = useTranslation();
  const search = useOrderSearch(location.origin);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { data, dataUpdatedAt, isPlaceholderData } = search.query;

  function handleOriginChosen() {
    closeSheet();
    search.returnToOrigin();
  }

  return (
    <Screen
      scroll={false}
      title={t('common:tabs.Map')}
      subtitle={describeResults(search.query, t)}
      query={{ dataUpdatedAt: isPlaceholderData ? data.updatedAt : dataUpdatedAt }}
    >
      <SearchToolbar
        origin={location.origin}
        search={search}
        onChangePlace={() => setOpenSheet('city')}
        onOpenFilters={() => setOpenSheet('filters')}
      />
      {search.isListView ? (
        <NearbyList search={search} />
      ) : (
        <CollectorMap location={location} search={search} />
      )}
      <FilterSheet visible={openSheet === 'filters'} search={search} onClose={closeSheet} />
      <BottomSheet visible={openSheet === 'city'} title={t('map:city.choose')} onClose={closeSheet}>
        <CityChooser location={location} onChosen={handleOriginChosen} />
      </BottomSheet>
    </Screen>
  );
}

export default function MapScreen() {
  const location = useCollectorLocation();
  return location.origin ? (
    <OrderSearchScreen location={location} />
  ) : (
    <CityPrompt location={location} />
  );
}
