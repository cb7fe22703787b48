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

export function createI18n(language) {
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

  const formatters = createFormatters(language, i18n.getFixedT(language));
  const templateFormats = {
    bottles: formatters.formatBottles,
    date: formatters.formatDate,
    dateTime: formatters.formatDateTime,
    distance: formatters.formatDistance,
    money: formatters.formatMoney,
    number: formatters.formatNumber,
    relativeTime: formatters.formatRelativeTime,
    time: formatters.formatTime,
  };
  for (const [name, formatValue] of Object.entries(templateFormats)) {
    i18n.services.formatter.add(name, (value) => formatValue(value));
  }
  return i18n;
}
