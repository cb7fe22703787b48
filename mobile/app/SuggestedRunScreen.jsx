import { calculateCost, MAX_SKIPPED_ORDERS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, OnlineButton, QueryView, Screen } from '../components/common';
import { NoSuggestion } from '../components/run/NoSuggestion';
import { RunItinerary } from '../components/run/RunItinerary';
import { RunMap } from '../components/run/RunMap';
import { RunSummary } from '../components/run/RunSummary';
import { SuggestedStop } from '../components/run/SuggestedStop';
import { Button, Notice, Text } from '../components/ui';
import { useShowToast } from '../context/ToastContext';
import { useCollectorOrigin } from '../hooks/map/useCollectorOrigin';
import { selectClaims, useMyOrders } from '../hooks/orders/useMyOrders';
import { useClaimRun, useRunPlan, useRunSuggestion } from '../hooks/door/useRun';

function LostOrdersNotice({ lostOrders, onReplace }) {
  const { t } = useTranslation();
  if (lostOrders.length === 0) return null;
  const lines = lostOrders.map(({ declaredCount, areaText }) =>
    t('door:suggestion.lostOrder', { declaredCount, areaText }),
  );
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('door:suggestion.lost', { count: lostOrders.length })}
      message={lines.join('\n')}
      action={onReplace && { label: t('door:suggestion.replace'), onPress: onReplace }}
    />
  );
}

function ClaimFooter({ orders, claiming }) {
  const { t } = useTranslation();
  const costBani = orders.reduce((sum, order) => sum + calculateCost(order.declaredCount), 0);
  return (
    <>
      <ErrorNotice error={claiming.error} />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t('door:suggestion.reserves', { costBani })}
      </Text>
      <OnlineButton
        label={t('door:suggestion.claim', { count: orders.length })}
        loading={claiming.isPending}
        onPress={() => claiming.mutate(orders)}
      />
    </>
  );
}

/** One suggestion, from its display to the outcome of claiming it. */
function Suggestion({ search, onSkip, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const scrollRef = useRef(null);
  const claims = selectClaims(useMyOrders().data?.orders);
  const query = useRunSuggestion(search);
  const claiming = useClaimRun();
  const { lostOrders, isPending, isSuccess } = claiming;

  const decidedIds = [...claims, ...lostOrders].map(({ id }) => id);
  const openOrders = query.data?.orders.filter(({ id }) => !decidedIds.includes(id)) ?? [];
  const plan = useRunPlan(search.origin, [...claims, ...openOrders]);
  const hasPlan = query.data?.emptyReason === null && plan.stops.length > 0;
  const openRun = () => navigation.popTo('Tabs', { screen: 'Run' });

  const showOutcome = useEffectEvent(() => {
    if (lostOrders.length > 0) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      showToast({ message: t('door:suggestion.claimed') });
      openRun();
    }
  });
  useEffect(() => {
    if (isSuccess) showOutcome();
  }, [isSuccess]);

  const footer =
    openOrders.length > 0 ? (
      <ClaimFooter orders={openOrders} claiming={claiming} />
    ) : (
      <Button label={t('door:suggestion.openRun')} onPress={openRun} />
    );
  const renderStop = (stop) => (
    <SuggestedStop {...stop} canSkip={!isPending} onSkip={() => onSkip([stop.order])} />
  );

  return (
    <Screen
      title={t('door:suggestion.title')}
      query={query}
      scrollRef={scrollRef}
      headerContent={hasPlan && <RunSummary plan={plan} />}
      footer={hasPlan && footer}
    >
      <LostOrdersNotice
        lostOrders={lostOrders}
        onReplace={isPending ? undefined : () => onSkip(lostOrders)}
      />
      <QueryView query={query}>
        {({ emptyReason }) =>
          emptyReason && <NoSuggestion reason={emptyReason} onRetry={onRestart} />
        }
      </QueryView>
      {hasPlan && <RunMap plan={plan} />}
      {hasPlan && <RunItinerary plan={plan} renderStop={renderStop} />}
    </Screen>
  );
}

export default function SuggestedRunScreen() {
  const { t } = useTranslation();
  const { origin: currentOrigin } = useCollectorOrigin();
  // The first known origin stays, so that a later one cannot swap the orders under the Claim button.
  const [origin, setOrigin] = useState(currentOrigin);
  if (!origin && currentOrigin) setOrigin(currentOrigin);
  const [{ attemptNumber, skippedIds }, setAttempt] = useState({
    attemptNumber: 1,
    skippedIds: [],
  });

  if (!origin) {
    return (
      <Screen title={t('door:suggestion.title')}>
        <NoSuggestion reason="no_origin" />
      </Screen>
    );
  }

  const suggestWithout = (ids) =>
    setAttempt({ attemptNumber: attemptNumber + 1, skippedIds: ids.slice(-MAX_SKIPPED_ORDERS) });
  return (
    <Suggestion
      key={attemptNumber}
      search={{ origin, skippedIds, attemptNumber }}
      onSkip={(orders) => suggestWithout([...skippedIds, ...orders.map(({ id }) => id)])}
      onRestart={() => suggestWithout([])}
    />
  );
}
