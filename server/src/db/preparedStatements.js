// Sequelize sends every statement unnamed, so PostgreSQL plans it on each call. For the hot paths
// that costs more than running it. pg prepares a named statement once for each connection.

import pg from 'pg';

const PREPARED_MARKER = '/* prepared */';
const statementNames = new Map();

/** Each distinct text stays prepared on every connection, so `sql` must have few variants. */
export function markPrepared(sql) {
  return PREPARED_MARKER + sql;
}

function getStatementName(sql) {
  if (!statementNames.has(sql)) statementNames.set(sql, `naveta_${statementNames.size}`);
  return statementNames.get(sql);
}

class PreparingClient extends pg.Client {
  query(sql, ...otherArguments) {
    const isMarked = typeof sql === 'string' && sql.startsWith(PREPARED_MARKER);
    const statement = isMarked ? { name: getStatementName(sql), text: sql } : sql;
    return super.query(statement, ...otherArguments);
  }
}

/** The value of Sequelize's `dialectModule` option. */
export const preparingDriver = { ...pg, Client: PreparingClient };
