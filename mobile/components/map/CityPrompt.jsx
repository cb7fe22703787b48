import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Screen } from '../common';
import { ClaimsStrip } from '../orders/ClaimsStrip';
import { Card, Column, EmptyState, LeadingTile, Row, Text } from '../ui';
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
      <ClaimsStrip style={styles.claims} />
      <Card>
        <Row>
          <LeadingTile icon="city-variant-outline" />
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

const styles = StyleSheet.create({
  claims: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
