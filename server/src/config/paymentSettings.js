import { z } from 'zod';

import { httpsUrlSetting } from './addresses.js';

export const PAYMENT_SETTINGS = {
  PAYMENTS_URL: httpsUrlSetting.optional(),
  PAYMENTS_API_KEY: z.string().optional(),
  PAYMENTS_WEBHOOK_KEY: z.string().optional(),
};

/** Each list names settings that must be given together or not at all. */
export const PAYMENT_SETTING_SETS = [['PAYMENTS_URL', 'PAYMENTS_API_KEY', 'PAYMENTS_WEBHOOK_KEY']];
