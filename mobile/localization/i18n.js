import './pluralRules';
import { LANGUAGES } from '@naveta/rules';
import { createInstance } from 'i18next';
import { createFormatters } from './formatters';
import { resources } from './resources';

const FALLBACK_LANGUAGE = 'en';

/** Returns the first of the device's preferred languages that the app supports. */
export function selectLanguage(deviceLocales) {
  const locale = deviceLocales.find(({ languageCode }) => LANGUAGES.includes(languageCode));
  return locale?.languageCode ?? FALLBACK_LANGUAGE;
}

/** Keeps a number and its unit or month on one line of a sentence. */
function preventLineBreaks(text) {
  return text.replace(/(\d) /g, '$1\u00a0');
}

function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources,
    ns: Object.keys(resources[language]),
    defaultNS: 'common',
    initAsync: false,
    // React renders the result as text.
    interpolation: { escapeValue: false },
  });

  return i18n;
}

export function createI18n(language) {
  const i18n = createTranslator(language);
  // An instance's interpolator is not re-entrant: a formatter that called back into `i18n` would
  // rescan inserted values, and loop forever on a display name such as "{{name}}".
  const formatters = createFormatters(language, createTranslator(language).t);
  const templateFormats = {
    bottles: formatters.formatBottles,
    date: formatters.formatDate,
    dateTime: (date) => preventLineBreaks(formatters.formatDateTime(date)),
    distance: (distanceKm) => preventLineBreaks(formatters.formatDistance(distanceKm)),
    money: (amountBani) => preventLineBreaks(formatters.formatMoney(amountBani)),
    number: formatters.formatNumber,
    relativeTime: formatters.formatRelativeTime,
    time: formatters.formatTime,
  };
  for (const [name, formatValue] of Object.entries(templateFormats)) {
    i18n.services.formatter.add(name, (value) => formatValue(value));
  }
  return i18n;
}
