import {
  DECLARED_COUNT_RANGE,
  DEFAULT_RADIUS_KM,
  DOOR_TEXT_FIELDS,
  ENDED_STATUSES,
  MAX_RADIUS_KM,
  ROLES,
  TEXT_FIELDS,
  parsePhone,
  parsePickupHours,
} from '@naveta/rules';
import { z } from 'zod';

import { createCursorSchema } from '../../http/cursor.js';
import {
  applyParser,
  createCountSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  queryLatSchema,
  queryLngSchema,
} from '../../http/schemas.js';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

const doorTextSchema = createTextSchema(TEXT_FIELDS.doorDetail).nullable().default(null);

/** Details in which every field is blank become null. */
export const doorDetailsSchema = z
  .object({
    ...Object.fromEntries(DOOR_TEXT_FIELDS.map((name) => [name, doorTextSchema])),
    phone: applyParser(z.string(), parsePhone).nullable().default(null),
  })
  .transform((details) => (Object.values(details).some(Boolean) ? details : null));

export const pickupHoursSchema = applyParser(
  z.object({
    days: z.array(z.int().min(1).max(7)).max(7),
    fromHour: z.int().min(0).max(23),
    toHour: z.int().min(1).max(24),
  }),
  parsePickupHours,
);

export const newOrderSchema = z.object({
  declaredCount: createCountSchema(DECLARED_COUNT_RANGE),
  addressText: createTextSchema(TEXT_FIELDS.addressText),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  note: createTextSchema(TEXT_FIELDS.note).nullish(),
  approximate: z.boolean().optional(),
  doorDetails: doorDetailsSchema.nullish(),
  pickupHours: pickupHoursSchema.nullish(),
  mostlyGlass: z.boolean().optional(),
  stairsWithoutLift: z.boolean().optional(),
  bagsOutside: z.boolean().optional(),
});

export const mapQuerySchema = z.object({
  lat: queryLatSchema,
  lng: queryLngSchema,
  radiusKm: createQueryNumberSchema(z.number().positive().max(MAX_RADIUS_KM)).default(
    DEFAULT_RADIUS_KM,
  ),
  minCount: createQueryNumberSchema(z.int().min(0).max(DECLARED_COUNT_RANGE.max)).optional(),
  availableNow: z.stringbool().optional(),
  cursor: createCursorSchema(
    z.object({ distanceKm: z.number().min(0).max(MAX_RADIUS_KM), id: idSchema }),
  ),
});

export const historyQuerySchema = z.object({
  role: z.enum(ROLES).optional(),
  status: z.enum(ENDED_STATUSES).optional(),
  cursor: createCursorSchema(z.tuple([z.int().min(0).max(MAX_TIMESTAMP_MS), idSchema])),
});
