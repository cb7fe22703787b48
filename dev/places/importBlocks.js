import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importExtract } from '@naveta/server/src/features/places/import/importExtract.js';

import { writeExtract } from './writeExtract.js';

/** Writes `blocks` to a temporary extract, and runs the real import on it. */
export async function importBlocks(context, blocks) {
  const directory = await mkdtemp(path.join(tmpdir(), 'naveta-extract-'));
  try {
    const filePath = path.join(directory, 'extract.osm.pbf');
    await writeExtract(filePath, blocks);
    return await importExtract(context, filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
