import pg from 'pg';
import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';

import { isLoopbackUrl } from '../config/addresses.js';
import { StartupError } from '../config/StartupError.js';
import './transactions.js';

// COUNT and SUM over integers yield BIGINT, which pg returns as a string. Ours stay below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** SQLSTATE prefixes: connection fault, idle timeout, deadlock, no resources, shutdown or timeout. */
const TRANSIENT_SQLSTATE = /^(08|25P03|40|53|57)/;
const AUTHORIZATION_SQLSTATE = /^28/;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** True when `error` says that the database is away or overloaded, so that a retry may succeed. */
export function isTransientDatabaseError(error) {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const isSocketFault = !(error.parent instanceof pg.DatabaseError);
  return isSocketFault || TRANSIENT_SQLSTATE.test(error.parent.code);
}

function describeConnectionFault(error, databaseUrl) {
  const { host, pathname, username } = new URL(databaseUrl);
  const code = error.parent?.code;
  if (AUTHORIZATION_SQLSTATE.test(code)) {
    return `PostgreSQL at ${host} refused the login or password of "${username}"`;
  }
  if (code === UNKNOWN_DATABASE_SQLSTATE) {
    return `PostgreSQL at ${host} has no database "${pathname.slice(1)}"`;
  }
  return `Cannot connect to PostgreSQL at ${host} (${code ?? error.message})`;
}

/** Connects, or throws a StartupError. With no `timeoutMs`, a statement may run for any time. */
export async function connectDatabase(databaseUrl, { poolSize = 4, timeoutMs } = {}) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: poolSize, acquire: timeoutMs ?? 60_000, idle: 60_000 },
    dialectOptions: {
      application_name: 'naveta',
      ssl: !isLoopbackUrl(databaseUrl),
      keepAlive: true,
      connectionTimeoutMillis: timeoutMs ?? 5000,
      // The server enforces the first limit. The client enforces the second when the link is dead.
      statement_timeout: timeoutMs,
      query_timeout: timeoutMs,
      // Frees the row locks of a process that vanished without closing its connections.
      idle_in_transaction_session_timeout: timeoutMs,
    },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const fault = describeConnectionFault(error, databaseUrl);
    throw new StartupError(`${fault}: check DATABASE_URL.`, { cause: error });
  }
  return sequelize;
}
