import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../styles';
import { StaticMap } from '../map/StaticMap';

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

export function RunMap({ plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const markers = listMarkers(plan);
  return (
    <StaticMap
      label={t('door:run.map')}
      markers={markers}
      line={markers}
      height={220}
      style={styles.map}
    />
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  map: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
}));
