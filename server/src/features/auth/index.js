import { createPurgeJob } from '../../worker/jobFactories.js';
import { defineAuthModels } from './models.js';
import { providerRoutes } from './providerRoutes.js';
import { sessionRoutes } from './sessionRoutes.js';
import { REVOCATION_RETENTION_MS, revokeTokensJob } from './tokenRevocations.js';
import { eraseSignInData, exportSignInData } from './userData.js';

export const authFeature = {
  defineModels: defineAuthModels,
  routes: [...sessionRoutes, ...providerRoutes],
  jobs: [
    revokeTokensJob,
    createPurgeJob({ table: 'sign_in_codes', column: 'expires_at' }),
    createPurgeJob({ table: 'one_time_tokens', column: 'expires_at' }),
    createPurgeJob({
      table: 'token_revocations',
      column: 'created_at',
      retentionMs: REVOCATION_RETENTION_MS,
    }),
  ],
  getPublicSettings: (context) => ({ identityProviders: Object.keys(context.identityProviders) }),
  exportUserData: exportSignInData,
  eraseUserData: eraseSignInData,
};
