import { RuleError } from '@naveta/rules';
import express from 'express';
import helmet from 'helmet';

import { createErrorHandler } from './errorHandler.js';
import { mountRoute } from './mountRoute.js';

/** Logs the route's pattern and never the URL, which can hold a position, an address or a code. */
function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: response.locals.caller?.id,
      });
    });
    next();
  };
}

/** Keeps addresses and balances out of the phone's and any proxy's HTTP cache. */
function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute() {
  throw new RuleError('not_found');
}

export function listRoutes(features) {
  return features.flatMap((feature) => feature.routes ?? []);
}

export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(context), helmet(), disableCaching);

  // Fixed paths go first, or /orders/:id would swallow /orders/mine.
  const routes = listRoutes(context.features);
  const hasParams = (route) => route.path.includes(':');
  for (const route of routes.toSorted((first, second) => hasParams(first) - hasParams(second))) {
    mountRoute(app, context, route);
  }

  app.use(rejectUnknownRoute, createErrorHandler(context));
  return app;
}
