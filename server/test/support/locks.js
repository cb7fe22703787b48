import { waitUntil } from './waitUntil.js';

const WAITING_QUERIES_SQL = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Queues the requests in order behind a lock on `user`, releases it, and returns the responses. */
export async function queueBehindUserLock(server, user, requestSenders) {
  const { sequelize, models } = server.context;
  const transaction = await sequelize.transaction();
  await models.User.findByPk(user.id, { transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
  const responses = [];
  for (const sendRequest of requestSenders) {
    responses.push(sendRequest());
    await waitUntil(
      async () => (await server.selectRows(WAITING_QUERIES_SQL)).length === responses.length,
    );
  }
  await transaction.commit();
  return Promise.all(responses);
}
