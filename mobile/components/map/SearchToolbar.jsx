import { useTranslation } from 'react-i18next';
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '../../styles';
import { useScreenInsets } from '../common';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';

export const TOOLBAR_HEIGHT = spacing.md + MIN_TOUCH_SIZE + spacing.sm;

const MAX_FONT_SCALE = 1.3;

/** The place being searched, the filters, and the switch between map and list. */
export function SearchToolbar({ origin, search, onChangePlace, onOpenFilters }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const { isListView, activeFilterCount: count } = search;
  const originName = origin.cityName ?? t('map:toolbar.nearYou');
  const placeName = search.isAreaMoved ? t('map:toolbar.mapArea') : originName;
  const otherView = isListView ? 'map' : 'list';

  return (
    <Row gap="sm" style={[styles.toolbar, { marginTop: insets.top }]}>
      <Touchable
        aria-label={t('map:toolbar.changePlace', { placeName })}
        onPress={onChangePlace}
        style={[styles.pill, styles.place]}
      >
        <Icon name="magnify" size={20} color="primary" />
        <Text flex variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {placeName}
        </Text>
      </Touchable>
      <IconButton
        variant="raised"
        icon="tune-variant"
        label={count > 0 ? t('map:filters.active', { count }) : t('map:filters.title')}
        badgeCount={count}
        onPress={onOpenFilters}
      />
      <Touchable
        aria-label={t(`map:views.${otherView}.show`)}
        onPress={search.toggleView}
        style={styles.pill}
      >
        <Icon
          name={isListView ? 'map-outline' : 'format-list-bulleted'}
          size={20}
          color="primary"
        />
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`map:views.${otherView}.name`)}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  toolbar: {
    zIndex: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  place: { flex: 1 },
}));
