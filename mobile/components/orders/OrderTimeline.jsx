import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { STATUS_STYLES } from '../common';
import { Card, Column, IconTile, Row, Text } from '../ui';

const MARKER_SIZE = 28;

const EVENT_STYLES = {
  posted: { tone: 'success', icon: 'bottle-soda-classic-outline' },
  claimed: STATUS_STYLES.claimed,
  release_requested: { tone: 'warning', icon: 'hand-back-left-outline' },
  released: { tone: 'warning', icon: 'undo-variant' },
  expired: { tone: 'warning', icon: 'timer-sand-complete' },
  picked_up: STATUS_STYLES.picked_up,
  confirmed: STATUS_STYLES.completed,
  auto_completed: STATUS_STYLES.completed,
  disputed: STATUS_STYLES.disputed,
  resolved: STATUS_STYLES.completed,
  voided: STATUS_STYLES.cancelled,
  cancelled: STATUS_STYLES.cancelled,
};

const UPCOMING_STEPS = {
  open: ['claim', 'pickup', 'confirm'],
  claimed: ['pickup', 'confirm'],
  picked_up: ['confirm'],
  disputed: ['resolve'],
  completed: [],
  cancelled: [],
};

function TimelineRow({ marker, isLast, children }) {
  const styles = useStyles();
  return (
    <Row accessible role="listitem" align="stretch">
      <Column gap="none" align="center">
        {marker}
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column flex gap="none" style={[styles.labels, !isLast && styles.spaced]}>
        {children}
      </Column>
    </Row>
  );
}

function EventRow({ event: { kind, count, reason, createdAt }, isLast }) {
  const { t } = useTranslation();
  const { formatBottles, formatDateTime } = useFormatters();
  const time = formatDateTime(createdAt);
  return (
    <TimelineRow
      isLast={isLast}
      marker={<IconTile round size={MARKER_SIZE} {...EVENT_STYLES[kind]} />}
    >
      <Text variant="label">{t(`orders:timeline.events.${kind}`)}</Text>
      <Text variant="caption" color="textSecondary">
        {count === null ? time : `${time} · ${formatBottles(count)}`}
      </Text>
      {Boolean(reason) && (
        <Text variant="caption">
          {kind === 'released' ? t(`orders:release.reasons.${reason}`) : reason}
        </Text>
      )}
    </TimelineRow>
  );
}

/** The events of `order`, oldest first, followed by the steps still to come. */
export function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = UPCOMING_STEPS[order.status];
  const lastEventIndex = order.events.length - 1;
  return (
    <Card title={t('orders:timeline.title')}>
      <View role="list" testID="timeline">
        {order.events.map((event, index) => (
          <EventRow
            key={index}
            event={event}
            isLast={index === lastEventIndex && steps.length === 0}
          />
        ))}
        {steps.map((step, index) => (
          <TimelineRow
            key={step}
            marker={<View style={styles.emptyMarker} />}
            isLast={index === steps.length - 1}
          >
            <Text variant="caption" color="textSecondary">
              {t(`orders:timeline.upcoming.${step}`)}
            </Text>
          </TimelineRow>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  labels: { paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
  emptyMarker: {
    width: MARKER_SIZE / 2,
    height: MARKER_SIZE / 2,
    margin: MARKER_SIZE / 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
}));
