import { DAY_MS, formatMoney, HOUR_MS, MINUTE_MS } from '@naveta/rules';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ro } from 'date-fns/locale/ro';

/** date-fns abbreviates "noiembrie" as "noi"; the standard form is "nov". */
function localizeRomanianMonth(monthIndex, options) {
  return ro.localize.month(monthIndex, options).replace(/^noi$/, 'nov');
}

const DATE_LOCALES = {
  en: enUS,
  ro: { ...ro, localize: { ...ro.localize, month: localizeRomanianMonth } },
};
const NUMBER_FORMATS = {
  en: new Intl.NumberFormat('en', { maximumFractionDigits: 1 }),
  ro: new Intl.NumberFormat('ro', { maximumFractionDigits: 1 }),
};

function splitDuration(durationMs) {
  if (durationMs < HOUR_MS) return { unit: 'minutes', count: Math.floor(durationMs / MINUTE_MS) };
  if (durationMs <= 2 * DAY_MS) return { unit: 'hours', count: Math.floor(durationMs / HOUR_MS) };
  return { unit: 'days', count: Math.floor(durationMs / DAY_MS) };
}

/** Creates the formatters of `language`. A date is a Date, an ISO string or epoch milliseconds. */
export function createFormatters(language, t) {
  const formatPattern = (date, pattern) =>
    format(date, pattern, { locale: DATE_LOCALES[language] });
  const formatDate = (date) => formatPattern(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
  const formatTime = (date) => formatPattern(date, 'HH:mm');
  const formatNumber = (value) => NUMBER_FORMATS[language].format(value);

  return {
    formatPattern,
    formatDate,
    formatTime,
    formatNumber,
    formatDateTime: (date) => `${formatDate(date)}, ${formatTime(date)}`,
    formatBottles: (count) => t('common:bottles', { count }),
    formatMoney: (amountBani) => formatMoney(amountBani, language),
    formatSignedMoney: (amountBani) =>
      `${amountBani > 0 ? '+' : ''}${formatMoney(amountBani, language)}`,

    formatDistance(distanceKm) {
      const meters = Math.round(distanceKm * 100) * 10;
      return meters < 1000 ? `${meters} m` : `${formatNumber(distanceKm)} km`;
    },

    formatRelativeTime(date, now = Date.now()) {
      const offsetMs = new Date(date) - now;
      const { unit, count } = splitDuration(Math.abs(offsetMs));
      if (count === 0) return t('common:time.now');
      if (offsetMs < 0) return t(`common:time.past.${unit}`, { count });
      return t(`common:time.future.${unit}`, { count });
    },
  };
}
