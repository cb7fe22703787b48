// Raw SQL. `bind` is an object whose keys appear in `sql` as `$name`.

import { QueryTypes } from 'sequelize';

export async function selectRows({ sequelize }, sql, bind) {
  const [rows] = await sequelize.query(sql, { bind });
  return rows;
}

/** Returns the first row, or null. */
export async function selectRow(context, sql, bind) {
  const [row = null] = await selectRows(context, sql, bind);
  return row;
}

/** Returns the number of rows that the statement changed. */
export function executeStatement({ sequelize }, sql, bind) {
  return sequelize.query(sql, { bind, type: QueryTypes.BULKUPDATE });
}

/** SQL that formats a timestamptz as `Date.toISOString` does, which saves parsing it in Node. */
export function formatIsoTimeSql(column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
