import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { it } from 'node:test';

import { getErrorMessages } from '@naveta/rules';

import { translate } from '../../src/localization/translate.js';

const LOCALIZATION_DIRECTORY = new URL('../../src/localization/', import.meta.url);

/** Lists each key, without its plural suffix, and each placeholder that the key uses. */
function listSignatures(resources, prefix = '') {
  const signatures = Object.entries(resources).flatMap(([name, value]) => {
    const key = prefix + name.replace(/_(one|few|other)$/, '');
    if (typeof value !== 'string') return listSignatures(value, `${key}.`);
    const placeholders = value.match(/{{(?!count}}).*?}}/g) ?? [];
    return [key, ...placeholders.map((placeholder) => `${key} ${placeholder}`)];
  });
  return [...new Set(signatures)].sort();
}

function readSignatures(path) {
  return listSignatures(JSON.parse(readFileSync(new URL(path, LOCALIZATION_DIRECTORY), 'utf8')));
}

for (const fileName of readdirSync(new URL('en', LOCALIZATION_DIRECTORY))) {
  it(`${fileName} has the same keys and placeholders in both languages`, () => {
    assert.deepEqual(readSignatures(`ro/${fileName}`), readSignatures(`en/${fileName}`));
  });
}

it('error messages have the same placeholders in both languages', () => {
  assert.deepEqual(listSignatures(getErrorMessages('ro')), listSignatures(getErrorMessages('en')));
});

it('Romanian has three plural forms of "bottle"', () => {
  assert.deepEqual(
    [0, 1, 19, 20, 101, 120].map((count) => translate('ro', 'bottles', { count })),
    ['0 sticle', '1 sticlă', '19 sticle', '20 de sticle', '101 sticle', '120 de sticle'],
  );
});

it("a placeholder in a user's text stays text, also before a formatted value", () => {
  // A key with no translation is used as its own template.
  const template = '{{reason}} {{declaredCount, bottles}}';
  const params = { reason: '{{code}} $t(mailFooter)', code: '123456', declaredCount: 40 };
  assert.equal(translate('en', template, params), '{{code}} $t(mailFooter) 40 bottles');
});
