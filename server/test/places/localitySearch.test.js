import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { loadLocalities } from '../../src/features/places/localities/loadLocalities.js';
import { tokenizeName } from '../../src/features/places/text/tokenize.js';
import { MARKERS } from '../../src/features/places/text/vocabulary.js';
import { assertError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { BUCHAREST, CLUJ, createGeoClient } from './geoClient.js';

const server = await startTestServer();
const { user, findFirstPlace, findPlaceAt, listLabels } = await createGeoClient(server);

describe('bundled localities', () => {
  it('cover the 41 counties and the capital', async () => {
    const rows = await server.selectRows('SELECT DISTINCT county FROM places.localities');
    assert.equal(rows.length, 42);
  });

  it('are spelled with ș and ț, never with a cedilla', async () => {
    assert.deepEqual(
      await server.selectRows("SELECT name FROM places.localities WHERE name ~ '[şŞţŢ]'"),
      [],
    );
  });

  it('hold the capital once', async () => {
    assert.deepEqual(await listLabels('bucuresti'), ['București']);
  });

  it('cost one query when they are current', async (testContext) => {
    const query = testContext.mock.method(server.context.sequelize, 'query');
    await loadLocalities(server.context);
    assert.equal(query.mock.callCount(), 1);
  });

  it('are reloaded when their version differs', async () => {
    await server.selectRows("UPDATE places.localities SET name = 'Outdated' WHERE name = 'Deva'");
    await server.selectRows('UPDATE places.bundled_data SET version = 0');
    await loadLocalities(server.context);
    assert.equal((await findFirstPlace('Deva')).areaText, 'Deva');
  });
});

describe('locality search', () => {
  for (const [query, expectedLabel] of [
    ['iasi', 'Iași'],
    ['Iaşi', 'Iași'],
    ['IAȘI', 'Iași'],
    ['Ias\u0326i', 'Iași'],
    ['cluj napoca', 'Cluj-Napoca'],
    ['cluj', 'Cluj-Napoca'],
    ['Kolozsvár', 'Cluj-Napoca'],
    ['Tg. Mures', 'Târgu Mureș'],
    ['Tirgu Mures', 'Târgu Mureș'],
    ['Tîrgu-Mureş', 'Târgu Mureș'],
    ['Rm. Valcea', 'Râmnicu Vâlcea'],
    ['Sf Gheorghe', 'Sfântu Gheorghe, jud. Covasna'],
    ['Bucharest', 'București'],
    ['sector 3', 'București'],
    ['Timisora', 'Timișoara'],
    ['Timishoara', 'Timișoara'],
    ['Piatra Nemat', 'Piatra Neamț'],
    ['bras', 'Brașov'],
    ['sat', 'Satu Mare'],
    ['calarasi', 'Călărași'],
    ['floresti cluj', 'Florești, jud. Cluj'],
    ['Floresti, GJ', 'Florești, jud. Gorj'],
    ['jud. Giurgiu Floresti', 'Florești, jud. Giurgiu'],
    ['Bârlad, Vaslui', 'Bârlad, jud. Vaslui'],
    ['poarta alba', 'Poarta Albă, jud. Constanța'],
    ['mamaia sat', 'Mamaia-Sat, jud. Constanța'],
  ]) {
    it(`finds ${expectedLabel} first for "${query}"`, async () => {
      assert.equal((await findFirstPlace(query)).label, expectedLabel);
    });
  }

  it('finds every locality whose name holds a marker word', async () => {
    const localities = await server.selectRows('SELECT name FROM places.localities');
    const names = localities
      .map(({ name }) => name)
      .filter((name) => tokenizeName(name).some((token) => MARKERS.has(token.folded)));
    const places = await Promise.all(names.map((name) => findFirstPlace(`Str. Morii 5, ${name}`)));
    assert.ok(names.includes('Câmpulung la Tisa'));
    assert.deepEqual(
      places.map((place) => place?.areaText),
      names,
    );
  });

  it('lists namesake villages by county, the nearer first', async () => {
    const labels = await listLabels('Florești', BUCHAREST);
    assert.deepEqual(labels.slice(0, 2), ['Florești, jud. Giurgiu', 'Florești, jud. Prahova']);
  });

  it('puts another namesake first from another position', async () => {
    assert.equal((await findFirstPlace('Florești', CLUJ)).label, 'Florești, jud. Cluj');
  });

  it('ranks a city above a nearer village of its name', async () => {
    assert.equal(
      (await findFirstPlace('Sf Gheorghe', BUCHAREST)).label,
      'Sfântu Gheorghe, jud. Covasna',
    );
  });
});

describe('an address, with no streets imported', () => {
  for (const [query, expectedName] of [
    ['Strada Petru Rareș 5, Hârlău 705100', 'Hârlău'],
    ['Vasile Alecsandri 4, Slănic Moldova', 'Slănic-Moldova'],
    ['nr.349, Poienile Izei', 'Poienile Izei'],
    ['Bucuresti Str. Florilor 5 bl A3 ap 7', 'București'],
    ['oradea florilor 5', 'Oradea'],
    ['str florilor oradea', 'Oradea'],
    ['Str. Florilor 5, Sector 2', 'București'],
    ['Str. Florilor 5 la Popescu Oradea', 'Oradea'],
    ['Str. Florilor 5, Oradae', 'Oradea'],
    ['Calea București 104, Brașov', 'Brașov'],
    ['Mihail Kogălniceanu 5, Constanța', 'Constanța'],
    ['Str. Florilor 5, Berceni, București', 'București'],
    ['com. Giroc, sat Chișoda, nr. 12', 'Chișoda'],
    ['Rășinari nr. 176', 'Rășinari'],
    ['com. Sascut sat Pâncești nr. 12', 'Pâncești'],
    ['Str. Florilor 5, Mamaia Sat jud. Constanța', 'Mamaia-Sat'],
    ['str florilor 5, com. poarta alba', 'Poarta Albă'],
    ['Str. Florilor 5, poarta albă, Oradea', 'Oradea'],
  ]) {
    it(`places "${query}" in ${expectedName}, with locality precision`, async () => {
      const { areaText, precision } = await findFirstPlace(query);
      assert.deepEqual([areaText, precision], [expectedName, 'locality']);
    });
  }

  for (const query of [
    'Calea București 104',
    'Strada Iosif Vulcan 5',
    'Nicolae Bălcescu 5',
    'Ion Creangă 5',
    'Strada Florilor 5',
    'Rășinari, jud. Dolj',
    'qwxzy',
  ]) {
    it(`gives no pin for "${query}"`, async () => {
      assert.deepEqual(await listLabels(query), []);
    });
  }
});

describe('reverse look-up, with no streets imported', () => {
  it('gives the city at its edge, though a village centre is nearer', async () => {
    const { label, precision } = await findPlaceAt({ lat: 44.4205, lng: 26.0335 });
    assert.deepEqual([label, precision], ['București', 'locality']);
  });

  it('gives a suburb at its own centre', async () => {
    assert.equal((await findPlaceAt({ lat: 46.745, lng: 23.493 })).label, 'Florești, jud. Cluj');
  });

  it('gives null abroad', async () => {
    assert.equal(await findPlaceAt({ lat: 48.8566, lng: 2.3522 }), null);
  });
});

describe('GET /geo/search', () => {
  it('answers a blank query with no places', async () => {
    assert.deepEqual(await listLabels(' '), []);
  });

  it('refuses a query longer than an address may be', async () => {
    const { body } = await user.get('/geo/search', { query: { q: 'a'.repeat(301) } });
    assert.deepEqual([body.error.code, body.error.field], ['text_too_long', 'q']);
  });

  it('refuses lat without lng', async () => {
    assertError(
      await user.get('/geo/search', { query: { q: 'iasi', lat: 45 } }),
      400,
      'invalid_field',
    );
  });

  it('needs a token', async () => {
    assertError(await server.anonymous.get('/geo/search?q=iasi'), 401, 'unauthorized');
  });
});
