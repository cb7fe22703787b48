import { readFile } from 'node:fs/promises';

import { executeStatement, selectRow } from '../../../db/query.js';
import { runInTransaction } from '../../../db/transactions.js';
import { ExtractError } from './ExtractError.js';
import { stageExtract } from './stageExtract.js';

const PROGRESS_STEP_PERCENT = 5;

const TABLE_NAMES = `places.localities, places.locality_names, places.streets, places.street_keys,
  places.street_paths, places.houses, places.return_points`;

const COUNT_SQL = `
  SELECT (SELECT count(*) FROM places.streets) AS "streetCount",
    (SELECT count(*) FROM places.houses) AS "houseCount",
    (SELECT count(*) FROM places.localities WHERE id < 0) AS "villageCount",
    (SELECT count(*) FROM places.return_points) AS "returnPointCount"`;

async function executeScript(database, scriptName) {
  const sql = await readFile(new URL(`sql/${scriptName}.sql`, import.meta.url), 'utf8');
  await executeStatement(database, sql);
}

function createReadReporter(reportProgress) {
  let reportedPercent = 0;
  return (fractionRead) => {
    const percent =
      Math.floor((fractionRead * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > reportedPercent) reportProgress(`Reading the extract: ${percent}%`);
    reportedPercent = percent;
  };
}

async function replacePlaces(database, filePath, reportProgress) {
  await selectRow(database, "SELECT pg_advisory_xact_lock(hashtext('naveta.places.import'))");
  await executeScript(database, 'stage');
  await stageExtract(database, filePath, createReadReporter(reportProgress));

  reportProgress('Locating streets and houses');
  await executeScript(database, 'locateFeatures');
  if (!(await selectRow(database, 'SELECT 1 FROM paths LIMIT 1'))) {
    throw new ExtractError(filePath, 'holds no street in Romania');
  }
  reportProgress('Assigning localities');
  await executeScript(database, 'replaceVillages');
  await executeScript(database, 'assignLocalities');
  reportProgress('Grouping houses into streets');
  await executeScript(database, 'groupStreets');
  reportProgress('Replacing the previous import');
  await executeScript(database, 'replaceStreets');
  await executeStatement(database, `ANALYZE ${TABLE_NAMES}`);
  return selectRow(database, COUNT_SQL);
}

/**
 * Replaces all imported places with those of an .osm.pbf file, in one transaction. Returns
 * `{ streetCount, houseCount, villageCount, returnPointCount }`, or throws an ExtractError.
 */
export async function importExtract(database, filePath, { reportProgress = () => {} } = {}) {
  const counts = await runInTransaction(database, () =>
    replacePlaces(database, filePath, reportProgress),
  );
  await executeStatement(database, `VACUUM ${TABLE_NAMES}`);
  return counts;
}
