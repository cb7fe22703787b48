import { createAdapters } from '@naveta/server/src/adapters/index.js';
import { parseSettings } from '@naveta/server/src/config/settings.js';
import { createLogger } from '@naveta/server/src/logger.js';
import { startServer } from '@naveta/server/src/startServer.js';
import { listJobs, startWorker } from '@naveta/server/src/worker/worker.js';

import { createAdjustableClock } from './clock.js';
import { startHttpServer } from './httpServer.js';
import { startStandIns } from './standIns.js';

/** Runs every job until none makes progress. */
async function drainJobs(context) {
  let hasProgressed = true;
  while (hasProgressed) {
    hasProgressed = false;
    for (const job of listJobs(context)) {
      if (await job.run(context)) hasProgressed = true;
    }
  }
}

/**
 * Starts the real backend on a migrated database, with the stand-ins and an adjustable clock.
 *
 * `settings` override the defaults. `wrapApp(app, { context, mailbox, ... })` returns the handler
 * to serve. With `runWorker` false, jobs run only through the returned `runJobs()`.
 */
export async function startBackend({
  databaseUrl,
  host,
  port,
  settings: settingOverrides,
  logger = createLogger('error', process.stderr),
  runWorker = true,
  wrapApp = (app) => app,
}) {
  const httpServer = await startHttpServer({ host, port });
  const standIns = await startStandIns({ publicUrl: httpServer.url });
  const { mailbox, gateway, identityProvider } = standIns;
  const settings = parseSettings({
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    // Generous, so that a busy development machine is not taken for a dead database.
    DATABASE_TIMEOUT_MS: 60_000,
    ...settingOverrides,
  });

  const clock = createAdjustableClock();
  const adapters = { ...createAdapters(settings), clock };
  const { app, context } = await startServer({ settings, adapters, logger });
  const backend = { url: httpServer.url, context, clock, mailbox, gateway, identityProvider };
  httpServer.setHandler(wrapApp(app, backend));
  const worker = runWorker ? startWorker(context) : null;

  return {
    ...backend,
    runJobs: () => drainJobs(context),
    async stop() {
      await Promise.all([httpServer.stop(), worker?.stop()]);
      await Promise.all([standIns.stop(), context.sequelize.close()]);
    },
  };
}
