import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after } from 'node:test';
import { promisify } from 'node:util';

import { selectRows } from '@naveta/server/src/db/query.js';
import { runWithDatabase } from '@naveta/server/src/openDatabase.js';

import { createThrowawayDatabase } from '../../backend/databases.js';
import { startNodeProcess } from '../../backend/nodeProcess.js';
import { startStandIns } from '../../backend/standIns.js';

export const runProgram = promisify(execFile);

/** Returns every server setting but DATABASE_URL, and the stand-ins that they point to. */
export async function startOutsideServices() {
  const standIns = await startStandIns({ publicUrl: 'https://api.naveta.example' });
  after(() => standIns.stop());
  // Generous, so that a busy machine is not taken for a dead database.
  return { ...standIns, settings: { ...standIns.settings, DATABASE_TIMEOUT_MS: '60000' } };
}

/** Creates a throwaway database that is dropped after the test. */
export async function createTestDatabase(testContext, options) {
  const database = await createThrowawayDatabase(options);
  testContext.after(database.drop);
  return database;
}

export function queryDatabase(databaseUrl, sql) {
  return runWithDatabase(databaseUrl, (database) => selectRows(database, sql));
}

/** Runs what `npm run migrate` runs, asserts that it succeeds, and returns its output. */
export async function runMigrateCommand(databaseUrl, options) {
  const command = startNodeProcess(
    ['server/src/commands/migrate.js'],
    { DATABASE_URL: databaseUrl },
    options,
  );
  const { exitCode, output } = await command.exited;
  assert.equal(exitCode, 0, output);
  return output;
}
