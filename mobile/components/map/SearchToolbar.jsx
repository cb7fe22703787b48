import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { useScreenInsets } from '../common';
import { IconButton, Row } from '../ui';
import { MapPill } from './MapPill';

export const TOOLBAR_HEIGHT = spacing.md + MIN_TOUCH_SIZE + spacing.sm;

/** The place being searched, the filters, and the switch between map and list. */
export function SearchToolbar({ origin, search, onChangePlace, onOpenFilters }) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const { isListView, activeFilterCount: count } = search;
  const originName = origin.cityName ?? t('map:toolbar.nearYou');
  const placeName = search.isAreaMoved ? t('map:toolbar.mapArea') : originName;
  const otherView = isListView ? 'map' : 'list';

  return (
    <Row gap="sm" style={[styles.toolbar, { marginTop: insets.top }]}>
      <MapPill
        icon="magnify"
        label={placeName}
        aria-label={t('map:toolbar.changePlace', { placeName })}
        onPress={onChangePlace}
        style={styles.place}
      />
      <IconButton
        variant="raised"
        icon="tune-variant"
        label={count > 0 ? t('map:filters.active', { count }) : t('map:filters.title')}
        badgeCount={count}
        onPress={onOpenFilters}
      />
      <MapPill
        icon={isListView ? 'map-outline' : 'format-list-bulleted'}
        label={t(`map:views.${otherView}.name`)}
        aria-label={t(`map:views.${otherView}.show`)}
        onPress={search.toggleView}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    zIndex: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  place: { flex: 1 },
});
