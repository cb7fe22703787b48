import { RuleError, TEXT_FIELDS, parseText } from '@naveta/rules';

/** Returns the value of a parser's `result`, or throws its error for `field`. */
export function unwrapField(field, result) {
  if (result.error) {
    throw new RuleError(result.error.code, { field, details: result.error.details });
  }
  return result.value;
}

/** Parses `body[field]` by its entry in TEXT_FIELDS. */
export function parseTextField(body, field) {
  return unwrapField(field, parseText(body[field] ?? '', TEXT_FIELDS[field]));
}
