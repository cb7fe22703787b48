import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../common';
import { Card, Column, EmptyState, IconTile, Row, Text } from '../ui';
import { CityChooser } from './CityChooser';
import { PlacesCredit } from './PlaceSuggestions';

/** Stands in for the map until there is an origin. It is not modal, so the other tabs stay usable. */
export function CityPrompt({ location }) {
  const { t } = useTranslation();
  const [hasSkippedWait, setHasSkippedWait] = useState(false);

  if (!location.failure && !hasSkippedWait) {
    const action = {
      variant: 'secondary',
      label: t('map:city.choose'),
      onPress: () => setHasSkippedWait(true),
    };
    return (
      <Screen title={t('common:tabs.Map')}>
        <EmptyState
          icon="crosshairs-gps"
          title={t('map:location.locating')}
          message={t('map:location.purpose')}
          action={action}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('common:tabs.Map')}>
      <Card>
        <Row>
          <IconTile icon="city-variant-outline" />
          <Column flex gap="none">
            <Text role="heading" variant="heading">
              {t('map:city.question')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('map:city.purpose')}
            </Text>
          </Column>
        </Row>
        <CityChooser location={location} />
      </Card>
      <PlacesCredit />
    </Screen>
  );
}
