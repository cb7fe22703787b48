import pg from 'pg';
import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';

import { isLoopbackUrl } from '../config/addresses.js';
import { StartupError } from '../config/StartupError.js';
import { preparingDriver } from './preparedStatements.js';
import './transactions.js';

// COUNT and SUM over integers yield BIGINT, which pg returns as a string. Ours stay below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** SQLSTATE prefixes: connection fault, idle timeout, deadlock, no resources, shutdown or timeout. */
const TRANSIENT_SQLSTATE = /^(08|25P03|40|53|57)/;
const AUTHORIZATION_SQLSTATE = /^28/;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
/** Time for PostgreSQL's own statement timeout to arrive over a link that works. */
const ANSWER_MARGIN_MS = 250;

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

/**
 * Closes a connection whose statement gets no answer. After pg's `query_timeout` it stays open,
 * and each rollback that follows would wait out the timeout again.
 */
function closeConnectionsOnTimeout(sequelize, timeoutMs) {
  const timers = new WeakMap();
  sequelize.addHook('beforeQuery', (options, query) => {
    const closeConnection = () => query.connection.end();
    timers.set(query, setTimeout(closeConnection, timeoutMs + ANSWER_MARGIN_MS));
  });
  sequelize.addHook('afterQuery', (options, query) => clearTimeout(timers.get(query)));
}

/** Connects, or throws a StartupError. With no `timeoutMs`, a statement may run for any time. */
export async function connectDatabase(databaseUrl, { poolSize = 4, timeoutMs } = {}) {
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: preparingDriver,
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: poolSize, acquire: timeoutMs ?? 60_000, idle: 60_000 },
    dialectOptions: {
      application_name: 'naveta',
      ssl: !isLoopbackUrl(databaseUrl),
      keepAlive: true,
      connectionTimeoutMillis: timeoutMs ?? 5000,
      statement_timeout: timeoutMs,
      // For the rate limiter, whose statements bypass Sequelize's hooks.
      query_timeout: timeoutMs && timeoutMs + 2 * ANSWER_MARGIN_MS,
      // Frees the row locks of a process that vanished without closing its connections.
      idle_in_transaction_session_timeout: timeoutMs,
    },
  });
  if (timeoutMs) closeConnectionsOnTimeout(sequelize, timeoutMs);
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const fault = describeConnectionFault(error, databaseUrl);
    throw new StartupError(`${fault}: check DATABASE_URL.`, { cause: error });
  }
  return sequelize;
}
