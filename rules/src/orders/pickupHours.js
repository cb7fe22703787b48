// Pickup hours are `{ days, fromHour, toHour }` in Romanian time. Monday is day 1, and `toHour` is
// exclusive.

import { TIME_ZONE } from '../limits.js';
import { accept, reject } from '../input/parseResult.js';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const localTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  weekday: 'short',
  hour: '2-digit',
  hourCycle: 'h23',
});

/** Returns the `{ day, hour }` of `date` in Romania. */
export function getLocalTime(date) {
  const text = localTimeFormat.format(date);
  return {
    day: WEEKDAY_NAMES.findIndex((name) => text.includes(name)) + 1,
    hour: Number(text.replace(/\D/g, '')),
  };
}

export function parsePickupHours({ days, fromHour, toHour }) {
  if (days.length === 0) return reject('pickup_days_required');
  if (fromHour >= toHour) return reject('pickup_hours_reversed');
  return accept({ days: [...new Set(days)].sort(), fromHour, toHour });
}

/** Numbers the hours of a week from 0, Monday at midnight, to 167. */
export function getWeekHour({ day, hour }) {
  return (day - 1) * 24 + hour;
}

export function listWeekHours({ days, fromHour, toHour }) {
  const hours = Array.from({ length: toHour - fromHour }, (_, index) => fromHour + index);
  return days.flatMap((day) => hours.map((hour) => getWeekHour({ day, hour })));
}

/** Reduces pickup hours to a value that does not tell a stranger when the home is empty. */
export function getAvailability(pickupHours, localTime) {
  if (!pickupHours) return null;
  const { days, fromHour, toHour } = pickupHours;
  if (!days.includes(localTime.day) || localTime.hour >= toHour) return 'another_day';
  return localTime.hour >= fromHour ? 'now' : 'later_today';
}
