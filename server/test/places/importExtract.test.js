import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createAddressTags, ExtractBuilder } from '@naveta/dev/places/ExtractBuilder.js';
import { importBlocks } from '@naveta/dev/places/importBlocks.js';
import { buildSampleExtract, importSampleExtract } from '@naveta/dev/places/sampleExtract.js';

import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertAtPoint, createGeoClient } from './geoClient.js';

const STREET_NAME = 'Strada Doctor Iacob Felix';
const HOUSE_POINT = [44.4501, 26.08];

const server = await startTestServer();
const { findFirstPlace, findPlaceAt, listLabels } = await createGeoClient(server);

/** Imports one street in București, and whatever `addElements(builder)` adds. */
function importStreet(addElements = () => {}) {
  const builder = new ExtractBuilder();
  builder.addStreet(STREET_NAME, [
    [44.45, 26.078],
    [44.45, 26.084],
  ]);
  addElements(builder);
  return importBlocks(server.context, [builder]);
}

describe('houses', () => {
  for (const method of ['addNode', 'addBuilding', 'addMultipolygon']) {
    it(`locates a house mapped with ${method}`, async () => {
      await importStreet((builder) =>
        builder[method](HOUSE_POINT, createAddressTags(STREET_NAME, '8')),
      );
      assertAtPoint(await findFirstPlace('Felix 8'), HOUSE_POINT);
    });
  }

  it("joins a house that shortens its street's name to that street", async () => {
    await importStreet((builder) =>
      builder.addNode(HOUSE_POINT, createAddressTags('Dr. Felix', '8')),
    );
    assert.deepEqual(await listLabels('Str. Felix 8'), [`${STREET_NAME} 8, București`]);
  });

  it('skips a house whose street tag holds its number', async () => {
    const { houseCount } = await importStreet((builder) =>
      builder.addNode(HOUSE_POINT, createAddressTags('Strada Teilor 8', '8')),
    );
    assert.equal(houseCount, 0);
  });

  it('reads ids beyond 32 bits', async () => {
    const builder = new ExtractBuilder(12_000_000_000);
    builder.addStreet(STREET_NAME, [HOUSE_POINT, HOUSE_POINT]);
    await importBlocks(server.context, [builder]);
    assertAtPoint(await findFirstPlace('Str. Felix'), HOUSE_POINT);
  });
});

describe('streets', () => {
  it('draws no line across the nodes that an extract cuts off', async () => {
    const firstRun = [
      [44.4, 26.1],
      [44.4, 26.101],
    ];
    const secondRun = [
      [44.4, 26.11],
      [44.4, 26.111],
    ];
    await importStreet((builder) =>
      builder.addStreet('Strada Tăiată', [null, ...firstRun, null, ...secondRun]),
    );
    const rows = await server.selectRows(`
      SELECT coordinates FROM places.street_paths JOIN places.streets ON id = street_id
      WHERE name = 'Strada Tăiată' ORDER BY (coordinates->0->>1)::float`);
    assert.deepEqual(
      rows.map((row) => row.coordinates),
      [firstRun, secondRun],
    );
  });

  it('skips a way whose nodes are all cut off', async () => {
    const { streetCount } = await importStreet((builder) =>
      builder.addStreet('Strada Tăiată', [null, null]),
    );
    assert.equal(streetCount, 1);
  });

  it('merges the ways of one street, however they spell it', async () => {
    const { streetCount } = await importStreet((builder) =>
      builder.addStreet('Str. doctor IACOB FELIX', [
        [44.45, 26.084],
        [44.45, 26.09],
      ]),
    );
    assert.equal(streetCount, 1);
  });

  it('skips a path whose name is a description', async () => {
    const { streetCount } = await importStreet((builder) =>
      builder.addStreet(
        'Scurtătură prin parc',
        [
          [44.4, 26.1],
          [44.4, 26.11],
        ],
        'path',
      ),
    );
    assert.equal(streetCount, 1);
  });

  it('removes control characters and cedillas from a name', async () => {
    await importStreet((builder) =>
      builder.addStreet('Strada\0 Şcolii\n', [
        [44.4, 26.1],
        [44.4, 26.11],
      ]),
    );
    assert.deepEqual(await listLabels('str scolii'), ['Strada Școlii, București']);
  });

  it('counts elements that a merged file repeats once', async () => {
    const expectedCounts = await importSampleExtract(server.context);
    assert.deepEqual(
      await importBlocks(server.context, [buildSampleExtract(), buildSampleExtract()]),
      expectedCounts,
    );
  });
});

describe('localities', () => {
  it('adds a village that the bundled data lacks, in the county around it', async () => {
    await importStreet((builder) =>
      builder.addNode([46.7, 23.4], { place: 'hamlet', name: 'Cucuieții din Deal' }),
    );
    assert.deepEqual(await listLabels('cucuietii din deal'), ['Cucuieții din Deal, jud. Cluj']);
  });

  it('does not repeat a bundled locality', async () => {
    const { villageCount } = await importStreet((builder) =>
      builder.addNode([44.436, 26.103], { place: 'city', name: 'București' }),
    );
    assert.equal(villageCount, 0);
  });

  it("gives a street at a city's edge the locality that its houses name", async () => {
    await importStreet((builder) => {
      builder.addStreet('Strada Hotarului', [
        [44.48, 26.14],
        [44.48, 26.142],
      ]);
      builder.addNode(
        [44.4801, 26.14],
        createAddressTags('Strada Hotarului', '1', { 'addr:city': 'Voluntari' }),
      );
    });
    assert.equal(
      (await findPlaceAt({ lat: 44.48, lng: 26.142 })).label,
      'Strada Hotarului, Voluntari, jud. Ilfov',
    );
  });

  it('ignores a locality that a house names from far away', async () => {
    await importStreet((builder) =>
      builder.addNode(HOUSE_POINT, createAddressTags(STREET_NAME, '8', { 'addr:city': 'Iași' })),
    );
    assert.equal((await findFirstPlace('Felix 8')).label, `${STREET_NAME} 8, București`);
  });
});

describe('replacing an import', () => {
  it('leaves nothing of the previous one', async () => {
    await importStreet((builder) =>
      builder.addNode([46.7, 23.4], { place: 'hamlet', name: 'Cucuieții din Deal' }),
    );
    await importSampleExtract(server.context);
    assert.deepEqual(await importStreet(), {
      streetCount: 1,
      houseCount: 0,
      villageCount: 0,
      returnPointCount: 0,
    });
  });

  it('answers from the previous one until the new one commits', async () => {
    await importSampleExtract(server.context);
    // Holds the import at its last DELETE, when the old streets and houses are already deleted.
    const { sequelize } = server.context;
    const transaction = await sequelize.transaction();
    await sequelize.query('SELECT FROM places.return_points FOR UPDATE', { transaction });
    const runningImport = importStreet();
    await waitUntil(async () => {
      const sql =
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
      return (await server.selectRows(sql)).length > 0;
    });

    const placeDuringImport = await findFirstPlace('Bd. Unirii 10');
    await transaction.rollback();
    await runningImport;

    assert.equal(placeDuringImport.label, 'Bulevardul Unirii 10, București');
  });

  it('runs two simultaneous imports one after the other', async () => {
    await Promise.all([importStreet(), importStreet()]);
    assert.deepEqual(await listLabels('Str. Felix'), [`${STREET_NAME}, București`]);
  });
});
