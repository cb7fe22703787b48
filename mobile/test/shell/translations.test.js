import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resources } from '../../localization/resources';

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'context',
  'hooks',
  'localization',
  'services',
  'utils',
];
const PLURAL_FORMS = { en: ['one', 'other'], ro: ['one', 'few', 'other'] };
const PLURAL_SUFFIX = /_(zero|one|few|other)$/;

function flattenEntries(tree, prefix) {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** Returns the templates of `language` by `namespace:key`. */
function getTemplates(language) {
  const namespaces = Object.entries(resources[language]);
  return Object.fromEntries(namespaces.flatMap(([name, tree]) => flattenEntries(tree, `${name}:`)));
}

function listBaseKeys(language) {
  const keys = Object.keys(getTemplates(language)).map((key) => key.replace(PLURAL_SUFFIX, ''));
  return [...new Set(keys)].sort();
}

function readSourceText() {
  return SOURCE_DIRECTORIES.flatMap((name) => {
    const directory = path.join(__dirname, '../..', name);
    const fileNames = readdirSync(directory, { recursive: true }).filter((fileName) =>
      /\.jsx?$/.test(fileName),
    );
    return fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  }).join('\n');
}

/** Finds each `namespace:key` literal. A `${}` in a template literal matches one key segment. */
function listKeyPatterns() {
  const namespaces = Object.keys(resources.en).join('|');
  const keyLiteral = new RegExp(`['"\`]((?:${namespaces}):(?:[\\w.-]|\\$\\{[^}]+\\})+)['"\`]`, 'g');
  return [...readSourceText().matchAll(keyLiteral)].map(([, literal]) => {
    const staticParts = literal.split(/\$\{[^}]+\}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${staticParts.join('[^.]+')}$`);
  });
}

/** `count` is left out, since a singular form may spell the number. */
function listVariables(template) {
  const names = [...template.matchAll(/\{\{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishKeys = listBaseKeys('en');
const keyPatterns = listKeyPatterns();

test('both languages have the same keys', () => {
  expect(listBaseKeys('ro')).toEqual(englishKeys);
});

test('every key in the source has a translation', () => {
  expect(keyPatterns.filter((pattern) => !englishKeys.some((key) => pattern.test(key)))).toEqual(
    [],
  );
});

test('every translation is used in the source', () => {
  expect(englishKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual(
    [],
  );
});

test.each(['en', 'ro'])('every plural has all the forms of %s', (language) => {
  const templates = getTemplates(language);
  const pluralKeys = Object.keys(templates).filter((key) => PLURAL_SUFFIX.test(key));
  const expectedKeys = pluralKeys.flatMap((key) =>
    PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );
  expect(expectedKeys.filter((key) => !templates[key])).toEqual([]);
});

test('both languages use the same variables', () => {
  const romanianTemplates = getTemplates('ro');
  const mismatches = Object.entries(getTemplates('en')).filter(
    ([key, template]) =>
      key in romanianTemplates &&
      listVariables(template).join() !== listVariables(romanianTemplates[key]).join(),
  );
  expect(mismatches).toEqual([]);
});

test('Romanian is written with comma-below letters, not cedillas', () => {
  expect(Object.values(getTemplates('ro')).filter((template) => /[şţŞŢ]/.test(template))).toEqual(
    [],
  );
});
