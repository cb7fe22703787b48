import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseHouseNumberTag } from '../../src/features/places/text/houseNumber.js';

describe('parseHouseNumberTag', () => {
  for (const [tag, expectedKeys] of [
    ['12', ['12']],
    ['12 A', ['12a']],
    ['12/A', ['12a']],
    ['12 bis', ['12bis']],
    ['8 / 2', ['8/2']],
    ['20 - 26', ['20', '22', '24', '26']],
    ['1-3-7', ['1', '3', '7']],
    ['2-900', ['2', '900']],
    ['11,13', ['11', '13']],
    ['nr. 40, Sc. C', ['40']],
    ['27 Ap. 1', ['27']],
    ['Bloc 302', ['bl 302']],
    ['A43', ['bl a43']],
    ['FN', []],
    ['99999', []],
  ]) {
    it(`reads "${tag}" as [${expectedKeys}]`, () => {
      assert.deepEqual(
        parseHouseNumberTag(tag)
          .map(({ key }) => key)
          .sort(),
        expectedKeys,
      );
    });
  }
});
