import { useTranslation } from 'react-i18next';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MIN_DAY_RANGE_LENGTH = 3;

export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Returns `formatPickupHours(pickupHours)`, which gives a text such as "Mon–Fri, 09:00–18:00". */
export function usePickupHoursFormatter() {
  const { t } = useTranslation();

  function formatDays(days) {
    if (days.length === WEEKDAYS.length) return t('door:hours.everyDay');
    const sortedDays = WEEKDAYS.filter((day) => days.includes(day));
    const names = sortedDays.map((day) => t(`door:hours.shortDays.${day}`));
    const isConsecutive = sortedDays.at(-1) - sortedDays[0] === days.length - 1;
    const isRange = isConsecutive && days.length >= MIN_DAY_RANGE_LENGTH;
    return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  }

  function formatHours({ fromHour, toHour }) {
    const isAllDay = fromHour === 0 && toHour === 24;
    return isAllDay ? t('door:hours.allDay') : `${formatHour(fromHour)}–${formatHour(toHour)}`;
  }

  return (pickupHours) => `${formatDays(pickupHours.days)}, ${formatHours(pickupHours)}`;
}
