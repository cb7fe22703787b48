import { ERRORS } from './catalog.js';

/** A refusal that a user can be told about. `details` fill the template of the message. */
export class RuleError extends Error {
  constructor(code, { field, details, cause } = {}) {
    super(code, { cause });
    if (!ERRORS[code]) throw new TypeError(`Error code "${code}" is not in the catalog`);
    this.name = 'RuleError';
    this.code = code;
    this.status = ERRORS[code].status;
    this.field = field;
    this.details = details;
  }
}
