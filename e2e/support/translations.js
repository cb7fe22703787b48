import { readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { getErrorMessages } from '@naveta/rules';
import { createInstance } from 'i18next';

const LANGUAGES_URL = new URL('../../mobile/localization/languages/', import.meta.url);

/** Returns a `t` function over the app's translation files. It has plurals, but no formatters. */
export function createTranslator(language) {
  const directory = new URL(`${language}/`, LANGUAGES_URL);
  const namespaces = { errors: getErrorMessages(language) };
  for (const fileName of readdirSync(directory)) {
    namespaces[basename(fileName, '.json')] = JSON.parse(
      readFileSync(new URL(fileName, directory), 'utf8'),
    );
  }
  return createInstance().init({
    lng: language,
    resources: { [language]: namespaces },
    interpolation: { escapeValue: false },
  });
}
