import { MAX_SKIPPED_ORDERS } from '@naveta/rules';
import { z } from 'zod';

import { idSchema, queryLatSchema, queryLngSchema } from '../../http/schemas.js';
import { publicOrderSchema } from '../orders/responseSchemas.js';
import { findNearestReturnPoint } from '../places/returnPoints.js';
import { suggestRun } from './service.js';

const SUGGESTION_LIMIT = {
  name: 'run-suggestion',
  points: 120,
  durationSeconds: 60,
  perProcess: true,
};

const pointQuerySchema = z.object({ lat: queryLatSchema, lng: queryLngSchema });

const skippedIdsSchema = z
  .string()
  .meta({ description: 'The comma-separated ids of orders to leave out.' })
  .transform((text) => text.split(','))
  .pipe(z.array(idSchema).max(MAX_SKIPPED_ORDERS));

export const runRoutes = [
  {
    method: 'get',
    path: '/runs/suggestion',
    summary: "The nearby orders that add the most profit per kilometre to the caller's claims",
    rateLimit: SUGGESTION_LIMIT,
    query: pointQuerySchema.extend({ skip: skippedIdsSchema.optional() }),
    response: z.strictObject({
      orders: z.array(publicOrderSchema),
      emptyReason: z.enum(['no_free_slots', 'no_orders', 'insufficient_funds']).nullable(),
    }),
    respond: (context, { caller, query: { lat, lng, skip = [] } }) =>
      suggestRun(context, { userId: caller.id, origin: { lat, lng }, skippedIds: skip }),
  },
  {
    method: 'get',
    path: '/runs/return-point',
    summary: 'Where to return the bottles near a point. A supermarket is not a confirmed place',
    query: pointQuerySchema,
    response: z.strictObject({
      returnPoint: z
        .strictObject({
          name: z.string(),
          kind: z.enum(['machine', 'supermarket']),
          lat: z.number(),
          lng: z.number(),
        })
        .nullable(),
    }),
    respond: async (context, { query }) => ({
      returnPoint: await findNearestReturnPoint(context, query),
    }),
  },
];
