import { randomBytes } from 'node:crypto';

import { parseDatabaseUrl, readEnvironment } from '@naveta/server/src/config/settings.js';
import { StartupError } from '@naveta/server/src/config/StartupError.js';
import { migrateDatabase } from '@naveta/server/src/db/migrate.js';
import { selectRows } from '@naveta/server/src/db/query.js';
import { runWithDatabase } from '@naveta/server/src/openDatabase.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/naveta_dev';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

export function getDevelopmentDatabaseUrl() {
  return parseDatabaseUrl({ DATABASE_URL: readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL });
}

/** The address of another database on the server at DATABASE_URL. */
function buildDatabaseUrl(databaseName) {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the server's `postgres` database, and not in the one that DATABASE_URL names. */
export async function queryMaintenanceDatabase(sql, bind) {
  try {
    return await runWithDatabase(buildDatabaseUrl('postgres'), (database) =>
      selectRows(database, sql, bind),
    );
  } catch (error) {
    if (error.parent?.code !== INSUFFICIENT_PRIVILEGE_SQLSTATE) throw error;
    throw new StartupError(`The login in DATABASE_URL lacks a privilege: ${error.message}.`);
  }
}

/**
 * Creates a database with a random name, and returns its `name`, `url` and `drop()`. `template`
 * names a migrated database to copy, which is quicker than migrating.
 */
export async function createThrowawayDatabase({ template, migrate = !template } = {}) {
  const name = `naveta_test_${randomBytes(8).toString('hex')}`;
  const url = buildDatabaseUrl(name);
  const drop = () => queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`);
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${name} TEMPLATE ${template ?? 'template0'} ENCODING 'UTF8'`,
  );
  try {
    if (migrate) await runWithDatabase(url, migrateDatabase);
  } catch (error) {
    await drop();
    throw error;
  }
  return { name, url, drop };
}
