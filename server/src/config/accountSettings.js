import { z } from 'zod';

export const ACCOUNT_SETTINGS = {
  OPERATOR_NAME: z.string().default('Naveta'),
};

/** Each list names settings that must be given together or not at all. */
export const ACCOUNT_SETTING_SETS = [];
