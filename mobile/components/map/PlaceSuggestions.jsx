import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radii, spacing } from '../../styles';
import { Column, LeadingTile, ListCard, Row, Text } from '../ui';

const PRECISION_ICONS = {
  house: 'home-outline',
  street: 'road-variant',
  locality: 'city-variant-outline',
};

function SuggestionRow({ place, onSelect }) {
  const [name, ...contextParts] = place.label.split(', ');
  return (
    <TouchableRipple role="button" aria-label={place.label} onPress={() => onSelect(place)}>
      <Row style={styles.row}>
        <LeadingTile round size={34} icon={PRECISION_ICONS[place.precision]} />
        <Column flex gap="none">
          <Text variant="bodyStrong">{name}</Text>
          {contextParts.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {contextParts.join(', ')}
            </Text>
          )}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

export function PlaceSuggestions({ places, onSelect }) {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <ListCard role="group" aria-label={t('map:places.suggestions')} style={styles.list}>
      {places.map((place) => (
        <SuggestionRow
          key={[place.label, place.lat, place.lng].join()}
          place={place}
          onSelect={onSelect}
        />
      ))}
    </ListCard>
  );
}

export function PlacesCredit() {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="textSecondary" align="center">
      {t('map:places.credit')}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radii.md },
  row: { minHeight: 52, paddingHorizontal: spacing.md, paddingVertical: 6 },
});
