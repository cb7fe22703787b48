import { z } from 'zod';

import { httpsUrlSetting } from './addresses.js';

export const PAYMENT_SETTINGS = {
  PAYMENTS_URL: httpsUrlSetting.optional(),
  PAYMENTS_API_KEY: z
    .string()
    .regex(/^[ -~]+$/, 'must hold only printable ASCII characters')
    .optional(),
  PAYMENTS_WEBHOOK_KEY: z.string().optional(),
  PAYMENTS_PROFILE_ID: z.string().optional(),
  PAYMENTS_MERCHANT_NAME: z.string().default('Naveta'),
  // The country of the acquiring bank, which decides whether the wallets ask for authentication.
  PAYMENTS_COUNTRY: z
    .string()
    .regex(/^[A-Z]{2}$/, 'must be a country code such as RO')
    .default('RO'),
  // Where the browser goes after a bank's 3-D Secure page.
  PAYMENTS_APP_RETURN_URL: z
    .url('must be an address such as naveta://payment-return')
    .default('naveta://payment-return'),
  APPLE_PAY_MERCHANT_ID: z.string().optional(),
  GOOGLE_PAY_GATEWAY: z.string().optional(),
  GOOGLE_PAY_GATEWAY_MERCHANT_ID: z.string().optional(),
  GOOGLE_PAY_ENVIRONMENT: z
    .enum(['PRODUCTION', 'TEST'], 'must be PRODUCTION or TEST')
    .default('PRODUCTION'),
};

/** Each list names settings that must be given together or not at all. */
export const PAYMENT_SETTING_SETS = [
  ['PAYMENTS_URL', 'PAYMENTS_API_KEY', 'PAYMENTS_WEBHOOK_KEY'],
  ['GOOGLE_PAY_GATEWAY', 'GOOGLE_PAY_GATEWAY_MERCHANT_ID'],
];
