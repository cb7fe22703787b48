import { parseBottleCount, parseText } from '@naveta/rules';
import { z } from 'zod';

/** Runs a parser from rules/ after `schema`, so that phone and server refuse the same input. */
export function applyParser(schema, parse) {
  return schema.transform((input, parseContext) => {
    const { value, error } = parse(input);
    if (error) parseContext.addIssue({ code: 'custom', params: { ruleError: error } });
    return value;
  });
}

/** `options` is an entry of TEXT_FIELDS, or has the same shape. */
export function createTextSchema(options) {
  const schema = z.string().meta({ maxLength: options.maxLength });
  return applyParser(schema, (text) => parseText(text, options));
}

export function createCountSchema(range) {
  const schema = z.number().meta({ type: 'integer', minimum: range.min, maximum: range.max });
  return applyParser(schema, (count) => parseBottleCount(count, range));
}

/** A decimal number in a query string. Unlike `z.coerce`, it refuses an empty value. */
export function createQueryNumberSchema(numberSchema) {
  return z
    .string()
    .regex(/^-?\d{1,9}(\.\d{1,20})?$/)
    .transform(Number)
    .pipe(numberSchema);
}

/** Mercator is undefined at the poles. */
export const queryLatSchema = createQueryNumberSchema(z.number().min(-85).max(85));
export const queryLngSchema = createQueryNumberSchema(z.number().min(-180).max(180));

export const idSchema = z.guid();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();
