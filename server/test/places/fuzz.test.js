import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { importSampleExtract } from '@naveta/dev/places/sampleExtract.js';
import { isInRomania } from '@naveta/rules';
import fc from 'fast-check';

import { extractStreet } from '../../src/features/places/area/extractStreet.js';
import { resolveAreaText } from '../../src/features/places/areaText.js';
import { searchPlaces } from '../../src/features/places/search/searchPlaces.js';
import { parseHouseNumberTag } from '../../src/features/places/text/houseNumber.js';
import { parseAddress } from '../../src/features/places/text/parseAddress.js';
import { MARKERS, STREET_TYPES } from '../../src/features/places/text/vocabulary.js';
import { startTestServer } from '../support/testServer.js';
import { BUCHAREST } from './geoClient.js';

const SEED = 4;
const MAX_SMALLINT = 32767;

const server = await startTestServer();
await importSampleExtract(server.context);

const hostileText = fc
  .array(
    fc
      .oneof(
        fc.constantFrom(...MARKERS.keys()),
        fc.constantFrom(...STREET_TYPES.keys()),
        fc.constantFrom(
          'Unirii',
          'Mihai',
          'Cluj',
          'Dolj',
          'mai',
          'de',
          'I',
          'dr',
          'constructor',
          '__proto__',
        ),
        fc.constantFrom(...",.-/'\\:*&|!()%_$#@\n"),
        fc.nat(3000).map(String),
        fc.string({ unit: 'binary', maxLength: 4 }),
      )
      .chain((fragment) => fc.constantFrom(fragment, `${fragment} `, `${fragment} `)),
    { maxLength: 16, size: 'max' },
  )
  .map((fragments) => fragments.join(''));

describe('hostile text', () => {
  it('always has a parse, whose street is one of its phrases', () => {
    const property = fc.property(hostileText, (text) => {
      const [{ street, phrases }] = parseAddress(text);
      assert.ok(street === null || phrases.includes(street));
    });
    fc.assert(property, { seed: SEED, numRuns: 3000 });
  });

  it('yields a street of letters, digits and spaces, or none', () => {
    const property = fc.property(hostileText, (text) => {
      assert.match(extractStreet(parseAddress(text)[0]) ?? '', /^[\p{L}\d .-]*$/u);
    });
    fc.assert(property, { seed: SEED, numRuns: 3000 });
  });

  it('yields house numbers that fit their column', () => {
    const property = fc.property(hostileText, (text) =>
      parseHouseNumberTag(text).every(({ number }) => number >= 0 && number <= MAX_SMALLINT),
    );
    fc.assert(property, { seed: SEED, numRuns: 3000 });
  });

  it('finds only places in Romania', async () => {
    const property = fc.asyncProperty(hostileText, async (text) =>
      (await searchPlaces(server.context, { text })).every(isInRomania),
    );
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it("has an area text that ends with the pin's locality", async () => {
    const property = fc.asyncProperty(hostileText, async (addressText) => {
      assert.match(
        await resolveAreaText(server.context, { addressText, ...BUCHAREST }),
        /București$/,
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it('finds nothing for a word that normalisation makes thousands of bytes long', async () => {
    assert.deepEqual(await searchPlaces(server.context, { text: '㌖'.repeat(300) }), []);
  });
});

describe('an address with private details in any order', () => {
  const STREETS = [
    'Strada Florilor',
    'Strada Saturn',
    'Strada Traian',
    'Strada Mihai Eminescu',
    'Strada Ilie Chendi',
    'Bulevardul Carol I',
    'Bulevardul Regina Maria',
    'Strada 1 Decembrie 1918',
    'Strada 9 Mai',
    'Aleea Valea Roșie',
    'Strada Lungă',
    'Calea Victoriei',
  ];
  const DETAILS = [
    '47',
    '47B',
    'nr. 47',
    'nr47',
    'patruzeci și șapte',
    'numărul opt',
    'XIV',
    'bl. Q4',
    'bloc turn',
    'Q4',
    'sc. B',
    'scara a doua',
    'et. III',
    'ap 23',
    'interfon 23C',
    'intrarea 2',
    '0722 123 456',
    '+40722123456',
    'la Bulai',
    'fam. Bulai',
    'Ioana Bulai',
    'Bulai Ioana',
    'Ioana',
    'd-na Bulai',
    'ioana.bulai@example.com',
    '010101',
  ];

  it('yields its street exactly, or none', () => {
    const details = fc.array(fc.constantFrom(...DETAILS), { maxLength: 3 });
    const separator = fc.constantFrom(' ', ', ', '\n', ' - ', '. ', '/');
    const property = fc.property(
      fc.record({
        street: fc.constantFrom(...STREETS),
        before: details,
        after: details,
        separator,
        isUppercase: fc.boolean(),
      }),
      ({ street, before, after, separator, isUppercase }) => {
        const text = [...before, street, ...after].join(separator);
        const extracted = extractStreet(parseAddress(isUppercase ? text.toUpperCase() : text)[0]);
        assert.ok(
          [street, null].includes(extracted),
          `"${extracted}" from ${JSON.stringify(text)}`,
        );
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 5000 });
  });
});
