import { DAY_MS, HOUR_MS, MINUTE_MS } from '@naveta/rules';
import { createFormatters } from '../../localization/formatters';
import { createI18n, selectLanguage } from '../../localization/i18n';

const english = createFormatters('en', createI18n('en').getFixedT('en'));
const romanian = createFormatters('ro', createI18n('ro').getFixedT('ro'));

test.each([
  [0, '0 sticle'],
  [1, '1 sticlă'],
  [19, '19 sticle'],
  [20, '20 de sticle'],
  [101, '101 sticle'],
  [120, '120 de sticle'],
  [12_000, '12.000 de sticle'],
])('%i bottles read "%s" without a built-in Intl.PluralRules', (count, expectedText) => {
  expect(romanian.formatBottles(count)).toBe(expectedText);
});

test('amounts follow the language', () => {
  expect([english.formatMoney(1000), romanian.formatMoney(1000)]).toEqual([
    '10.00 RON',
    '10,00 RON',
  ]);
});

test.each([
  [0.347, '350 m'],
  [0.999, '1 km'],
  [1.26, '1,3 km'],
])('%d km reads "%s"', (distanceKm, expectedText) => {
  expect(romanian.formatDistance(distanceKm)).toBe(expectedText);
});

test.each([
  [-30_000, 'chiar acum'],
  [-20 * MINUTE_MS, 'acum 20 de minute'],
  [-HOUR_MS, 'acum o oră'],
  [-3 * DAY_MS, 'acum 3 zile'],
  [48 * HOUR_MS, 'peste 48 de ore'],
])('an offset of %i ms reads "%s"', (offsetMs, expectedText) => {
  const now = Date.now();
  expect(romanian.formatRelativeTime(now + offsetMs, now)).toBe(expectedText);
});

test('a date of another year names the year', () => {
  expect(romanian.formatDateTime(new Date(2024, 0, 5, 14, 7).toISOString())).toBe(
    '5 ian 2024, 14:07',
  );
});

test('November has its standard Romanian abbreviation', () => {
  expect(romanian.formatDate(new Date(2024, 10, 30))).toBe('30 nov 2024');
});

test('a template keeps the variables around a bottle count', () => {
  const defaultValue = '{{name}}: {{first, bottles}}, {{second, bottles}}, {{amountBani, money}}';
  const values = { name: '<b>{{first}}</b>', first: 1, second: 20, amountBani: 420 };
  expect(createI18n('ro').t('sample', { defaultValue, ...values })).toBe(
    '<b>{{first}}</b>: 1 sticlă, 20 de sticle, 4,20\u00a0RON',
  );
});

test.each([
  [['hu', 'ro', 'en'], 'ro'],
  [['de'], 'en'],
])('a device that prefers %j gets %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(
    expectedLanguage,
  );
});
