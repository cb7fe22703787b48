import { IDENTITY_PROVIDER_NAMES } from '@naveta/rules';
import { z } from 'zod';

import { IP_SIGN_IN_LIMIT } from './limits.js';
import { handleProviderCallback, startProviderSignIn } from './providerSignIn.js';

const SEE_OTHER = 303;

const providerParamsSchema = z.object({ provider: z.enum(Object.keys(IDENTITY_PROVIDER_NAMES)) });
const callbackSchema = z
  .object({
    state: z.string(),
    code: z.string(),
    iss: z.string(),
    error: z.string(),
    user: z.string(),
  })
  .partial();

const callbackRoute = {
  path: '/auth/providers/:provider/callback',
  summary: "Takes the provider's answer, and redirects the browser to the app",
  isPublic: true,
  rateLimit: IP_SIGN_IN_LIMIT,
  params: providerParamsSchema,
  status: SEE_OTHER,
  async respond(context, { params, query, body, response }) {
    const deepLink = await handleProviderCallback(context, params.provider, query ?? body);
    response.redirect(SEE_OTHER, deepLink);
  },
};

export const providerRoutes = [
  {
    method: 'post',
    path: '/auth/providers/:provider/start',
    summary: "Starts a provider sign-in that is bound to the app's S256 challenge",
    isPublic: true,
    rateLimit: IP_SIGN_IN_LIMIT,
    params: providerParamsSchema,
    body: z.object({ codeChallenge: z.string().regex(/^[\w-]{43}$/) }),
    response: z.strictObject({ authorizationUrl: z.url() }),
    respond: async (context, { params, body }) => ({
      authorizationUrl: await startProviderSignIn(context, { ...params, ...body }),
    }),
  },
  { ...callbackRoute, method: 'get', query: callbackSchema },
  { ...callbackRoute, method: 'post', body: callbackSchema, bodyType: 'form' },
];
