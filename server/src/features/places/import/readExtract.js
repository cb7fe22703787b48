/**
 * Reads an .osm.pbf file one block at a time. osm-pbf-parser-node decodes the blocks, but its stream
 * is not used: it throws uncatchable errors on bad input, and buffers a wrong file whole.
 */
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { parse as parseBlock } from 'osm-pbf-parser-node';
import Pbf from 'pbf';

import { ExtractError } from './ExtractError.js';

const inflateAsync = promisify(inflate);

// The limits of the PBF format.
const LENGTH_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const WRONG_FORMAT = 'is not an OpenStreetMap extract in the .osm.pbf format';
const TRUNCATED = 'is truncated, so download it again';
const DAMAGED = 'is damaged, so download it again';

class EndOfFileError extends Error {}

function readBlobHeaderField(tag, header, pbf) {
  if (tag === 1) header.type = pbf.readString();
  if (tag === 3) header.blobLength = pbf.readVarint();
}

function readBlobField(tag, blob, pbf) {
  if (tag === 1) blob.raw = pbf.readBytes();
  if (tag === 3) blob.compressed = pbf.readBytes();
}

function readRequiredFeature(tag, features, pbf) {
  if (tag === 4) features.push(pbf.readString());
}

async function readBytes(file, { offset, length, maxLength }) {
  if (!(length <= maxLength)) throw new RangeError(`length ${length} exceeds ${maxLength} bytes`);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
  if (bytesRead < length) throw new EndOfFileError();
  return buffer;
}

async function readBlock(file, offset) {
  const lengthBytes = await readBytes(file, {
    offset,
    length: LENGTH_BYTES,
    maxLength: LENGTH_BYTES,
  });
  const headerOffset = offset + LENGTH_BYTES;
  const headerBytes = await readBytes(file, {
    offset: headerOffset,
    length: lengthBytes.readUInt32BE(),
    maxLength: MAX_HEADER_BYTES,
  });
  const { type, blobLength } = new Pbf(headerBytes).readFields(readBlobHeaderField, {});
  const blobOffset = headerOffset + headerBytes.length;
  const blobBytes = await readBytes(file, {
    offset: blobOffset,
    length: blobLength,
    maxLength: MAX_BLOCK_BYTES,
  });
  const { raw, compressed } = new Pbf(blobBytes).readFields(readBlobField, {});
  const data = raw ?? (await inflateAsync(compressed, { maxOutputLength: MAX_BLOCK_BYTES }));
  return { type, data, nextOffset: blobOffset + blobLength };
}

/** Returns the offset of the first data block. */
async function readFileHeader(file, filePath) {
  const block = await readBlock(file, 0).catch(() => null);
  if (block?.type !== 'OSMHeader') throw new ExtractError(filePath, WRONG_FORMAT);
  const features = new Pbf(block.data).readFields(readRequiredFeature, []);
  const unsupportedFeature = features.find((feature) => !SUPPORTED_FEATURES.includes(feature));
  if (unsupportedFeature) {
    throw new ExtractError(filePath, `needs the unsupported PBF feature ${unsupportedFeature}`);
  }
  return block.nextOffset;
}

async function readElements(file, filePath, offset) {
  try {
    const { type, data, nextOffset } = await readBlock(file, offset);
    const elements = type === 'OSMData' ? parseBlock(data, { withTags: true }) : [];
    return { elements, nextOffset };
  } catch (error) {
    const problem = error instanceof EndOfFileError ? TRUNCATED : DAMAGED;
    throw new ExtractError(filePath, problem, { cause: error });
  }
}

async function openExtract(filePath) {
  try {
    return await open(filePath);
  } catch (error) {
    const problem = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw new ExtractError(filePath, problem, { cause: error });
  }
}

/** Yields `{ elements, fractionRead }` for each block, or throws an ExtractError. */
export async function* readExtract(filePath) {
  const file = await openExtract(filePath);
  try {
    const { size } = await file.stat();
    let offset = await readFileHeader(file, filePath);
    while (offset < size) {
      const { elements, nextOffset } = await readElements(file, filePath, offset);
      offset = nextOffset;
      yield { elements, fractionRead: offset / size };
    }
  } finally {
    await file.close();
  }
}
