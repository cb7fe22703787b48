import { after } from 'node:test';

import { createThrowawayDatabase } from '@naveta/dev/backend/databases.js';
import { startBackend } from '@naveta/dev/backend/startBackend.js';
import { createSignedInUser } from '@naveta/dev/backend/users.js';

import { selectRows } from '../../src/db/query.js';
import { createHttpClient } from './httpClient.js';

/**
 * Starts the backend on a throwaway database. The worker is off: call `runJobs()`. `options` go to
 * `startBackend`. Pass `testContext` to stop it after one test, and not after the whole file.
 */
export async function startTestServer({ testContext, template, ...options } = {}) {
  const database = await createThrowawayDatabase({ template });
  const backend = await startBackend({ databaseUrl: database.url, runWorker: false, ...options });
  async function stopServer() {
    await backend.stop();
    await database.drop();
  }
  if (testContext) testContext.after(stopServer);
  else after(stopServer);

  /** Returns the user's `id`, `email` and `token`, with an HTTP client's methods. */
  async function createUser(attributes) {
    const user = await createSignedInUser(backend.context, attributes);
    return { ...user, ...createHttpClient(backend.url, user.token) };
  }

  return {
    ...backend,
    databaseUrl: database.url,
    anonymous: createHttpClient(backend.url),
    selectRows: (sql, bind) => selectRows(backend.context, sql, bind),
    runJobsAfter(durationMs) {
      backend.clock.advance(durationMs);
      return backend.runJobs();
    },
    createUser,
    createRecycler: (attributes) => createUser({ activeRole: 'recycler', ...attributes }),
    createCollector: (attributes) =>
      createUser({
        activeRole: 'collector',
        displayName: 'Mihai',
        balanceBani: 100_00,
        ...attributes,
      }),
  };
}
