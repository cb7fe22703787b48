import { readFileSync } from 'node:fs';

import { LANGUAGES, TIME_ZONE } from '@naveta/rules';
import Handlebars from 'handlebars';

import { translate } from '../../localization/translate.js';
import { formatFigures } from './figures.js';
import { TERMS_VERSION } from './termsVersion.js';

export const PAGE_NAMES = ['privacy', 'terms', 'delete-account'];

/** In strict mode, a template that names an unknown figure throws. */
function compileTemplate(path) {
  const source = readFileSync(new URL(`templates/${path}.html.hbs`, import.meta.url), 'utf8');
  return Handlebars.compile(source, { strict: true });
}

const renderLayout = compileTemplate('layout');
const contentPaths = LANGUAGES.flatMap((language) =>
  PAGE_NAMES.map((name) => `${language}/${name}`),
);
const contentTemplates = new Map(contentPaths.map((path) => [path, compileTemplate(path)]));

export function renderPage(settings, pageName, language) {
  const operator = {
    name: settings.OPERATOR_NAME,
    address: settings.OPERATOR_ADDRESS,
    email: settings.SUPPORT_EMAIL,
  };
  const otherLanguage = LANGUAGES.find((candidate) => candidate !== language);
  const date = new Date(TERMS_VERSION).toLocaleDateString(translate(language, 'pages.locale'), {
    dateStyle: 'long',
    timeZone: TIME_ZONE,
  });
  const renderContent = contentTemplates.get(`${language}/${pageName}`);
  const html = renderLayout({
    language,
    operator,
    title: translate(language, `pages.titles.${pageName}`),
    version: translate(language, 'pages.version', { date }),
    otherLanguage: { code: otherLanguage, name: translate(otherLanguage, 'pages.languageName') },
    links: PAGE_NAMES.map((name) => ({ name, title: translate(language, `pages.titles.${name}`) })),
    content: renderContent({ operator, ...formatFigures(language) }),
  });
  // Prettier removes a doctype from a Handlebars file.
  return `<!doctype html>${html}`;
}
