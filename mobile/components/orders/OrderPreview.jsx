import {
  calculateAvailable,
  calculateCost,
  calculateDistanceKm,
  calculateProfit,
  canTransition,
  CLAIM_TIMEOUT_MS,
  CONTAINER_DEPOSIT_BANI,
  HOUR_MS,
} from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { isOrderUnavailable, useClaimOrder } from '../../hooks/orders/useClaimOrder';
import { useCollectorOrigin } from '../../hooks/map/useCollectorOrigin';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Screen, StatusChip } from '../common';
import { OrderHints, SafetyActions } from '../door';
import { IconLine } from '../door/IconLine';
import { StaticMap } from '../map/StaticMap';
import { Card, Column, Notice, Row, StatGrid, StatTile, Text } from '../ui';
import { ClaimFooter } from './ClaimFooter';
import { OrderAge } from './RelativeTime';
import { UnavailableOrder } from './UnavailableOrder';

function PreviewFigures({ order }) {
  const { t } = useTranslation();
  const { formatBottles, formatMoney } = useFormatters();
  const { origin } = useCollectorOrigin();
  const distanceKm = origin ? calculateDistanceKm(origin, order) : order.distanceKm;
  return (
    <>
      <Column gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="display" color="onHeader">
            {formatBottles(order.declaredCount)}
          </Text>
          <Row>
            <StatusChip status={order.status} />
          </Row>
        </Row>
        <Text variant="bodyStrong" color="onHeader">
          {order.areaText}
        </Text>
        <Row wrap gap="none">
          {distanceKm !== null && (
            <Text variant="caption" color="onHeaderSecondary">
              {`${t('orders:preview.distance', { distanceKm })} · `}
            </Text>
          )}
          <OrderAge order={order} color="onHeaderSecondary" />
        </Row>
      </Column>
      <StatGrid>
        <StatTile
          onHeader
          testID="order-cost"
          label={t('orders:figures.cost')}
          value={formatMoney(calculateCost(order.declaredCount))}
        />
        <StatTile
          onHeader
          testID="order-profit"
          label={t('orders:figures.gain.collector')}
          value={formatMoney(calculateProfit(order.declaredCount))}
        />
      </StatGrid>
    </>
  );
}

function AreaMap({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { origin } = useCollectorOrigin();
  const markers = [{ id: order.id, kind: 'area', lat: order.lat, lng: order.lng }];
  // A typed city is not where the collector stands.
  if (origin && !origin.cityName) markers.push({ id: 'origin', kind: 'origin', ...origin });
  return (
    <StaticMap
      height={180}
      maxZoom={15}
      label={t('orders:preview.map')}
      markers={markers}
      style={styles.map}
    />
  );
}

function TermsCard({ order: { declaredCount } }) {
  const { t } = useTranslation();
  const availableBani = calculateAvailable(useSession().user);
  const returnBani = declaredCount * CONTAINER_DEPOSIT_BANI;
  return (
    <Card title={t('orders:preview.terms.title')}>
      <IconLine icon="map-marker-outline">
        {t('orders:preview.terms.address', { hours: CLAIM_TIMEOUT_MS / HOUR_MS })}
      </IconLine>
      <IconLine icon="lock-outline">
        {t('orders:preview.terms.reserve', { availableBani })}
      </IconLine>
      <IconLine icon="store-outline">{t('orders:preview.terms.estimate', { returnBani })}</IconLine>
    </Card>
  );
}

/** An open order as a collector sees it before a claim. */
export function OrderPreview({ order, query, hasClaimEnded }) {
  const { t } = useTranslation();
  const claim = useClaimOrder();
  if (isOrderUnavailable(claim.error)) return <UnavailableOrder code={claim.error.code} />;
  if (!claim.isPending && (query.isUnavailable || !canTransition(order, 'claim'))) {
    return <UnavailableOrder code={hasClaimEnded ? 'claim_ended' : 'order_not_found'} />;
  }
  return (
    <Screen
      title={t('orders:title')}
      query={query}
      headerContent={<PreviewFigures order={order} />}
      footer={<ClaimFooter order={order} claim={claim} />}
    >
      {hasClaimEnded && (
        <Notice
          role="alert"
          tone="warning"
          title={t('errors:claim_ended')}
          message={t('orders:unavailable.claim_ended')}
        />
      )}
      <OrderHints order={order} />
      <AreaMap order={order} />
      <TermsCard order={order} />
      <SafetyActions order={order} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  map: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
}));
