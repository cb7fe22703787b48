import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';

import { queryMaintenanceDatabase } from '../../backend/databases.js';
import { createTestDatabase, queryDatabase, runMigrateCommand } from '../support/production.js';

const [{ isSuperuser }] = await queryMaintenanceDatabase(
  'SELECT rolsuper AS "isSuperuser" FROM pg_roles WHERE rolname = current_user',
);

function listAppliedNames(output) {
  return [...output.matchAll(/^Applied (\S+)$/gm)].map(([, name]) => name).sort();
}

async function listRecordedNames(database) {
  const rows = await queryDatabase(database.url, 'SELECT name FROM migrations');
  return rows.map(({ name }) => name).sort();
}

test('two processes that migrate at once apply each migration once', async (testContext) => {
  const database = await createTestDatabase(testContext, { migrate: false });

  const outputs = await Promise.all([
    runMigrateCommand(database.url),
    runMigrateCommand(database.url),
  ]);

  assert.deepEqual(listAppliedNames(outputs.join('')), await listRecordedNames(database));
});

test(
  'a plain database owner can migrate',
  { skip: !isSuperuser && 'creating the owner needs a superuser in DATABASE_URL' },
  async (testContext) => {
    const database = await createTestDatabase(testContext, { migrate: false });
    const ownerUrl = new URL(database.url);
    ownerUrl.username = `${database.name}_owner`;
    ownerUrl.password = randomBytes(16).toString('hex');
    await queryMaintenanceDatabase(
      `CREATE ROLE ${ownerUrl.username} LOGIN PASSWORD '${ownerUrl.password}'`,
    );
    testContext.after(() => queryMaintenanceDatabase(`DROP ROLE ${ownerUrl.username}`));
    await queryMaintenanceDatabase(`ALTER DATABASE ${database.name} OWNER TO ${ownerUrl.username}`);

    const output = await runMigrateCommand(ownerUrl.href);

    assert.deepEqual(listAppliedNames(output), await listRecordedNames(database));
  },
);
