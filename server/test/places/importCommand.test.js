import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { ExtractBuilder } from '@naveta/dev/places/ExtractBuilder.js';
import { buildSampleExtract } from '@naveta/dev/places/sampleExtract.js';
import { writeExtract } from '@naveta/dev/places/writeExtract.js';

import { importExtract } from '../../src/features/places/import/importExtract.js';
import { startTestServer } from '../support/testServer.js';

const COMMAND_PATH = fileURLToPath(new URL('../../src/commands/importPlaces.js', import.meta.url));

const server = await startTestServer();
const directory = await mkdtemp(path.join(tmpdir(), 'naveta-import-test-'));
after(() => rm(directory, { recursive: true }));

const samplePath = path.join(directory, 'sample.osm.pbf');
await writeExtract(samplePath, [buildSampleExtract()]);
const sampleBytes = await readFile(samplePath);
await importExtract(server.context, samplePath);

function runImportCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, INIT_CWD: directory };
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], { env });
}

function writeForeignExtract(filePath) {
  const builder = new ExtractBuilder();
  builder.addStreet('Rue de Rivoli', [
    [48.86, 2.33],
    [48.86, 2.34],
  ]);
  return writeExtract(filePath, [builder]);
}

describe('npm run places:import', () => {
  it("reads a path relative to the caller's directory, and prints progress and counts", async () => {
    const { stdout } = await runImportCommand('sample.osm.pbf');
    assert.match(
      stdout,
      /100%.*Imported 8 streets, 14 house numbers, 0 villages and 2 return points/s,
    );
  });

  it('exits with one sentence for a missing file', async () => {
    const stderr = `Nothing was imported: ${path.join(directory, 'missing.osm.pbf')} does not exist.\n`;
    await assert.rejects(runImportCommand('missing.osm.pbf'), { code: 1, stderr });
  });

  it('exits with its usage for no file', async () => {
    await assert.rejects(runImportCommand(), { code: 1, stderr: /places:import -- FILE/ });
  });
});

describe('a bad file', () => {
  const listStreets = () => server.selectRows('SELECT id, name FROM places.streets ORDER BY id');
  const createWriter = (contents) => (filePath) => writeFile(filePath, contents);

  for (const [description, writeBadFile, expectedMessage] of [
    ['an empty file', createWriter(''), /is not an OpenStreetMap extract/],
    [
      'an error page',
      createWriter('<html>404 Not Found</html>'),
      /is not an OpenStreetMap extract/,
    ],
    ['a gzip archive', createWriter(gzipSync(sampleBytes)), /is not an OpenStreetMap extract/],
    ['a truncated download', createWriter(sampleBytes.subarray(0, -10)), /is truncated/],
    [
      'a download that ends in zeros',
      createWriter(Buffer.from(sampleBytes).fill(0, sampleBytes.length - 200)),
      /is damaged/,
    ],
    [
      'a file cut off after its nodes',
      (filePath) => writeExtract(filePath, [{ nodes: buildSampleExtract().nodes }]),
      /holds no street in Romania/,
    ],
    ['an extract of another country', writeForeignExtract, /holds no street in Romania/],
    [
      'a history file',
      (filePath) => writeExtract(filePath, [buildSampleExtract()], ['HistoricalInformation']),
      /unsupported PBF feature HistoricalInformation/,
    ],
  ]) {
    it(`is refused, leaving the old data: ${description}`, async () => {
      const filePath = path.join(directory, 'bad.osm.pbf');
      await writeBadFile(filePath);
      const expectedStreets = await listStreets();

      await assert.rejects(importExtract(server.context, filePath), {
        name: 'ExtractError',
        message: expectedMessage,
      });

      assert.deepEqual(await listStreets(), expectedStreets);
    });
  }

  it('is refused when it is a directory', async () => {
    await assert.rejects(importExtract(server.context, directory), { name: 'ExtractError' });
  });
});
