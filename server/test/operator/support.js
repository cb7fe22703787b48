import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import pg from 'pg';

const GUIDE = readFileSync(new URL('../../../docs/operator.md', import.meta.url), 'utf8');
/** The SQL blocks of the operator's guide. The first creates a login, and the rest use it. */
export const [GRANT_SQL, ...MORNING_SQL_BLOCKS] = [...GUIDE.matchAll(/```sql\n(.*?)```/gs)].map(
  (match) => match[1],
);

/** Runs `script` in the psql program, and resolves with its output. It rejects on the first error. */
export async function runPsql(databaseUrl, script, options) {
  const psqlArguments = ['--no-psqlrc', '--set=ON_ERROR_STOP=1', databaseUrl];
  const execution = promisify(execFile)('psql', psqlArguments, options);
  execution.child.stdin.end(script);
  return (await execution).stdout;
}

/**
 * Creates a login with the guide's grant, for one test. Returns its `name` and `databaseUrl`, and
 * `selectRows` on a connection of its own.
 */
export async function createOperator(server, testContext) {
  const name = `naveta_test_${randomBytes(8).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  await server.selectRows(GRANT_SQL.replaceAll('ioana', name));
  await server.selectRows(`ALTER ROLE ${name} PASSWORD '${password}'`);

  const { href } = Object.assign(new URL(server.databaseUrl), { username: name, password });
  const client = new pg.Client(href);
  testContext.after(async () => {
    await client.end();
    await server.selectRows(`DROP OWNED BY ${name}; DROP ROLE ${name}`);
  });
  await client.connect();
  return {
    name,
    databaseUrl: href,
    selectRows: async (sql, values) => (await client.query(sql, values)).rows,
  };
}
