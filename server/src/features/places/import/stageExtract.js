/** Copies an extract into temporary tables, so that memory use does not grow with the file. */
import { isInRomania } from '@naveta/rules';

import { executeStatement } from '../../../db/query.js';
import { CLASSIFIERS } from './classifyElement.js';
import { readExtract } from './readExtract.js';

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
  const nodes = elements.filter((element) => element.type === 'node' && isInRomania(element));
  if (nodes.length === 0) return;
  await executeStatement(database, INSERT_NODES_SQL, {
    ids: formatIntegerArray(nodes, (node) => node.id),
    lats: formatIntegerArray(nodes, (node) => Math.round(node.lat * COORDINATE_SCALE)),
    lngs: formatIntegerArray(nodes, (node) => Math.round(node.lng * COORDINATE_SCALE)),
  });
}

async function insertWays(database, elements) {
  const ways = elements.filter(({ type, nodeIds }) => type === 'way' && nodeIds.length > 0);
  if (ways.length === 0) return;
  await executeStatement(database, INSERT_WAYS_SQL, {
    ids: formatIntegerArray(ways, (way) => way.id),
    firstNodeIds: formatIntegerArray(ways, ({ nodeIds }) => nodeIds[0]),
    middleNodeIds: formatIntegerArray(
      ways,
      ({ nodeIds }) => nodeIds[Math.floor(nodeIds.length / 2)],
    ),
  });
}

function describeGeometry({ type, id, nodeIds, outerWayIds }) {
  return { node_ids: type === 'node' ? [id] : nodeIds, way_ids: outerWayIds };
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

/** Fills the tables of sql/stage.sql, and calls `onProgress(fractionRead)` after each batch. */
export async function stageExtract(database, filePath, onProgress) {
  let elementCount = 0;
  for await (const { elements, fractionRead } of readExtract(filePath)) {
    await insertNodes(database, elements);
    await insertWays(database, elements);
    await insertFeatures(database, elements, elementCount);
    elementCount += elements.length;
    onProgress(fractionRead);
  }
}
