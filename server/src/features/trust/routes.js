import {
  DAY_MS,
  MAX_RATING,
  REPORT_DETAILS_FIELD,
  REPORT_KINDS,
  ROLES,
  getReportDetailsField,
} from '@naveta/rules';
import { z } from 'zod';

import { createTextSchema, idParamsSchema, idSchema, timeSchema } from '../../http/schemas.js';
import { partyOrderSchema } from '../orders/responseSchemas.js';
import { getOrderAfterAction } from '../orders/viewOrder.js';
import { blockCounterparty, deleteBlock, listBlocks } from './blocks.js';
import { rateOrder } from './ratings.js';
import { reportOrder } from './reports.js';

const REPORT_LIMIT = { name: 'report', points: 20, durationSeconds: DAY_MS / 1000 };
const BLOCK_LIMIT = { name: 'block', points: 20, durationSeconds: DAY_MS / 1000 };

const claimNumberSchema = z.int().positive().optional().meta({
  description: 'For a recycler: which claim of the order is meant, from 1. Defaults to the latest.',
});

const reportSchema = z
  .object({
    kind: z.enum([...new Set(Object.values(REPORT_KINDS).flat())]),
    details: createTextSchema(REPORT_DETAILS_FIELD).nullish(),
    claimNumber: claimNumberSchema,
  })
  .refine(({ kind, details }) => details || !getReportDetailsField(kind).required, {
    path: ['details'],
    params: { ruleError: { code: 'text_required' } },
  });

const blockSchema = z
  .strictObject({
    id: idSchema,
    displayName: z.string(),
    role: z.enum(ROLES),
    createdAt: timeSchema,
  })
  .meta({ id: 'Block' });

function toOrderInput({ caller, params, body }) {
  return { ...body, orderId: params.id, userId: caller.id };
}

export const trustRoutes = [
  {
    method: 'post',
    path: '/orders/:id/rating',
    summary: 'Rates the other party of a completed order, once',
    params: idParamsSchema,
    body: z.object({ rating: z.int().min(1).max(MAX_RATING) }),
    response: partyOrderSchema,
    write: (context, input) => rateOrder(context, toOrderInput(input)),
    respond: (context, input) => getOrderAfterAction(context, toOrderInput(input)),
  },
  {
    method: 'post',
    path: '/orders/:id/report',
    summary: 'Reports an open order, or the other party of a claim, to the operator',
    rateLimit: REPORT_LIMIT,
    params: idParamsSchema,
    body: reportSchema,
    status: 201,
    response: z.strictObject({ id: idSchema, canBlock: z.boolean() }),
    write: (context, input) => reportOrder(context, toOrderInput(input)),
    respond: (_context, { result }) => result,
  },
  {
    method: 'post',
    path: '/orders/:id/block',
    summary: 'Blocks the other party of a current or past claim. Safe to repeat',
    rateLimit: BLOCK_LIMIT,
    params: idParamsSchema,
    body: z.object({ claimNumber: claimNumberSchema }),
    write: (context, input) => blockCounterparty(context, toOrderInput(input)),
  },
  {
    method: 'get',
    path: '/blocks',
    summary: 'The people whom the caller has blocked, latest first',
    response: z.strictObject({ blocks: z.array(blockSchema) }),
    respond: async (context, { caller }) => ({ blocks: await listBlocks(context, caller.id) }),
  },
  {
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Undoes a block. Safe to repeat',
    params: idParamsSchema,
    write: (context, { caller, params }) =>
      deleteBlock(context, { id: params.id, userId: caller.id }),
  },
];
