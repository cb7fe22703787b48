import { StartupError } from '@naveta/server/src/config/StartupError.js';
import { DEVELOPMENT_MARKER_TABLE } from '@naveta/server/src/db/developmentMarker.js';
import { hasTable, migrateDatabase } from '@naveta/server/src/db/migrate.js';
import { executeStatement, selectRow } from '@naveta/server/src/db/query.js';
import { runInTransaction } from '@naveta/server/src/db/transactions.js';
import { runWithDatabase } from '@naveta/server/src/openDatabase.js';

import { queryMaintenanceDatabase } from './databases.js';
import { seedDatabase } from './seed/index.js';

async function createDatabaseIfMissing(databaseUrl) {
  const name = new URL(databaseUrl).pathname.slice(1);
  if (!name) throw new StartupError('DATABASE_URL must end in the name of a database.');
  const [statement] = await queryMaintenanceDatabase(
    `SELECT format('CREATE DATABASE %I TEMPLATE template0 ENCODING UTF8', $name::text) AS sql
     WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = $name::text)`,
    { name },
  );
  if (statement) await queryMaintenanceDatabase(statement.sql);
}

/** A database with users and no marker may be production's, so it is left untouched. */
async function markDatabase(database) {
  if (await hasTable(database, DEVELOPMENT_MARKER_TABLE)) return;
  const hasUsers =
    (await hasTable(database, 'users')) && (await selectRow(database, 'SELECT FROM users LIMIT 1'));
  if (hasUsers) {
    throw new StartupError(
      'DATABASE_URL names a database that has users and was not made by npm run dev: name another one.',
    );
  }
  await executeStatement(
    database,
    `CREATE TABLE ${DEVELOPMENT_MARKER_TABLE} AS SELECT false AS is_seeded`,
  );
}

export async function prepareDevelopmentDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  await runWithDatabase(databaseUrl, async (database) => {
    await markDatabase(database);
    await migrateDatabase(database);
  });
}

/** The seed and its flag commit together, so an interrupted seed leaves nothing behind. */
export function seedDatabaseOnce(context) {
  return runInTransaction(context, async () => {
    const rowCount = await executeStatement(
      context,
      `UPDATE ${DEVELOPMENT_MARKER_TABLE} SET is_seeded = true WHERE NOT is_seeded`,
    );
    if (rowCount > 0) await seedDatabase(context);
  });
}
