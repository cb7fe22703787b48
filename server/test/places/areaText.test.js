import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError } from '../support/assertions.js';
import { postOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import { createGeoClient } from './geoClient.js';

const server = await startTestServer();
const { user, fetchAreaText } = await createGeoClient(server);

/** Each case is `[addressText, expectedStreet]`, pinned in București. Null expects no street. */
function defineStreetCases(cases) {
  for (const [addressText, expectedStreet] of cases) {
    it(`shows ${expectedStreet ?? 'no street'} for ${JSON.stringify(addressText)}`, async () => {
      const expectedAreaText = expectedStreet ? `${expectedStreet}, București` : 'București';
      assert.equal(await fetchAreaText(addressText), expectedAreaText);
    });
  }
}

describe('the street, with none imported', () => {
  defineStreetCases([
    ['Str. 1 Decembrie 1918, nr. 40, bl. A3, ap. 7', 'Strada 1 Decembrie 1918'],
    ['Calea 13 Septembrie 90', 'Calea 13 Septembrie'],
    ['Str.Libertăţii nr.1', 'Strada Libertății'],
    ['B-DUL ȘTEFAN CEL MARE 12', 'Bulevardul Ștefan cel Mare'],
    ['bucuresti\nsos. pantelimon 243\n021621', 'Șoseaua Pantelimon'],
    ['Str. P-ța Unirii 15', 'Piața Unirii'],
    ['Bd. Carol I 47', 'Bulevardul Carol I'],
    ['Str. Dr. Iacob Felix 26', 'Strada Dr. Iacob Felix'],
    ['Str. C.A. Rosetti 17', 'Strada C. A. Rosetti'],
    ['Str. Fabrica de Glucoză 9', 'Strada Fabrica de Glucoză'],
    ['Str. Sub Cetate 22C', 'Strada Sub Cetate'],
    ['Str. Malu Roșu 79', 'Strada Malu Roșu'],
    ['Strada Nouă 5', 'Strada Nouă'],
    ['Strada 3, nr. 194', 'Strada 3'],
    ['Kossuth Lajos utca 8', 'Strada Kossuth Lajos'],
    ['Intrarea Lugoj 3', 'Intrarea Lugoj'],
    ['Trandafirilor 41', 'Trandafirilor'],
  ]);
});

describe('numbers', () => {
  defineStreetCases([
    ['Strada Florilor12', 'Strada Florilor'],
    ['StradaFlorilornr12bl.A3', 'Strada Florilor'],
    ['12 Strada Florilor', 'Strada Florilor'],
    ['bl. A3, ap. 7, Strada Florilor', 'Strada Florilor'],
    ['Strada Florilor ⑫', 'Strada Florilor'],
    ['Strada Saturn ١٢', 'Strada Saturn'],
    ['Strada Florilor douăzeci și trei', 'Strada Florilor'],
    ['Strada Florilor XII', 'Strada Florilor'],
    ['Strada Saturn numărul doi', 'Strada Saturn'],
    ['Strada Saturn A3', 'Strada Saturn'],
    ['Strada Saturn scara B etajul doi', 'Strada Saturn'],
    ['Strada Saturn interfon 14', 'Strada Saturn'],
    ['Strada Saturn intrarea B nr. 5', 'Strada Saturn'],
    ['Strada Saturn +40 722 123 456', 'Strada Saturn'],
    ['Str. 1 Decembrie 1228', 'Strada 1 Decembrie'],
    ['Str. 1 Mai 1918', 'Strada 1 Mai'],
    ['Strada Saturn 5 mai sunați o dată', 'Strada Saturn'],
    ['Strada Saturn doi', null],
    ['Strada Ion nouă', null],
    ['Strada Ion treizecișidoi', null],
    ['Strada Ion paișpe', null],
    ['Strada Ion XII', null],
    ['Strada Ion Ⅻ', null],
    ['Strada Ion V', null],
    ['Strada Ion scb ap 5', null],
    ['STRADA FLORILORXII', null],
    ['STRADA SATURNXIV', null],
    ['Strada 12', null],
    ['Strada nr. 12', null],
    ['bl 4 intrarea 2 nr 5', null],
    ['12 mai jos de biserică', null],
  ]);
});

describe("people's names", () => {
  defineStreetCases([
    ['Strada Saturn la Bulai', 'Strada Saturn'],
    ['Strada Saturn fam. Bulai', 'Strada Saturn'],
    ['Strada Saturn\nIon Bulai', 'Strada Saturn'],
    ['Ion Bulai Strada Saturn 5', 'Strada Saturn'],
    ['STRADA FLORILOR ION BULAI 0722123456', 'Strada Florilor'],
    ['Strada FlorilorBulai 5', 'Strada Florilor'],
    ['Strada Mihai Eminescu Bulai 5', 'Strada Mihai Eminescu'],
    ['Strada Lungă Bulai', 'Strada Lungă'],
    ['Ion Bulai, Florilor 5', 'Florilor'],
    ['Strada Saturn ana.bulai@example.com', 'Strada Saturn'],
    ['Strada ana.bulai @ example.com', null],
    ['Strada Saturn Bulai 5', null],
    ['Strada Saturn Maria 5', null],
    ['Strada Saturn Attila 5', null],
    ['Strada Traian Bulai 5', null],
    ['Bd. Regina Maria Bulai 5', null],
    ['strada florilorbulai 5', null],
    ['strada saturnpopescu 5', null],
    ['Strada Ion Popescu 5', null],
    ['Strada: , Ana Bulai', null],
    ['STRADA SATURNIOANA', null],
    ['Ion Bulai 5', null],
    ['Al. Bulai 5', null],
    ['Amariei 5', null],
    ['la Popescu', null],
    ['intrarea Bulai', null],
    ['nr. 5, Vasile Lupu', null],
  ]);
});

describe('the locality', () => {
  it('follows the street, without the number or the postcode', async () => {
    const areaText = await fetchAreaText('Strada Petru Rareș 5, Hârlău 705100', {
      lat: 47.43,
      lng: 26.9,
    });
    assert.equal(areaText, 'Strada Petru Rareș, Hârlău');
  });

  it('follows a street that has no street type', async () => {
    const areaText = await fetchAreaText('Vasile Alecsandri 4, Slănic Moldova', {
      lat: 46.207,
      lng: 26.438,
    });
    assert.equal(areaText, 'Vasile Alecsandri, Slănic-Moldova');
  });

  it('stands alone where houses are numbered without streets', async () => {
    assert.equal(
      await fetchAreaText('nr.349, Poienile Izei', { lat: 47.7, lng: 24.116 }),
      'Poienile Izei',
    );
  });

  it('is the typed one where the pin lies between two', async () => {
    const areaText = await fetchAreaText('Str. Teilor 3, Voluntari', { lat: 44.478, lng: 26.135 });
    assert.equal(areaText, 'Strada Teilor, Voluntari');
  });

  it("is the pin's where a typed name, which may be a surname, is far away", async () => {
    assert.equal(await fetchAreaText('Str. Teilor 3, Roman'), 'Strada Teilor, București');
  });
});

describe('the preview', () => {
  for (const lat of [51.5, Number.MIN_VALUE]) {
    it(`refuses the latitude ${lat}, as posting does`, async () => {
      const response = await user.post('/geo/area', { addressText: 'Str. Teilor 3', lat, lng: 26 });
      assertError(response, 422, 'outside_romania');
    });
  }
});

describe('a posted order', () => {
  it('has the area text that the form previewed', async () => {
    const order = await postOrder(await server.createRecycler());
    const preview = await fetchAreaText(order.addressText, { lat: order.lat, lng: order.lng });
    assert.deepEqual(
      [order.areaText, preview],
      ['Strada Zorelelor, București', 'Strada Zorelelor, București'],
    );
  });
});
