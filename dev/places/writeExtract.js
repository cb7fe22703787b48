/** Writes .osm.pbf files for tests and benchmarks. Field numbers are those of the OSM PBF format. */
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

const COORDINATE_SCALE = 1e7;
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function toDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function createStringTable() {
  const indexes = new Map([['', 0]]);
  return {
    getIndex(text) {
      if (!indexes.has(text)) indexes.set(text, indexes.size);
      return indexes.get(text);
    },
    encode: () =>
      encodeMessage((pbf) => indexes.forEach((_index, text) => pbf.writeStringField(1, text))),
  };
}

function encodeDenseNodes(nodes, strings) {
  const scale = (degrees) => Math.round(degrees * COORDINATE_SCALE);
  const listTagIndexes = ({ tags = {} }) => [
    ...Object.entries(tags).flat().map(strings.getIndex),
    0,
  ];
  return encodeMessage((pbf) => {
    pbf.writePackedSVarint(1, toDeltas(nodes.map((node) => node.id)));
    pbf.writePackedSVarint(8, toDeltas(nodes.map((node) => scale(node.lat))));
    pbf.writePackedSVarint(9, toDeltas(nodes.map((node) => scale(node.lng))));
    pbf.writePackedVarint(10, nodes.flatMap(listTagIndexes));
  });
}

function writeIdAndTags(pbf, { id, tags = {} }, strings) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(strings.getIndex));
  pbf.writePackedVarint(3, Object.values(tags).map(strings.getIndex));
}

function encodeWay(way, strings) {
  return encodeMessage((pbf) => {
    writeIdAndTags(pbf, way, strings);
    pbf.writePackedSVarint(8, toDeltas(way.nodeIds));
  });
}

function encodeRelation(relation, strings) {
  const { outerWayIds } = relation;
  return encodeMessage((pbf) => {
    writeIdAndTags(pbf, relation, strings);
    pbf.writePackedVarint(
      8,
      outerWayIds.map(() => strings.getIndex('outer')),
    );
    pbf.writePackedSVarint(9, toDeltas(outerWayIds));
    pbf.writePackedVarint(
      10,
      outerWayIds.map(() => WAY_MEMBER_TYPE),
    );
  });
}

function encodeDataBlock({ nodes = [], ways = [], relations = [] }) {
  const strings = createStringTable();
  const groups = [
    [2, nodes.length > 0 ? [encodeDenseNodes(nodes, strings)] : []],
    [3, ways.map((way) => encodeWay(way, strings))],
    [4, relations.map((relation) => encodeRelation(relation, strings))],
  ].filter(([, messages]) => messages.length > 0);
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, strings.encode());
    for (const [fieldNumber, messages] of groups) {
      const writeGroup = (group) =>
        messages.forEach((message) => group.writeBytesField(fieldNumber, message));
      pbf.writeBytesField(2, encodeMessage(writeGroup));
    }
  });
}

function frameBlock(type, data) {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* encodeExtract(blocks, requiredFeatures) {
  const writeFeatures = (pbf) =>
    requiredFeatures.forEach((feature) => pbf.writeStringField(4, feature));
  yield frameBlock('OSMHeader', encodeMessage(writeFeatures));
  for (const block of blocks) yield frameBlock('OSMData', encodeDataBlock(block));
}

/** `blocks` is an iterable of `{ nodes, ways, relations }`, as ExtractBuilder makes them. */
export function writeExtract(
  filePath,
  blocks,
  requiredFeatures = ['OsmSchema-V0.6', 'DenseNodes'],
) {
  return writeFile(filePath, encodeExtract(blocks, requiredFeatures));
}
