import { createThrowawayDatabase } from '@naveta/dev/backend/databases.js';
import { runCommand } from '@naveta/server/src/commands/runCommand.js';

import { findChromium } from './chromium.js';
import { buildWebExport, serveWebExport } from './webExport.js';

/** Prepares what all tests share. Workers receive the results through the environment. */
export default async function setUpRun() {
  let templateDatabase;
  await runCommand(async () => {
    findChromium();
    templateDatabase = await createThrowawayDatabase();
  });

  try {
    const webServer = await serveWebExport(await buildWebExport());
    process.env.E2E_APP_URL = webServer.url;
    process.env.E2E_TEMPLATE_DATABASE = templateDatabase.name;
    return () => Promise.all([webServer.stop(), templateDatabase.drop()]);
  } catch (error) {
    await templateDatabase.drop();
    throw error;
  }
}
