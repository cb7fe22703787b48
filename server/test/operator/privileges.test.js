import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, it } from 'node:test';

import {
  createThrowawayDatabase,
  queryMaintenanceDatabase,
} from '@naveta/dev/backend/databases.js';

import { migrateDatabase } from '../../src/db/migrate.js';
import { runWithDatabase } from '../../src/openDatabase.js';
import { callOperator, createWithdrawal, startAuditedServer } from '../money/support.js';
import { createOperator } from './support.js';

const server = await startAuditedServer();

describe("an operator's login", () => {
  it('has no privilege on any table', async (testContext) => {
    const operator = await createOperator(server, testContext);
    const sql = `
      SELECT relname FROM pg_class
      WHERE relkind = 'r' AND relnamespace::regnamespace::text IN ('public', 'operator')
        AND has_table_privilege(oid, 'SELECT, INSERT, UPDATE, DELETE, TRUNCATE')`;
    assert.deepEqual(await operator.selectRows(sql), []);
  });

  it('cannot write through a view', async (testContext) => {
    const operator = await createOperator(server, testContext);
    const update = operator.selectRows('UPDATE operator.accounts SET suspended_at = NULL');
    await assert.rejects(update, /permission denied/);
  });

  it('is recorded with its reason and the outcome', async (testContext) => {
    const operator = await createOperator(server, testContext);
    const { withdrawal } = await createWithdrawal(server);
    await callOperator(operator, 'reject_withdrawal', withdrawal.id, 'The account is closed');
    await server.runJobs();
    const sql = 'SELECT decided_by, note, outcome FROM operator.decisions WHERE subject_id = $1';
    assert.deepEqual(await operator.selectRows(sql, [withdrawal.id]), [
      {
        decided_by: operator.name,
        note: 'The account is closed',
        outcome: 'rejected and refunded',
      },
    ]);
  });

  it("is not misled by the operator's own temporary table", async (testContext) => {
    const operator = await createOperator(server, testContext);
    const { withdrawal } = await createWithdrawal(server);
    await operator.selectRows('CREATE TEMPORARY TABLE withdrawals (id uuid)');
    const result = await callOperator(operator, 'pay_withdrawal', withdrawal.id, 'OP 1');
    assert.equal(result, `${withdrawal.reference}: 30.00 RON paid`);
  });
});

describe('every SECURITY DEFINER function', () => {
  it('pins its search_path', async () => {
    const rows = await server.selectRows('SELECT DISTINCT proconfig FROM pg_proc WHERE prosecdef');
    assert.deepEqual(rows, [{ proconfig: ['search_path=public, pg_temp'] }]);
  });

  it('needs a grant', async () => {
    const sql = `
      SELECT proname FROM pg_proc
      WHERE prosecdef AND has_function_privilege('public', oid, 'EXECUTE')`;
    assert.deepEqual(await server.selectRows(sql), []);
  });
});

describe('the migrations', () => {
  it('need only a database owner', async (testContext) => {
    const { name, url, drop } = await createThrowawayDatabase({ migrate: false });
    const password = randomBytes(16).toString('hex');
    await queryMaintenanceDatabase(`CREATE ROLE ${name} LOGIN PASSWORD '${password}'`);
    testContext.after(() => drop().then(() => queryMaintenanceDatabase(`DROP ROLE ${name}`)));
    await queryMaintenanceDatabase(`ALTER DATABASE ${name} OWNER TO ${name}`);

    const { href } = Object.assign(new URL(url), { username: name, password });
    const migrationNames = await runWithDatabase(href, migrateDatabase);
    assert.ok(migrationNames.includes('099-operator-privileges.sql'));
  });
});
