import { Transaction } from 'sequelize';

const EXPORT_FORMAT_VERSION = 1;

export async function exportProfile({ models }, userId) {
  // With one or two ratings, their sum would show what a counterparty gave.
  const attributes = { exclude: ['revision', 'deletedAt', 'ratingSum'] };
  return { user: await models.User.findByPk(userId, { attributes, raw: true }) };
}

/** Collects every feature's data from one snapshot, so that the balance agrees with the ledger. */
export function exportAccount(context, userId) {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return context.sequelize.transaction({ isolationLevel }, async () => {
    const data = { formatVersion: EXPORT_FORMAT_VERSION, exportedAt: context.clock.now() };
    for (const feature of context.features) {
      Object.assign(data, await feature.exportUserData?.(context, userId));
    }
    return data;
  });
}
