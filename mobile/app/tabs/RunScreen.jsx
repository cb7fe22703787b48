import { HOUR_MS, MAX_CLAIMED_ORDERS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OwnOrderCard } from '../../components/orders/OwnOrderCard';
import { OnlineButton, QueryView, Screen } from '../../components/common';
import { ClaimedStop } from '../../components/run/ClaimedStop';
import { ReturnPointCard } from '../../components/run/ReturnPointCard';
import { RunInvitation } from '../../components/run/RunInvitation';
import { RunItinerary } from '../../components/run/RunItinerary';
import { RunMap } from '../../components/run/RunMap';
import { RunSummary } from '../../components/run/RunSummary';
import { Section } from '../../components/ui';
import { useCollectorLocation } from '../../hooks/map/useCollectorLocation';
import { selectClaims, useMyOrders } from '../../hooks/orders/useMyOrders';
import { useNow } from '../../hooks/useNow';
import { useReturnPoint, useRunPlan } from '../../hooks/door/useRun';

/** For this long after a pickup, the collector is assumed to still have the bottles. */
const RECENT_PICKUP_MS = 3 * HOUR_MS;

const isRecentPickup = (order, now) => now - Date.parse(order.pickedUpAt) < RECENT_PICKUP_MS;

/** The pickups that are recent or not yet settled, the latest first. */
function selectPickups(orders = [], now) {
  return orders
    .filter(({ role, pickedUpAt }) => role === 'collector' && pickedUpAt)
    .filter((order) => !order.endedAt || isRecentPickup(order, now))
    .sort((first, second) => Date.parse(second.pickedUpAt) - Date.parse(first.pickedUpAt));
}

function ActiveRun({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RunItinerary canNavigate plan={plan} renderStop={(stop) => <ClaimedStop {...stop} />} />
      {plan.stops.length < MAX_CLAIMED_ORDERS && (
        <OnlineButton
          variant="secondary"
          icon="map-marker-plus-outline"
          label={t('door:run.suggestMore')}
          onPress={() => navigation.navigate('SuggestedRun')}
        />
      )}
      <RunMap plan={plan} />
    </>
  );
}

/** No stop is left. After a `recentPickup`, the way to the return point remains. */
function IdleRun({ recentPickup }) {
  const returnPoint = useReturnPoint(recentPickup);
  return (
    <>
      {returnPoint && <ReturnPointCard canNavigate returnPoint={returnPoint} />}
      <RunInvitation />
    </>
  );
}

export default function RunScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useMyOrders();
  const { origin } = useCollectorLocation({ canPrompt: false });
  const plan = useRunPlan(origin, selectClaims(query.data?.orders));
  const pickups = selectPickups(query.data?.orders, now);
  const recentPickup = pickups.find((order) => isRecentPickup(order, now));
  const hasStops = plan.stops.length > 0;

  return (
    <Screen
      title={t('door:run.title')}
      query={query}
      headerContent={hasStops && <RunSummary plan={plan} />}
    >
      <QueryView query={query}>
        {() => (hasStops ? <ActiveRun plan={plan} /> : <IdleRun recentPickup={recentPickup} />)}
      </QueryView>
      {pickups.length > 0 && (
        <Section title={t('door:run.pickups')}>
          {pickups.map((order) => (
            <OwnOrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
