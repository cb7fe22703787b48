/** Reads an .osm.pbf file one block at a time. Field numbers are those of fileformat.proto. */
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { decodeBlock } from './decodeBlock.js';
import { ExtractError } from './ExtractError.js';
import { decodeText, iterateRepeatedField, readMessage } from './protobuf.js';

const inflateAsync = promisify(inflate);

const BLOB_HEADER = { type: 1, blobLength: 3 };
const BLOB = { raw: 1, compressed: 3 };
const FILE_HEADER = { requiredFeature: 4 };

const LENGTH_BYTES = 4;
/** The limit that the PBF format sets. */
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const BATCH_SIZE = 8000;

class EndOfFileError extends Error {}

async function readBytes(file, offset, length) {
  if (length > MAX_BLOCK_BYTES) throw new RangeError(`length ${length} exceeds ${MAX_BLOCK_BYTES}`);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
  if (bytesRead < length) throw new EndOfFileError();
  return buffer;
}

async function readBlock(file, offset) {
  const headerLength = (await readBytes(file, offset, LENGTH_BYTES)).readUInt32BE();
  const header = readMessage(await readBytes(file, offset + LENGTH_BYTES, headerLength));
  const blobOffset = offset + LENGTH_BYTES + headerLength;
  const blobLength = header.get(BLOB_HEADER.blobLength);
  const blob = readMessage(await readBytes(file, blobOffset, blobLength));
  const data =
    blob.get(BLOB.raw) ??
    (await inflateAsync(blob.get(BLOB.compressed), { maxOutputLength: MAX_BLOCK_BYTES }));
  return {
    type: decodeText(header.get(BLOB_HEADER.type)),
    data,
    nextOffset: blobOffset + blobLength,
  };
}

/** Returns the offset of the first data block. */
async function readFileHeader(file, filePath) {
  const block = await readBlock(file, 0).catch(() => null);
  if (block?.type !== 'OSMHeader') {
    throw new ExtractError(filePath, 'is not an OpenStreetMap extract in the .osm.pbf format');
  }
  const features = Array.from(
    iterateRepeatedField(block.data, FILE_HEADER.requiredFeature),
    decodeText,
  );
  const unsupportedFeature = features.find((feature) => !SUPPORTED_FEATURES.includes(feature));
  if (unsupportedFeature) {
    throw new ExtractError(filePath, `needs the unsupported PBF feature ${unsupportedFeature}`);
  }
  return block.nextOffset;
}

function* splitIntoBatches(elements) {
  let batch = [];
  for (const element of elements) {
    batch.push(element);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

async function* readDataBlocks(file, filePath, startOffset) {
  const { size } = await file.stat();
  try {
    for (let offset = startOffset; offset < size;) {
      const { type, data, nextOffset } = await readBlock(file, offset);
      offset = nextOffset;
      for (const elements of splitIntoBatches(type === 'OSMData' ? decodeBlock(data) : [])) {
        yield { elements, fractionRead: offset / size };
      }
    }
  } catch (error) {
    const problem = error instanceof EndOfFileError ? 'is truncated' : 'is damaged';
    throw new ExtractError(filePath, `${problem}, so download it again`, { cause: error });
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

/** Yields `{ elements, fractionRead }` with the elements of `decodeBlock`, or throws an ExtractError. */
export async function* readExtract(filePath) {
  const file = await openExtract(filePath);
  try {
    yield* readDataBlocks(file, filePath, await readFileHeader(file, filePath));
  } finally {
    await file.close();
  }
}
