import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { StaticMap } from '../map/StaticMap';
import { Column, Row, Text } from '../ui';
import { ReturnPointCard } from './ReturnPointCard';

/** Positions are rounded to about 100 m, so a shorter distance would be false precision. */
const MIN_SHOWN_LEG_KM = 0.1;

function listMarkers({ origin, stops, returnLeg }) {
  const toMarker = ({ lat, lng }, fields) => ({ lat, lng, ...fields });
  return [
    origin && toMarker(origin, { id: 'origin', kind: 'origin' }),
    ...stops.map(({ order }, index) =>
      toMarker(order, { id: `${order.id}/${index}`, kind: 'stop', label: String(index + 1) }),
    ),
    returnLeg && toMarker(returnLeg.returnPoint, { id: 'returnPoint', kind: 'returnPoint' }),
  ].filter(Boolean);
}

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
    <Row style={styles.leg}>
      <View style={styles.line} />
      {legKm !== null && (
        <Text flex variant="label" color="textSecondary">
          {formatLeg()}
        </Text>
      )}
    </Row>
  );
}

/** The map and the stops of `plan`. `renderStop({ number, order })` draws each stop's card. */
export function RunItinerary({ plan, renderStop, canNavigate = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { origin, stops, returnLeg } = plan;
  const markers = listMarkers(plan);
  return (
    <Column gap="none">
      <StaticMap
        label={t('door:run.map')}
        markers={markers}
        line={markers}
        height={180}
        style={styles.map}
      />
      {stops.map(({ order, legKm }, index) => (
        <Fragment key={order.id}>
          <Leg legKm={legKm} origin={index === 0 ? origin : null} />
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

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  map: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
  leg: { minHeight: 36 },
  // The margin centres the line under the stops' number discs.
  line: { width: 4, alignSelf: 'stretch', marginLeft: 33, backgroundColor: colors.brand },
  footnote: { paddingTop: spacing.md },
}));
