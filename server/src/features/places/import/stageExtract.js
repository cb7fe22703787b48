/** Copies an extract into temporary tables, so that memory use does not grow with the file. */
import { isInRomania } from '@naveta/rules';

import { executeStatement } from '../../../db/query.js';
import { CLASSIFIERS } from './classifyElement.js';
import { readExtract } from './readExtract.js';

const BATCH_SIZE = 8000;
const COORDINATE_SCALE = 1e7;

const INSERT_NODES_SQL = `
  INSERT INTO staged_nodes SELECT unnest($ids::bigint[]), unnest($lats::integer[]), unnest($lngs::integer[])`;

const INSERT_WAYS_SQL = `
  INSERT INTO staged_ways SELECT unnest($ids::bigint[]), unnest($firstNodeIds::bigint[]), unnest($middleNodeIds::bigint[])`;

/** Formats integers as a PostgreSQL array, several times faster than the driver's general encoder. */
function formatIntegerArray(items, getInteger) {
  return `{${items.map(getInteger).join()}}`;
}

async function insertNodes(database, elements) {
  const nodes = elements.filter(
    ({ type, lat, lon }) => type === 'node' && isInRomania({ lat, lng: lon }),
  );
  if (nodes.length === 0) return;
  await executeStatement(database, INSERT_NODES_SQL, {
    ids: formatIntegerArray(nodes, (node) => node.id),
    lats: formatIntegerArray(nodes, (node) => Math.round(node.lat * COORDINATE_SCALE)),
    lngs: formatIntegerArray(nodes, (node) => Math.round(node.lon * COORDINATE_SCALE)),
  });
}

async function insertWays(database, elements) {
  const ways = elements.filter(({ type, refs }) => type === 'way' && refs.length > 0);
  if (ways.length === 0) return;
  await executeStatement(database, INSERT_WAYS_SQL, {
    ids: formatIntegerArray(ways, (way) => way.id),
    firstNodeIds: formatIntegerArray(ways, ({ refs }) => refs[0]),
    middleNodeIds: formatIntegerArray(ways, ({ refs }) => refs[Math.floor(refs.length / 2)]),
  });
}

function describeGeometry({ type, id, refs, members }) {
  if (type === 'node') return { node_ids: [id] };
  if (type === 'way') return { node_ids: refs };
  const outerWays = members.filter((member) => member.type === 'way' && member.role !== 'inner');
  return { way_ids: outerWays.map((member) => member.ref) };
}

async function insertRows(database, tableName, rows) {
  if (rows.length === 0) return;
  const sql = `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $rows)`;
  await executeStatement(database, sql, { rows: JSON.stringify(rows) });
}

/** An element's feature id is its position in the file, since nodes and ways can share an id. */
async function insertFeatures(database, elements, firstFeatureId) {
  const geometryRows = new Map();
  for (const [tableName, classifyElement] of Object.entries(CLASSIFIERS)) {
    const tableRows = [];
    for (const [index, element] of elements.entries()) {
      if (!element.tags) continue;
      const featureId = firstFeatureId + index;
      for (const row of classifyElement(element)) {
        tableRows.push({ feature_id: featureId, ...row });
        geometryRows.set(featureId, { feature_id: featureId, ...describeGeometry(element) });
      }
    }
    await insertRows(database, tableName, tableRows);
  }
  await insertRows(database, 'staged_geometries', [...geometryRows.values()]);
}

/** Fills the tables of sql/stage.sql, and calls `onBlockStaged(fractionRead)` after each block. */
export async function stageExtract(database, filePath, onBlockStaged) {
  let elementCount = 0;
  for await (const { elements, fractionRead } of readExtract(filePath)) {
    for (let start = 0; start < elements.length; start += BATCH_SIZE) {
      const batch = elements.slice(start, start + BATCH_SIZE);
      await insertNodes(database, batch);
      await insertWays(database, batch);
      await insertFeatures(database, batch, elementCount);
      elementCount += batch.length;
    }
    onBlockStaged(fractionRead);
  }
}
