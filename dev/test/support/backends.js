import { after, describe } from 'node:test';

import { createHttpClient } from '@naveta/server/test/support/httpClient.js';
import { startTestServer } from '@naveta/server/test/support/testServer.js';
import axios from 'axios';
import express from 'express';

import { startHttpServer } from '../../backend/httpServer.js';
import { createFakeBackend } from '../../fake/index.js';
import { SIGN_IN_CODE } from '../../fake/routes/account.js';

/** Puts the fake's adapter behind HTTP, so that its answers pass the same client and schemas. */
async function startFakeServer() {
  const backend = createFakeBackend();
  const http = axios.create({ adapter: backend.adapter, validateStatus: null });
  const server = await startHttpServer();
  after(() => server.stop());
  server.setHandler(
    express().use(express.json(), async ({ method, url, headers, body }, response) => {
      const answer = await http.request({ method, url, headers, data: body });
      response.status(answer.status).set(answer.headers).json(answer.data);
    }),
  );

  function createUser(fields) {
    const { id, email, displayName, token } = backend.createUser(fields);
    return { id, email, displayName, ...createHttpClient(server.url, token) };
  }

  return {
    url: server.url,
    anonymous: createHttpClient(server.url),
    mailbox: { findSignInCode: () => SIGN_IN_CODE },
    createRecycler: createUser,
    createCollector: (fields) =>
      createUser({ activeRole: 'collector', balanceBani: 100_00, ...fields }),
  };
}

/** Calls `defineTests(server)` once for the fake and once for the real backend. */
export async function describeBothBackends(defineTests) {
  const servers = { 'real backend': await startTestServer(), fake: await startFakeServer() };
  for (const [name, server] of Object.entries(servers)) describe(name, () => defineTests(server));
}
