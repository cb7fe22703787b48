import { DAY_MS } from '@naveta/rules';

import { createPurgeJob } from '../../worker/jobFactories.js';
import { defineMailModels } from './model.js';
import { deliverOutboxJob } from './outbox.js';

export const MAIL_RETENTION_MS = 14 * DAY_MS;

export const mailFeature = {
  defineModels: defineMailModels,
  jobs: [
    deliverOutboxJob,
    createPurgeJob({ table: 'mail_outbox', column: 'created_at', retentionMs: MAIL_RETENTION_MS }),
  ],
  eraseUserData: ({ models }, userId) => models.OutboxMail.destroy({ where: { userId } }),
};
