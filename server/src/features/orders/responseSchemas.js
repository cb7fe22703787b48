import { ORDER_STATUSES, ROLES } from '@naveta/rules';
import { z } from 'zod';

import { idSchema, timeSchema } from '../../http/schemas.js';

export const questionSchema = z.enum(['bottles_taken', 'still_available']);

const commonFields = {
  id: idSchema,
  status: z.enum(ORDER_STATUSES),
  version: z.int(),
  declaredCount: z.int(),
  areaText: z.string(),
  lat: z.number(),
  lng: z.number(),
  mostlyGlass: z.boolean(),
  stairsWithoutLift: z.boolean(),
  createdAt: timeSchema,
};

export const publicOrderSchema = z
  .strictObject({
    ...commonFields,
    distanceKm: z.number().nullable(),
    availability: z.enum(['now', 'later_today', 'another_day']).nullable(),
    reliableRecycler: z.boolean(),
  })
  .meta({ id: 'PublicOrder', description: 'What anyone may see. The position is rounded.' });

const eventSchema = z.strictObject({
  kind: z.string(),
  actorRole: z.enum([...ROLES, 'system', 'operator']),
  count: z.int().nullable(),
  reason: z.string().nullable(),
  createdAt: timeSchema,
});

const privateFieldsSchema = z.object({
  recyclerId: idSchema,
  collectorId: idSchema.nullable(),
  addressText: z.string(),
  approximate: z.boolean(),
  note: z.string().nullable(),
  doorDetails: z.record(z.string(), z.string().nullable()).nullable(),
  bagsOutside: z.boolean(),
  pickupHours: z
    .strictObject({ days: z.array(z.int()), fromHour: z.int(), toHour: z.int() })
    .nullable(),
  counterparty: z
    .strictObject({
      displayName: z.string(),
      completedPickupCount: z.int(),
      ratingAverage: z.number().nullable(),
    })
    .nullable(),
  unreadMessageCount: z.int(),
  releaseRequested: z.boolean(),
  pendingQuestion: questionSchema.nullable(),
});

export const partyOrderSchema = z
  .strictObject({
    ...commonFields,
    role: z.enum(ROLES),
    actualCount: z.int().nullable(),
    confirmedCount: z.int().nullable(),
    finalCount: z.int().nullable(),
    claimedAt: timeSchema.nullable(),
    pickedUpAt: timeSchema.nullable(),
    completedAt: timeSchema.nullable(),
    endedAt: timeSchema.nullable(),
    deadlineAt: timeSchema.nullable(),
    ownRating: z.int().nullable(),
    events: z.array(eventSchema),
    ...privateFieldsSchema.partial().shape,
  })
  .meta({
    id: 'Order',
    description:
      'What a party sees. Once the order has ended, its collector gets a rounded position and none of the optional fields.',
  });

export const visibleOrderSchema = z.union([partyOrderSchema, publicOrderSchema]);
