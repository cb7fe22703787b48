import { LANGUAGES } from '@naveta/rules';
import { z } from 'zod';

import { PAGE_NAMES, renderPage } from './renderPage.js';

const pageQuerySchema = z.object({
  lang: z.string().optional().meta({ description: 'en or ro. Defaults to Accept-Language.' }),
});

function createPageRoute(pageName) {
  return {
    method: 'get',
    path: `/${pageName}`,
    summary: 'A public page, as HTML',
    isPublic: true,
    query: pageQuerySchema,
    status: 200,
    respond({ settings }, { query, language, response }) {
      const pageLanguage = LANGUAGES.includes(query.lang) ? query.lang : language;
      response.send(renderPage(settings, pageName, pageLanguage));
    },
  };
}

export const pagesFeature = { routes: PAGE_NAMES.map(createPageRoute) };
