import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createAddressTags } from '@naveta/dev/places/ExtractBuilder.js';
import { importBlocks } from '@naveta/dev/places/importBlocks.js';
import { buildSampleExtract } from '@naveta/dev/places/sampleExtract.js';

import { searchPlaces } from '../../src/features/places/search/searchPlaces.js';
import { startTestServer } from '../support/testServer.js';
import { assertAtPoint, BUCHAREST, CLUJ, createGeoClient } from './geoClient.js';

function buildExtract() {
  const builder = buildSampleExtract();
  const addStreet = (name, [lat, lng], houseNumber) => {
    builder.addStreet(name, [
      [lat, lng - 0.002],
      [lat, lng + 0.002],
    ]);
    if (houseNumber) builder.addNode([lat, lng], createAddressTags(name, houseNumber));
  };
  addStreet('Strada Mihai Eminescu', [46.764, 23.586], '5');
  addStreet('Strada Mălinului', [46.774, 23.6], '2');
  addStreet('Strada Măslinului', [44.46, 26.11], '2');
  addStreet('Aleea Libertății', [44.4, 26.12]);
  addStreet('Strada Divizia 9 Cavalerie', [44.41, 26.07], '27');
  addStreet('Strada Eroilor de la Tisa', [44.412, 26.07], '8');
  addStreet('Strada Brașov', [44.42, 26.06], 'Bloc Z13');
  addStreet('Strada Rășinari', [44.416, 26.07], '4');
  addStreet('Strada Fântânii', [44.414, 26.07], '1');
  builder.addNode([44.41, 26.069], createAddressTags('Strada Divizia 9 Cavalerie', '9'));
  builder.addNode([44.421, 26.0912], createAddressTags('Strada Libertății', '50'));
  builder.addNode([44.43, 26.0912], createAddressTags('Strada Libertății', '50'));
  builder.addNode([47.701, 24.118], { 'addr:place': 'Poienile Izei', 'addr:housenumber': '349' });
  return builder;
}

const server = await startTestServer();
await importBlocks(server.context, [buildExtract()]);
const { fetchAreaText, findFirstPlace, listLabels } = await createGeoClient(server);

describe('spellings of an address', () => {
  const SPELLINGS = {
    'Bulevardul Unirii 10, București': [
      'Bulevardul Unirii 10, București',
      'Bd. Unirii 10',
      'B-dul Unirii nr. 10',
      'Blv Unirii10',
      'BLVD. UNIRII NR.10 BUCURESTI',
      'Bucuresti, bdul unirii, 10',
      'bucuresti unirii 10',
      'Str. Unirii 10, Sector 4',
      'Bd. Unirii 10\n040105 București\nRomânia',
      '10 Unirii, Bucharest',
      'Bd. Unirii 10 bl. 7B sc. 2 et. 5 ap. 12',
      'Bd. Unirii 10, la Popescu, tel. 0722 123 456',
      'Bd. Unirii 10, Bucuretsi',
      'Bd. Unirii 10, Bucur',
    ],
    'Șoseaua Mihai Bravu 42, București': [
      'Șos. Mihai Bravu 42',
      'Şos.Mihai Bravu nr42',
      'sos bravu mihai 42',
      'soseaua M. Bravu 42',
    ],
    'Piața Amzei 13, București': ['P-ța Amzei 13', 'pta amzei 13', 'Str. Piatza Amzei 13'],
    'Strada Libertății 3, București': [
      'Str.Libertății 3',
      'strada libertati 3',
      'str libretatii 3',
      'Str. Libert. 3',
    ],
    'Strada General Constantin Budișteanu 14, București': [
      'Budisteanu 14',
      'Str. G-ral C-tin Budișteanu 14',
      'str gen budisteau 14',
    ],
    'Strada Mihai Eminescu 5A, București': [
      'eminescu 5a',
      'Eminescu 5 A',
      'Str. Poet Mihai Eminescu, 5A',
    ],
    'Bulevardul 1 Decembrie 1918 40, București': [
      'Str. 1 Decembrie 1918, nr. 40, bl. A3, ap. 7',
      '1 dec 40',
      'Bd. 1 Decmbrie 1918 40',
    ],
    'Strada Divizia 9 Cavalerie 27, București': [
      'Divizia 9 Cavalerie 27',
      'Str. Divizia 9 Caalerie nr. 27',
    ],
    'Strada Eroilor de la Tisa 8, București': ['Str. Eroilor de la Tisa 8'],
    'Strada Fântânii 1, București': ['fantanii 1', 'Fîntînii 1', 'fintinii 1'],
    'Bulevardul Unirii 25-27, București': ['Unirii 25-27', 'Unirii 27'],
    'Strada Brașov bl. Z13, București': ['Str. Brasov bl. Z 13 ap. 4, Bucuresti'],
    'Nr. 349, Poienile Izei, jud. Maramureș': ['nr.349, Poienile Izei', 'Poienile Izei 349'],
  };
  for (const [expectedLabel, queries] of Object.entries(SPELLINGS)) {
    for (const query of new Set([expectedLabel, ...queries])) {
      it(`finds the house for ${JSON.stringify(query)}`, async () => {
        const { label, precision } = await findFirstPlace(query);
        assert.deepEqual([label, precision], [expectedLabel, 'house']);
      });
    }
  }

  it('completes a street that is being typed', async () => {
    assert.equal((await findFirstPlace('calea vict')).label, 'Calea Victoriei, București');
  });
});

