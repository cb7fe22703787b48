import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { Umzug } from 'umzug';

import { StartupError } from '../config/StartupError.js';
import { executeStatement, selectRow, selectRows } from './query.js';
import { runInTransaction } from './transactions.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

export async function hasTable(context, tableName) {
  const sql = 'SELECT to_regclass($tableName) IS NOT NULL AS exists';
  return (await selectRow(context, sql, { tableName })).exists;
}

async function listExecutedMigrations(context) {
  if (!(await hasTable(context, 'migrations'))) return [];
  const rows = await selectRows(context, 'SELECT name FROM migrations');
  return rows.map((row) => row.name);
}

function createMigrator(context) {
  return new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => context.sequelize.query(await readFile(path, 'utf8')),
      }),
    },
    // Umzug's own storage creates its table on every read, and a starting server must not write.
    storage: {
      executed: () => listExecutedMigrations(context),
      logMigration: ({ name }) =>
        executeStatement(context, 'INSERT INTO migrations VALUES ($name)', { name }),
      unlogMigration: ({ name }) =>
        executeStatement(context, 'DELETE FROM migrations WHERE name = $name', { name }),
    },
    logger: undefined,
  });
}

/**
 * Applies pending migrations and loads reference data, all or nothing. A second process waits for
 * the lock and then finds nothing to do.
 *
 * @returns The names of the migrations applied.
 */
export function migrateDatabase(context) {
  return runInTransaction(context, async () => {
    await selectRow(context, "SELECT pg_advisory_xact_lock(hashtext('naveta.migrate'))");
    await executeStatement(
      context,
      'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
    );
    const migrations = await createMigrator(context).up();
    for (const feature of context.features) await feature.loadReferenceData?.(context);
    return migrations.map((migration) => migration.name);
  });
}

export async function assertSchemaCurrent(context) {
  const [pendingMigration] = await createMigrator(context).pending();
  if (pendingMigration) {
    throw new StartupError(
      `The database schema is behind (${pendingMigration.name} is pending): run npm run migrate.`,
    );
  }
}
