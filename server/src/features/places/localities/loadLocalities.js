import { executeStatement, selectRow } from '../../../db/query.js';
import { toNameKey } from '../text/tokenize.js';
import { getLocalityKeys } from './localityKeys.js';
import { readBundledLocalities } from './readBundledLocalities.js';

/** Increment this when the dump, its corrections or the search keys change. */
const BUNDLED_DATA_VERSION = 1;

const DELETE_BUNDLED_SQL = `
  DELETE FROM places.locality_names WHERE locality_id > 0;
  DELETE FROM places.localities WHERE id > 0;
  DELETE FROM places.bundled_data`;

const INSERT_LOCALITIES_SQL = `
  INSERT INTO places.localities (id, name, county, population, lat, lng)
  SELECT id, name, county, population, lat, lng
  FROM json_populate_recordset(NULL::places.localities, $rows)`;

const INSERT_NAMES_SQL = `
  INSERT INTO places.locality_names
  SELECT * FROM json_populate_recordset(NULL::places.locality_names, $rows)`;

/** An alias that is another locality's own name is dropped: GeoNames lists "Munteni" under Iași. */
function createNameRows(localities) {
  const nameRows = localities.flatMap(({ id, name }) =>
    getLocalityKeys(name).map((key) => ({ key, locality_id: id, is_alias: false })),
  );
  const nameKeys = new Set(nameRows.map((row) => row.key));
  const aliasRows = localities.flatMap(({ id, aliases }) =>
    [...new Set(aliases.map(toNameKey))]
      .filter((key) => !nameKeys.has(key))
      .map((key) => ({ key, locality_id: id, is_alias: true })),
  );
  return [...nameRows, ...aliasRows];
}

/** Loads the bundled localities unless the database already holds this version of them. */
export async function loadLocalities(database) {
  const loaded = await selectRow(database, 'SELECT version FROM places.bundled_data');
  if (loaded?.version === BUNDLED_DATA_VERSION) return;

  const localities = await readBundledLocalities();
  await executeStatement(database, DELETE_BUNDLED_SQL);
  await executeStatement(database, INSERT_LOCALITIES_SQL, { rows: JSON.stringify(localities) });
  await executeStatement(database, INSERT_NAMES_SQL, {
    rows: JSON.stringify(createNameRows(localities)),
  });
  await executeStatement(database, 'INSERT INTO places.bundled_data VALUES ($version)', {
    version: BUNDLED_DATA_VERSION,
  });
  await executeStatement(database, 'ANALYZE places.localities, places.locality_names');
}
