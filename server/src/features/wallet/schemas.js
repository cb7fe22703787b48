import { HELD_STATUSES, TRANSACTION_TYPES } from '@naveta/rules';
import { z } from 'zod';

import { idSchema, timeSchema } from '../../http/schemas.js';
import { depositSchema } from '../deposits/view.js';
import { withdrawalSchema } from '../withdrawals/view.js';

const transactionSchema = z
  .strictObject({
    id: idSchema,
    userId: idSchema,
    orderId: idSchema.nullable(),
    type: z.enum(TRANSACTION_TYPES),
    amountBani: z.int(),
    status: z.enum(['pending', 'done', 'failed']),
    createdAt: timeSchema,
    eventId: idSchema.describe('Shared by the rows of one movement, which may span two pages'),
    eventKind: z.enum([
      'deposit',
      'deposit_reversal',
      'claim',
      'release',
      'settlement',
      'withdrawal',
      'withdrawal_refund',
    ]),
    withdrawalId: idSchema.nullable(),
  })
  .meta({ id: 'Transaction' });

const holdSchema = z.strictObject({
  orderId: idSchema,
  status: z.enum(HELD_STATUSES),
  declaredCount: z.int(),
  areaText: z.string(),
  amountBani: z.int(),
});

export const walletSchema = z.strictObject({
  balanceBani: z.int(),
  reservedBani: z.int(),
  holds: z.array(holdSchema).describe('reservedBani, itemised by order'),
  pendingDeposits: z.array(depositSchema),
  transactions: z.array(transactionSchema),
  withdrawals: z.array(withdrawalSchema).describe("Those that this page's transactions refer to"),
  nextCursor: z.string().nullable(),
});
