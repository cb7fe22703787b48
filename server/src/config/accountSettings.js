import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { httpsUrlSetting } from './addresses.js';

function isP256PrivateKey(pem) {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

export const ACCOUNT_SETTINGS = {
  OPERATOR_NAME: z.string().default('Naveta'),
  OPERATOR_ADDRESS: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: httpsUrlSetting.default('https://accounts.google.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    // Many hosts allow only one line for a variable, with line breaks written as \n.
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isP256PrivateKey, 'must be the content of the .p8 key file from Apple')
    .optional(),
  APPLE_ISSUER: httpsUrlSetting.default('https://appleid.apple.com'),
};

/** Each list names settings that must be given together or not at all. */
export const ACCOUNT_SETTING_SETS = [
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];
