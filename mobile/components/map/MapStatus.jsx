import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../styles';
import { ErrorNotice } from '../common';
import { Column, FadeIn, Icon, Row, Text } from '../ui';
import { MapPill, MAX_CONTROL_FONT_SCALE } from './MapPill';

/** Returns the props of an EmptyState for a `search` without results. */
export function describeEmptySearch(search, t) {
  if (search.activeFilterCount === 0) {
    return {
      icon: 'map-search-outline',
      title: t('map:empty.title'),
      message: t('map:empty.message'),
    };
  }
  return {
    icon: 'filter-variant-remove',
    title: t('map:empty.filtered'),
    action: { label: t('map:filters.clear'), onPress: search.clearFilters },
  };
}

function MapMessage({ icon, title, action }) {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" style={styles.centered}>
      <Row accessible role="status" gap="sm" style={[styles.raised, styles.message]}>
        <Icon name={icon} size={20} />
        <Text variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
          {title}
        </Text>
      </Row>
      {action && <MapPill filled icon="close" {...action} />}
    </Column>
  );
}

/** Floats at the top of the map: "Search this area", or the reason why there are no pins. */
export function MapStatus({ search, proposedArea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, error, refetch } = search.query;

  if (isOnline && proposedArea) {
    return (
      <FadeIn distance={-8} style={styles.centered}>
        <MapPill
          filled
          icon="magnify"
          label={t('map:searchArea')}
          onPress={() => search.setMovedArea(proposedArea)}
        />
      </FadeIn>
    );
  }
  if (isOnline && error)
    return <ErrorNotice error={error} onRetry={refetch} style={styles.raised} />;
  if (!data && !isOnline) return <MapMessage icon="wifi-off" title={t('common:offline.message')} />;
  if (!data) return <MapMessage icon="radar" title={t('map:results.loading')} />;
  if (data.pages[0].orders.length === 0) return <MapMessage {...describeEmptySearch(search, t)} />;
  return null;
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  centered: { alignSelf: 'center', maxWidth: '100%' },
  raised: { boxShadow: shadows.medium },
  message: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
}));
