import { fileURLToPath } from 'node:url';

import dotenv from 'dotenv';
import { z } from 'zod';

import { ACCOUNT_SETTINGS, ACCOUNT_SETTING_SETS } from './accountSettings.js';
import { httpsUrlSetting, isLoopbackUrl } from './addresses.js';
import { PAYMENT_SETTINGS, PAYMENT_SETTING_SETS } from './paymentSettings.js';
import { StartupError } from './StartupError.js';

const ENV_FILE = fileURLToPath(new URL('../../../.env', import.meta.url));

function createIntegerSetting(min, max, defaultValue) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(defaultValue);
}

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      hostname: /./,
      error: 'must look like postgres://user:password@host:5432/database',
      abort: true,
    })
    .refine((url) => isLoopbackUrl(url) || !/[?&]ssl(mode)?=(disable|false|0)/.test(url), {
      error: 'may switch TLS off only for a loopback address',
    }),
});

export const settingsSchema = databaseSettingsSchema.extend({
  APP_SECRET: z.string().min(32, 'must have 32 characters or more'),
  PUBLIC_URL: httpsUrlSetting,
  SUPPORT_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must look like smtp://user:password@host:587',
  }),
  MAIL_FROM: z.string().includes('@', 'must look like "Naveta <mail@example.com>"'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSetting(0, 65535, 3000),
  TRUST_PROXY: createIntegerSetting(0, 10, 0),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  DATABASE_POOL_SIZE: createIntegerSetting(2, 200, 10),
  DATABASE_TIMEOUT_MS: createIntegerSetting(100, 600_000, 4000),
  ...ACCOUNT_SETTINGS,
  ...PAYMENT_SETTINGS,
});

/** Returns the environment, completed from the root .env file. The environment wins. */
export function readEnvironment() {
  dotenv.config({ path: ENV_FILE, quiet: true });
  return process.env;
}

function findIncompleteSets(values, settingSets) {
  return settingSets.flatMap((names) => {
    const givenName = names.find((name) => name in values);
    const missingNames = givenName ? names.filter((name) => !(name in values)) : [];
    return missingNames.map((name) => `${name} is required when ${givenName} is set.`);
  });
}

function parseEnvironment(environment, schema, settingSets) {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(values);
  const valueProblems = (error?.issues ?? []).map(({ path: [name], message }) =>
    name in values ? `${name} ${message}.` : `${name} is required.`,
  );
  const problems = [...valueProblems, ...findIncompleteSets(values, settingSets)];
  if (problems.length > 0) throw new StartupError(`${problems.join(' ')} See .env.example.`);
  return data;
}

/** Throws a StartupError that names each bad setting, and never prints a value. */
export function parseSettings(environment) {
  const settingSets = [...ACCOUNT_SETTING_SETS, ...PAYMENT_SETTING_SETS];
  return parseEnvironment(environment, settingsSchema, settingSets);
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment) {
  return parseEnvironment(environment, databaseSettingsSchema, []).DATABASE_URL;
}
