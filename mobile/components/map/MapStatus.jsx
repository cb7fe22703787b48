import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../styles';
import { ErrorNotice } from '../common';
import { FadeIn, Notice } from '../ui';
import { MapPill } from './MapPill';

/** Returns the props of an EmptyState or a Notice for a `search` without results. */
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

/** Floats at the top of the map: "Search this area", or the reason why there are no pins. */
export function MapStatus({ search, proposedArea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, error, refetch } = search.query;

  if (!isOnline && !data) {
    return (
      <Notice
        tone="neutral"
        icon="wifi-off"
        message={t('common:offline.message')}
        style={[styles.raised, styles.card]}
      />
    );
  }
  if (isOnline && proposedArea) {
    return (
      <FadeIn distance={-8} style={styles.button}>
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
  if (data?.pages[0].orders.length === 0) {
    return (
      <Notice
        tone="neutral"
        {...describeEmptySearch(search, t)}
        style={[styles.raised, styles.card]}
      />
    );
  }
  return null;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  raised: { boxShadow: shadows.medium },
  card: { backgroundColor: colors.card },
  button: { alignSelf: 'center' },
}));
