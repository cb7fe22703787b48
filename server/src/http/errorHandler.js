import { RuleError } from '@naveta/rules';

import { isTransientDatabaseError } from '../db/connect.js';
import { translate } from '../localization/translate.js';
import { getRequestLanguage } from './language.js';

function toRuleError(error) {
  if (error instanceof RuleError) return error;
  if (isTransientDatabaseError(error)) return new RuleError('unavailable');
  if (error.type === 'entity.too.large') return new RuleError('payload_too_large');
  // body-parser marks client faults with `expose`, and the router throws URIError on a bad path.
  if (error.expose || error instanceof URIError) return new RuleError('invalid_request');
  return new RuleError('internal_error');
}

export function createErrorHandler({ logger }) {
  return (error, request, response, _next) => {
    const { status, code, field, details } = toRuleError(error);
    if (status >= 500) logger.error({ error, route: request.route?.path }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (details?.retryAfterSeconds) response.set('Retry-After', details.retryAfterSeconds);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    const language = getRequestLanguage(request, response.locals.caller);
    const message = translate(language, `errors:${code}`, details);
    response.status(status).json({ error: { code, message, field, details } });
  };
}
