// Usage: npm run dev -- [--lan ADDRESS_OF_THIS_MACHINE] [--no-app]

import { parseArgs } from 'node:util';

import { runCommand } from '@naveta/server/src/commands/runCommand.js';
import getPort from 'get-port';

import { startAppServer } from './appServer.js';
import { getDevelopmentDatabaseUrl } from './databases.js';
import { createDevelopmentApp } from './developmentApp.js';
import { prepareDevelopmentDatabase, seedDatabaseOnce } from './developmentDatabase.js';
import { INBOX_PATH } from './inbox.js';
import { findCode } from './mailbox.js';
import { TEST_LOGINS } from './seed/sampleData.js';
import { startBackend } from './startBackend.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const PREFERRED_PORT = 3000;

function printSignInCode(message) {
  const code = findCode(message);
  if (code) console.log(`Sign-in code for ${message.to}: ${code}`);
}

function printInstructions({ appUrl, backendUrl }) {
  console.log(`
Naveta is running. Press Ctrl-C to stop it.

  App      ${appUrl ?? 'not started'}
  Inbox    ${backendUrl}${INBOX_PATH}
  Backend  ${backendUrl}

Test logins. Codes appear here and in the inbox, and any other address makes a new account.

  Recycler   ${TEST_LOGINS.recycler.email}
  Collector  ${TEST_LOGINS.collector.email}

Use the browser's phone view, and a private window for the second person.
`);
}

/** The listeners stay, since Ctrl-C arrives twice: from the terminal, and forwarded by npm. */
function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, () => resolve([0]));
  });
}

await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'string' }, 'no-app': { type: 'boolean' } },
  });
  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDevelopmentDatabase(databaseUrl);

  const port = await getPort({ port: Number(process.env.PORT || PREFERRED_PORT) });
  const host = flags.lan ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const backendUrl = `http://${flags.lan ?? LOOPBACK_ADDRESS}:${port}`;
  const backend = await startBackend({ databaseUrl, host, port, wrapApp: createDevelopmentApp });
  await seedDatabaseOnce(backend.context);
  backend.mailbox.events.on('message', printSignInCode);

  const stopConditions = [waitForStopSignal()];
  const app = flags['no-app']
    ? null
    : await startAppServer({ backendUrl, isOnLan: Boolean(flags.lan) });
  if (app) {
    stopConditions.push(app.exited);
    console.log('Building the app. The first build takes about a minute.');
  }
  const earlyStop = await Promise.race([...stopConditions, app?.buildBundle()]);
  if (!earlyStop) printInstructions({ appUrl: app?.url, backendUrl });

  const [exitCode] = await Promise.race(stopConditions);
  await Promise.all([app?.stop(), backend.stop()]);
  process.exitCode = exitCode;
});
