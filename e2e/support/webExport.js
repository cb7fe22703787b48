import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';

import { startHttpServer } from '@naveta/dev/backend/httpServer.js';
import { ROOT_DIRECTORY } from '@naveta/dev/backend/nodeProcess.js';
import { runExpo } from '@naveta/dev/expoCli.js';
import { HOUR_MS } from '@naveta/rules';
import express from 'express';

// Expo exports only into its own project.
const EXPORTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const SOURCE_PATHS = [
  'dev/app',
  'dev/app.config.js',
  'dev/index.js',
  'mobile',
  'package-lock.json',
  'rules/src',
];
const IGNORED_NAMES = ['.expo', 'android', 'dist', 'ios', 'node_modules', 'test'];

async function listFiles(relativePath) {
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!(await stat(absolutePath)).isDirectory()) return [relativePath];
  const names = (await readdir(absolutePath)).filter((name) => !IGNORED_NAMES.includes(name));
  const lists = await Promise.all(names.map((name) => listFiles(path.join(relativePath, name))));
  return lists.flat();
}

async function hashSources() {
  const hash = createHash('sha256');
  const filePaths = (await Promise.all(SOURCE_PATHS.map(listFiles))).flat().sort();
  for (const filePath of filePaths) {
    hash.update(filePath).update(await readFile(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Recently used exports are kept, since a concurrent run may be serving one. */
async function removeOldExports() {
  for (const name of await readdir(EXPORTS_DIRECTORY)) {
    const directory = path.join(EXPORTS_DIRECTORY, name);
    const { mtimeMs } = await stat(directory);
    if (Date.now() - mtimeMs > HOUR_MS) await rm(directory, { recursive: true, force: true });
  }
}

/** Returns the directory of the dev entry's web export, and builds it if a source has changed. */
export async function buildWebExport() {
  const outputDirectory = path.join(EXPORTS_DIRECTORY, await hashSources());
  if (existsSync(outputDirectory)) {
    await utimes(outputDirectory, new Date(), new Date());
    return outputDirectory;
  }

  await mkdir(EXPORTS_DIRECTORY, { recursive: true });
  await removeOldExports();
  const partialDirectory = `${outputDirectory}.${process.pid}`;
  await runExpo('dev', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    partialDirectory,
  ]);
  if (!existsSync(outputDirectory)) await rename(partialDirectory, outputDirectory);
  return outputDirectory;
}

/** Serves an export on loopback. Every other path gets index.html, as deep links need. */
export async function serveWebExport(directory) {
  const app = express();
  app.use(express.static(directory));
  app.use((request, response) => response.sendFile('index.html', { root: directory }));
  const server = await startHttpServer();
  server.setHandler(app);
  return server;
}
