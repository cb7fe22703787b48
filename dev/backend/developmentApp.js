import cors from 'cors';
import express from 'express';

import { createBasemapRouter } from './basemap.js';
import { relayAppRedirect } from './identityProvider/relayRedirect.js';
import { createInboxRouter } from './inbox.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Wraps the production `app` with what only a browser and a developer need. */
export function createDevelopmentApp(app, { context, mailbox }) {
  return (
    express()
      // The inbox comes before CORS, so that no other page can read sign-in codes.
      .use(createInboxRouter(mailbox))
      .use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: ['ETag', 'Retry-After'], maxAge: 600 }))
      .use(createBasemapRouter(context))
      .use('/auth/providers', relayAppRedirect)
      .use(app)
  );
}