describe('ranking', () => {
  it('prefers the larger town with no position', async () => {
    assert.deepEqual(await listLabels('Str. Mihai Eminescu 5'), [
      'Strada Mihai Eminescu 5, București',
      'Strada Mihai Eminescu 5, Cluj-Napoca',
    ]);
  });

  it('prefers the nearer town', async () => {
    assertAtPoint(await findFirstPlace('Mihai Eminescu 5', CLUJ), [46.764, 23.586]);
  });

  it('prefers the typed town to the position', async () => {
    assertAtPoint(await findFirstPlace('Mihai Eminescu 5 Cluj', BUCHAREST), [46.764, 23.586]);
  });

  it('prefers the nearby street to a distant namesake that has the house', async () => {
    assert.equal(
      (await findFirstPlace('Eminescu 7', CLUJ)).label,
      'Strada Mihai Eminescu, Cluj-Napoca',
    );
  });

  it('prefers the typed street type to a namesake that has the house', async () => {
    assert.equal((await findFirstPlace('Aleea Libertății 3')).label, 'Aleea Libertății, București');
  });

  it('prefers a typo nearby to an exact name across the country', async () => {
    assert.equal(
      (await findFirstPlace('Str. Malinului 2', BUCHAREST)).label,
      'Strada Măslinului 2, București',
    );
  });

  it('prefers a city to a nearby street named after it', async () => {
    assert.deepEqual(await listLabels('Brașov', BUCHAREST), ['Brașov', 'Strada Brașov, București']);
  });

  it('reads a town before another town as a street', async () => {
    assert.equal((await findFirstPlace('Brașov, București')).label, 'Strada Brașov, București');
  });

  it('prefers a village to a street of its name that lacks the house', async () => {
    assert.equal((await findFirstPlace('Rășinari 176')).label, 'Rășinari, jud. Sibiu');
  });

  it('never takes a village marked with "sat" for a street', async () => {
    assert.deepEqual(await listLabels('sat Rășinari nr. 4', BUCHAREST), ['Rășinari, jud. Sibiu']);
  });

  it('lists no street with precision=locality', async () => {
    assert.deepEqual(await listLabels('Brașov', { precision: 'locality' }), ['Brașov']);
  });
});

describe('precision', () => {
  for (const [description, query, expectedPrecision] of [
    ['an unknown house number', 'Calea Victoriei 999', 'street'],
    ['an unknown letter after a known number', 'Calea Victoriei 25C', 'street'],
    ['a flat whose number is a known house', 'Calea Victoriei ap. 25', 'street'],
    ['a number that the map has on two distant sites', 'Str. Libertății 50', 'street'],
    ['an unknown street', 'Strada Zorelelor 3, București', 'locality'],
    ['a street that only another town has', 'Calea Victoriei 25, Iași', 'locality'],
    ['another given name', 'Strada Ion Eminescu 5, București', 'locality'],
    ['another initial', 'Strada I. Eminescu 5, București', 'locality'],
    ['two typos', 'Strada Eroilro de la Tsia 8, București', 'locality'],
  ]) {
    it(`is ${expectedPrecision} for ${description}`, async () => {
      assert.equal((await findFirstPlace(query)).precision, expectedPrecision);
    });
  }

  it('pins an unknown number at its known neighbour', async () => {
    assertAtPoint(await findFirstPlace('Calea Victoriei 122'), [44.445, 26.0925]);
  });

  it('gives no pin in a village that the data lacks', async () => {
    assert.deepEqual(await listLabels('Calea Victoriei 25, sat Cucuieții din Deal', BUCHAREST), []);
  });

  it('gives no pin in another county', async () => {
    assert.deepEqual(await listLabels('Calea Victoriei 25, jud. Dolj'), []);
  });
});

describe('area text, with streets imported', () => {
  it("takes the street's name from the data", async () => {
    const areaText = await fetchAreaText('budistenu 14 ap 3', { lat: 44.443, lng: 26.0891 });
    assert.equal(areaText, 'Strada General Constantin Budișteanu, București');
  });

  it('takes a certain match that is elsewhere in the town', async () => {
    assert.equal(await fetchAreaText('str eminescu 5'), 'Strada Mihai Eminescu, București');
  });

  it('keeps the typed name where a similar street is far from the pin', async () => {
    assert.equal(await fetchAreaText('Str. Mălinului 2'), 'Strada Mălinului, București');
  });

  it("does not take a resident's surname for a street", async () => {
    assert.equal(await fetchAreaText('la Budișteanu', { lat: 44.443, lng: 26.0891 }), 'București');
  });
});

describe('cost', () => {
  it('finds a house with two queries', async (testContext) => {
    const query = testContext.mock.method(server.context.sequelize, 'query');
    await searchPlaces(server.context, { text: 'Bd. Unirii 10, București' });
    assert.equal(query.mock.callCount(), 2);
  });
});
