import { LANGUAGES } from '@naveta/rules';

/** The Accept-Language header wins, then the caller's saved language, then English. */
export function getRequestLanguage(request, caller) {
  const header = request.headers['accept-language'];
  const requestedLanguage = header && header !== '*' && request.acceptsLanguages(LANGUAGES);
  return requestedLanguage || caller?.language || 'en';
}
