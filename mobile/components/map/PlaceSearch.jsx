import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceSearch } from '../../hooks/map/usePlaces';
import { ErrorNotice } from '../common';
import { Column, Input, Notice } from '../ui';
import { PlaceSuggestions } from './PlaceSuggestions';

const MAX_RESULT_COUNT = 5;

function SearchResults({ search: { places, isSettled, error }, onSelect }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="warning" icon="wifi-off" message={t('map:places.offline')} />;
  if (error) return <ErrorNotice error={error} />;
  if (isSettled && places.length === 0) {
    return <Notice role="status" tone="neutral" message={t('map:places.noMatch')} />;
  }
  return <PlaceSuggestions places={places.slice(0, MAX_RESULT_COUNT)} onSelect={onSelect} />;
}

/** A search field with its results. `children` show while it is blank. Other props go to Input. */
export function PlaceSearch({ near, precision, onSelect, children, ...inputProps }) {
  const [text, setText] = useState('');
  const search = usePlaceSearch(text, { near, precision });

  function selectPlace(place) {
    Keyboard.dismiss();
    setText('');
    onSelect(place);
  }

  function selectBestMatch() {
    if (search.isSettled && search.places.length > 0) selectPlace(search.places[0]);
  }

  return (
    <Column gap="sm">
      <Input
        icon="magnify"
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectBestMatch}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {text.trim() === '' ? children : <SearchResults search={search} onSelect={selectPlace} />}
    </Column>
  );
}
