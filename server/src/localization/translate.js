import { readFileSync, readdirSync } from 'node:fs';

import { LANGUAGES, TIME_ZONE, formatMoney, getErrorMessages } from '@naveta/rules';
import i18next from 'i18next';

const DATE_LOCALES = { en: 'en-GB', ro: 'ro-RO' };

/** The JSON files of a language, one for each feature, merge into one namespace. */
async function createI18n() {
  const instance = i18next.createInstance();
  // Templates produce plain text. HTML is escaped where it is rendered.
  await instance.init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });
  for (const language of LANGUAGES) {
    const directory = new URL(`${language}/`, import.meta.url);
    for (const fileName of readdirSync(directory)) {
      const resources = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'));
      instance.addResourceBundle(language, 'translation', resources, true);
    }
    instance.addResourceBundle(language, 'errors', getErrorMessages(language));
  }
  return instance;
}

const i18n = await createI18n();
// An instance's interpolator is not re-entrant: a formatter that called `i18n.t` would make it
// rescan inserted values, and expand placeholders in a user's text.
const formatterI18n = await createI18n();

const { formatter } = i18n.services;
formatter.add('money', formatMoney);
formatter.add('bottles', (count, language) => formatterI18n.t('bottles', { lng: language, count }));
formatter.add('dateTime', (isoTime, language) =>
  new Date(isoTime).toLocaleString(DATE_LOCALES[language], {
    timeZone: TIME_ZONE,
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
  }),
);

/** `params.count` selects a plural form, and `params.variant` selects the key `<key>_<variant>`. */
export function translate(language, key, params = {}) {
  return i18n.t(key, {
    lng: language,
    count: params.count,
    context: params.variant,
    replace: params,
  });
}
