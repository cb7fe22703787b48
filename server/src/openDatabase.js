import { connectDatabase } from './db/connect.js';
import { FEATURES } from './features/index.js';
import { defineLedgerModels } from './ledger/models.js';
import { defineUserModels } from './users/model.js';

/** Returns the part of the context that needs only PostgreSQL: `{ sequelize, models, features }`. */
export async function openDatabase(databaseUrl, options) {
  const sequelize = await connectDatabase(databaseUrl, options);
  defineUserModels(sequelize);
  defineLedgerModels(sequelize);
  for (const feature of FEATURES) feature.defineModels?.(sequelize);
  return { sequelize, models: sequelize.models, features: FEATURES };
}

/** Runs `callback(database)` with no statement timeout, and then disconnects. */
export async function runWithDatabase(databaseUrl, callback) {
  const database = await openDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await database.sequelize.close();
  }
}
