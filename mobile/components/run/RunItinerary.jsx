import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Column, Row, Text } from '../ui';
import { ReturnPointCard } from './ReturnPointCard';

/** Positions are rounded to about 100 m, so a shorter distance would be false precision. */
const MIN_SHOWN_LEG_KM = 0.1;

/** The line between two cards. The first leg also names its `origin`. */
function Leg({ legKm, origin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();

  function formatLeg() {
    const distance = legKm < MIN_SHOWN_LEG_KM ? t('door:run.leg.short') : formatDistance(legKm);
    if (!origin) return distance;
    if (!origin.cityName) return t('door:run.leg.fromYou', { distance });
    return t('door:run.leg.fromCity', { distance, cityName: origin.cityName });
  }

  return (
    <Row align={origin ? 'flex-start' : 'center'} style={styles.leg}>
      <View style={styles.rail}>
        {origin && <View style={styles.originDot} />}
        <View style={styles.line} />
      </View>
      <Text flex variant="label" color="textSecondary">
        {formatLeg()}
      </Text>
    </Row>
  );
}

/** The stops of `plan`. `renderStop({ number, order })` draws each stop's card. */
export function RunItinerary({ plan, renderStop, canNavigate = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { origin, stops, returnLeg } = plan;
  return (
    <Column gap="none">
      {stops.map(({ order, legKm }, index) => (
        <Fragment key={order.id}>
          {legKm !== null && <Leg legKm={legKm} origin={index === 0 ? origin : null} />}
          {renderStop({ number: index + 1, order })}
        </Fragment>
      ))}
      {returnLeg && (
        <>
          <Leg legKm={returnLeg.legKm} />
          <ReturnPointCard returnPoint={returnLeg.returnPoint} canNavigate={canNavigate} />
        </>
      )}
      <Text variant="small" color="textSecondary" align="center" style={styles.footnote}>
        {t('door:run.footnote')}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  leg: { minHeight: 36 },
  // As wide as the stops' number discs, and right under them.
  rail: { width: 36, alignSelf: 'stretch', alignItems: 'center', marginLeft: spacing.lg + 1 },
  originDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 5,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
  line: { flex: 1, width: 4, backgroundColor: colors.brand },
  footnote: { paddingTop: spacing.md },
}));
