/**
 * Decodes a PBF data block one element at a time. A block may hold millions of nodes, and a parser
 * that returns it whole then needs well over 1 GB. Field numbers are those of osmformat.proto.
 */
import Pbf from 'pbf';

import {
  decodeText,
  decodeZigZag,
  iterateFields,
  iterateRepeatedField,
  readMessage,
  readPackedVarints,
} from './protobuf.js';

const BLOCK = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { id: 1, lat: 8, lng: 9, denseTags: 10 };
const WAY = { nodeIds: 8 };
const RELATION = { roles: 8, memberIds: 9, memberTypes: 10 };

const DEFAULT_GRANULARITY = 100;
const NANODEGREES_PER_DEGREE = 1e9;
const WAY_MEMBER_TYPE = 1;

function readDeltaCodedIds(bytes) {
  let id = 0;
  return readPackedVarints(bytes).map((delta) => (id += decodeZigZag(delta)));
}

function readTags(fields, { strings }) {
  if (!fields.has(ELEMENT.keys)) return null;
  const values = readPackedVarints(fields.get(ELEMENT.values));
  const keys = readPackedVarints(fields.get(ELEMENT.keys));
  return Object.fromEntries(keys.map((key, index) => [strings[key], strings[values[index]]]));
}

/** The tags of all dense nodes form one list of keys and values, with a 0 after each node. */
function readDenseTags(pbf, { strings }) {
  let tags = null;
  while (pbf.pos < pbf.length) {
    const key = pbf.readVarint();
    if (key === 0) break;
    tags ??= {};
    tags[strings[key]] = strings[pbf.readVarint()];
  }
  return tags;
}

function createNode({ id, lat, lng }, tags, { granularity, latOffset, lngOffset }) {
  return {
    type: 'node',
    id,
    lat: (latOffset + lat * granularity) / NANODEGREES_PER_DEGREE,
    lng: (lngOffset + lng * granularity) / NANODEGREES_PER_DEGREE,
    tags,
  };
}

function* decodeDenseNodes(fields, block) {
  const [ids, lats, lngs, tags] = [NODE.id, NODE.lat, NODE.lng, NODE.denseTags].map(
    (fieldNumber) => new Pbf(fields.get(fieldNumber)),
  );
  const current = { id: 0, lat: 0, lng: 0 };
  while (ids.pos < ids.length) {
    current.id += ids.readSVarint();
    current.lat += lats.readSVarint();
    current.lng += lngs.readSVarint();
    yield createNode(current, readDenseTags(tags, block), block);
  }
}

function decodeNode(fields, block) {
  const [id, lat, lng] = [NODE.id, NODE.lat, NODE.lng].map((number) =>
    decodeZigZag(fields.get(number)),
  );
  return createNode({ id, lat, lng }, readTags(fields, block), block);
}

function decodeWay(fields, block) {
  const nodeIds = readDeltaCodedIds(fields.get(WAY.nodeIds));
  return { type: 'way', id: fields.get(ELEMENT.id), nodeIds, tags: readTags(fields, block) };
}

function decodeRelation(fields, block) {
  const roles = readPackedVarints(fields.get(RELATION.roles));
  const types = readPackedVarints(fields.get(RELATION.memberTypes));
  const outerWayIds = readDeltaCodedIds(fields.get(RELATION.memberIds)).filter(
    (_id, index) => types[index] === WAY_MEMBER_TYPE && block.strings[roles[index]] !== 'inner',
  );
  return {
    type: 'relation',
    id: fields.get(ELEMENT.id),
    outerWayIds,
    tags: readTags(fields, block),
  };
}

/**
 * Yields `{ type, id, tags }` with a node's `lat` and `lng`, a way's `nodeIds` or a relation's
 * `outerWayIds`. `tags` is null for an untagged element.
 */
export function* decodeBlock(bytes) {
  const fields = readMessage(bytes);
  const block = {
    strings: Array.from(iterateFields(fields.get(BLOCK.stringTable)), ([, text]) =>
      decodeText(text),
    ),
    granularity: fields.get(BLOCK.granularity) ?? DEFAULT_GRANULARITY,
    latOffset: fields.get(BLOCK.latOffset) ?? 0,
    lngOffset: fields.get(BLOCK.lngOffset) ?? 0,
  };
  for (const group of iterateRepeatedField(bytes, BLOCK.group)) {
    for (const [fieldNumber, message] of iterateFields(group)) {
      if (fieldNumber === GROUP.denseNodes) yield* decodeDenseNodes(readMessage(message), block);
      if (fieldNumber === GROUP.node) yield decodeNode(readMessage(message), block);
      if (fieldNumber === GROUP.way) yield decodeWay(readMessage(message), block);
      if (fieldNumber === GROUP.relation) yield decodeRelation(readMessage(message), block);
    }
  }
}
