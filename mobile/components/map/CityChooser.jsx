import { useTranslation } from 'react-i18next';
import { Button, ChoiceChip, Column, Divider, Row } from '../ui';
import { LocationFailureNotice } from './LocationFailureNotice';
import { PlaceSearch } from './PlaceSearch';

/** Shortcuts that also work without a connection. */
const LARGEST_CITIES = [
  { label: 'București', lat: 44.432, lng: 26.106 },
  { label: 'Cluj-Napoca', lat: 46.77, lng: 23.59 },
  { label: 'Iași', lat: 47.162, lng: 27.589 },
  { label: 'Timișoara', lat: 45.754, lng: 21.226 },
  { label: 'Brașov', lat: 45.652, lng: 25.61 },
  { label: 'Constanța', lat: 44.18, lng: 28.634 },
];

/** Sets the origin of `location` to a city or the device position, then calls `onChosen`. */
export function CityChooser({ location, onChosen }) {
  const { t } = useTranslation();

  function chooseCity(place) {
    location.chooseCity(place);
    onChosen?.();
  }

  async function chooseDevicePosition() {
    if (await location.requestDevicePosition()) onChosen?.();
  }

  return (
    <Column gap="lg">
      <PlaceSearch
        hideLabel
        label={t('map:city.field')}
        placeholder={t('map:city.field')}
        precision="locality"
        near={location.origin}
        onSelect={chooseCity}
      >
        <Row wrap gap="sm">
          {LARGEST_CITIES.map((city) => (
            <ChoiceChip key={city.label} label={city.label} onPress={() => chooseCity(city)} />
          ))}
        </Row>
      </PlaceSearch>
      <Divider />
      <Column gap="sm">
        <LocationFailureNotice failure={location.failure} />
        <Button
          compact
          variant="secondary"
          icon="crosshairs-gps"
          label={t('map:location.use')}
          loading={location.isLocating}
          onPress={chooseDevicePosition}
        />
      </Column>
    </Column>
  );
}
