import { getAvailability, getLocalTime } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Chip, Row } from '../ui';

const HINT_STYLES = {
  now: { icon: 'home-clock-outline', tone: 'success' },
  later_today: { icon: 'clock-outline', tone: 'warning' },
  another_day: { icon: 'calendar-clock-outline', tone: 'warning' },
  reliableRecycler: { icon: 'shield-check-outline', tone: 'info' },
  mostlyGlass: { icon: 'bottle-wine-outline', tone: 'neutral' },
  stairsWithoutLift: { icon: 'stairs', tone: 'neutral' },
};
const FLAG_HINTS = ['reliableRecycler', 'mostlyGlass', 'stairsWithoutLift'];

/** The public form carries its availability. The claiming collector has the hours instead. */
function getOrderAvailability(order, now) {
  const isOwnClaim = order.role === 'collector' && order.status === 'claimed';
  if (!isOwnClaim) return order.availability;
  return getAvailability(order.pickupHours, getLocalTime(new Date(now)));
}

/** Chips for an order's availability, load and badge. */
export function OrderHints({ order }) {
  const { t } = useTranslation();
  const now = useNow();
  const flags = FLAG_HINTS.filter((name) => order[name]);
  const hints = [getOrderAvailability(order, now), ...flags].filter(Boolean);
  if (hints.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {hints.map((hint) => (
        <Chip key={hint} label={t(`door:hints.${hint}`)} {...HINT_STYLES[hint]} />
      ))}
    </Row>
  );
}
