import { promisify } from 'node:util';

import { RuleError } from '@naveta/rules';
import express from 'express';

import { runInTransaction } from '../db/transactions.js';
import { findCaller } from '../users/sessions.js';
import { acceptsIdempotencyKey, runIdempotently } from './idempotency.js';
import { getRequestLanguage } from './language.js';
import { PUBLIC_LIMIT, READ_LIMIT, WRITE_LIMIT } from './rateLimits.js';
import { validateRequest } from './validate.js';

const BODY_LIMIT = '100kb';
const BODY_PARSERS = {
  json: promisify(express.json({ limit: BODY_LIMIT, type: () => true })),
  form: promisify(express.urlencoded({ limit: BODY_LIMIT })),
  raw: promisify(express.raw({ limit: BODY_LIMIT, type: () => true })),
};
const BEARER_HEADER = /^Bearer (\S{1,200})$/i;

async function authenticateRequest(context, request) {
  const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await findCaller(context, token));
  if (!caller) throw new RuleError('unauthorized');
  return caller;
}

function consumeRateLimit({ rateLimiter }, route, { caller, request }) {
  if (!caller) return rateLimiter.consume(PUBLIC_LIMIT, request.ip);
  return rateLimiter.consume(route.method === 'get' ? READ_LIMIT : WRITE_LIMIT, caller.id);
}

async function executeWrite(context, route, input) {
  const write = () => route.write(context, input);
  const key = input.request.headers['idempotency-key'];
  if (key === undefined || !acceptsIdempotencyKey(route)) {
    return { result: await runInTransaction(context, write), isReplay: false };
  }
  const request = [route.method, route.path, input.params, input.body];
  return runIdempotently(context, { userId: input.caller.id, key, request }, write);
}

/**
 * Adds a route to `app`. The same object is the source of the OpenAPI file.
 *
 * - `method`, `path`, `summary`.
 * - `isPublic`: no bearer token is needed, and `input.caller` is null.
 * - `rateLimit`: a further limit for each caller. See rateLimits.js.
 * - `params`, `query`, `body`: zod schemas. `bodyType` is 'json' (default), 'form' or 'raw'.
 * - `write(context, input)`: runs in a transaction, once for each Idempotency-Key. What it returns
 *   is stored with the key, so it returns ids and never personal data.
 * - `respond(context, input)`: runs outside any transaction, after `write` has committed, and also
 *   on a replay. It returns the JSON body, or answers through `input.response` itself.
 * - `response`: the zod schema of the JSON body. `status` defaults to 200, or to 204 with no body.
 *
 * `input` holds `caller`, `language`, the validated `params`, `query` and `body`, Express's
 * `request` and `response`, and, in `respond`, the `result` of `write` and `isReplay`.
 */
export function mountRoute(app, context, route) {
  app[route.method](route.path, async (request, response) => {
    const caller = route.isPublic ? null : await authenticateRequest(context, request);
    response.locals.caller = caller;
    await consumeRateLimit(context, route, { caller, request });
    if (route.rateLimit)
      await context.rateLimiter.consume(route.rateLimit, caller?.id ?? request.ip);
    if (route.method !== 'get') await BODY_PARSERS[route.bodyType ?? 'json'](request, response);

    const language = getRequestLanguage(request, caller);
    const input = { caller, language, request, response, ...validateRequest(route, request) };
    if (route.write) Object.assign(input, await executeWrite(context, route, input));

    const body = await route.respond?.(context, input);
    if (response.headersSent) return;
    if (body === undefined) response.status(204).end();
    else response.status(route.status ?? 200).json(body);
  });
}
