import { ACCOUNT_ERRORS } from './account.js';
import { DOOR_ERRORS } from './door.js';
import { GENERAL_ERRORS } from './general.js';
import { INPUT_ERRORS } from './input.js';
import { MONEY_ERRORS } from './money.js';
import { ORDER_ERRORS } from './orders.js';

/** Each error code with its HTTP status and an i18next template for each language. */
export const ERRORS = {
  ...GENERAL_ERRORS,
  ...INPUT_ERRORS,
  ...ACCOUNT_ERRORS,
  ...ORDER_ERRORS,
  ...MONEY_ERRORS,
  ...DOOR_ERRORS,
};

/** Returns the templates of one language by code, as an i18next namespace. */
export function getErrorMessages(language) {
  return Object.fromEntries(Object.entries(ERRORS).map(([code, error]) => [code, error[language]]));
}
