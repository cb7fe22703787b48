import { MINUTE_MS } from '@naveta/rules';

import { executeStatement } from '../../db/query.js';
import { IDEMPOTENCY_KEY_RETENTION_MS } from '../../http/idempotency.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../../users/sessions.js';
import { createPurgeJob } from '../../worker/jobFactories.js';
import { systemRoutes } from './routes.js';

const purgeRateLimitsJob = {
  name: 'purge rate_limits',
  intervalMs: 10 * MINUTE_MS,
  async run(context) {
    // rate-limiter-flexible stores its expiry as milliseconds of the system clock.
    await executeStatement(context, 'DELETE FROM rate_limits WHERE expire < $now', {
      now: Date.now(),
    });
    return false;
  },
};

export const systemFeature = {
  routes: systemRoutes,
  jobs: [
    purgeRateLimitsJob,
    createPurgeJob({
      table: 'idempotency_keys',
      column: 'created_at',
      retentionMs: IDEMPOTENCY_KEY_RETENTION_MS,
    }),
    createPurgeJob({
      table: 'sessions',
      column: 'last_used_at',
      retentionMs: SESSION_IDLE_TIMEOUT_MS,
    }),
  ],
  getPublicSettings: ({ settings }) => ({ supportEmail: settings.SUPPORT_EMAIL }),
  async eraseUserData(context, userId) {
    await context.models.Session.destroy({ where: { userId } });
    await executeStatement(context, 'DELETE FROM idempotency_keys WHERE user_id = $userId', {
      userId,
    });
  },
};
