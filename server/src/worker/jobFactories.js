import { MINUTE_MS } from '@naveta/rules';
import { ConnectionError, Transaction } from 'sequelize';

import { executeStatement } from '../db/query.js';
import { runInTransaction } from '../db/transactions.js';

const ROW_BATCH_SIZE = 100;
const PURGE_BATCH_SIZE = 5000;

/**
 * A job that handles each due row of a model in its own transaction, with the row locked. A row
 * that another process holds is skipped, and one that throws does not block the rows behind it.
 *
 * `getDueFilter(now)` returns a Sequelize `where`. `processRow(context, row)` must make it false.
 */
export function createRowJob({ name, modelName, getDueFilter, sortAttribute, processRow }) {
  async function processIfDue(context, id) {
    const row = await context.models[modelName].findOne({
      where: { ...getDueFilter(context.clock.now()), id },
      lock: Transaction.LOCK.NO_KEY_UPDATE,
      skipLocked: true,
    });
    if (row) await processRow(context, row);
    return row !== null;
  }

  async function runBatch(context) {
    const dueRows = await context.models[modelName].findAll({
      attributes: ['id'],
      where: getDueFilter(context.clock.now()),
      order: [[sortAttribute, 'ASC']],
      limit: ROW_BATCH_SIZE,
      raw: true,
    });
    let processedCount = 0;
    for (const { id } of dueRows) {
      if (context.shutdownSignal?.aborted) break;
      try {
        if (await runInTransaction(context, () => processIfDue(context, id))) processedCount += 1;
      } catch (error) {
        if (error instanceof ConnectionError) throw error;
        context.logger.error({ error, id }, 'job failed on a row');
      }
    }
    return processedCount > 0;
  }

  return { name, intervalMs: 1000, run: runBatch };
}

/** A job that deletes the rows of `table` whose time in `column` is older than `retentionMs`. */
export function createPurgeJob({ table, column, retentionMs = 0 }) {
  const sql = `
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${column} < $cutoff
      LIMIT ${PURGE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))`;
  return {
    name: `purge ${table}`,
    intervalMs: 10 * MINUTE_MS,
    async run(context) {
      const cutoff = new Date(context.clock.now().getTime() - retentionMs);
      return (await executeStatement(context, sql, { cutoff })) === PURGE_BATCH_SIZE;
    },
  };
}
