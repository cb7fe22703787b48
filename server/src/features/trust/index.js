import { DAY_MS } from '@naveta/rules';

import { createPurgeJob } from '../../worker/jobFactories.js';
import { defineTrustModels } from './models.js';
import { trustRoutes } from './routes.js';
import { eraseTrustData, exportTrustData } from './userData.js';

export const REPORT_RETENTION_MS = 365 * DAY_MS;

export const trustFeature = {
  defineModels: defineTrustModels,
  routes: trustRoutes,
  jobs: [
    createPurgeJob({ table: 'reports', column: 'created_at', retentionMs: REPORT_RETENTION_MS }),
  ],
  exportUserData: exportTrustData,
  eraseUserData: eraseTrustData,
};
