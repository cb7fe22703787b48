import { assertSchemaCurrent } from './db/migrate.js';
import { createApp } from './http/createApp.js';
import { createRateLimiter } from './http/rateLimits.js';
import { openDatabase } from './openDatabase.js';

/**
 * Connects to PostgreSQL, checks the schema and builds the Express `app`. The entry point listens
 * with it, and starts the worker with `context`, which is the first argument of every service.
 *
 * `adapters` holds `clock`, `mailer`, `gateway` and `identityProviders`.
 */
export async function startServer({ settings, adapters, logger }) {
  const database = await openDatabase(settings.DATABASE_URL, {
    poolSize: settings.DATABASE_POOL_SIZE,
    timeoutMs: settings.DATABASE_TIMEOUT_MS,
  });
  await assertSchemaCurrent(database);

  const context = { ...database, ...adapters, settings, logger };
  context.rateLimiter = createRateLimiter(context);
  return { app: createApp(context), context };
}
