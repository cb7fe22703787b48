import { z } from 'zod';

import { idSchema, timeSchema } from '../../http/schemas.js';

export const withdrawalSchema = z
  .strictObject({
    id: idSchema,
    reference: z.string().describe("Appears on the holder's bank statement"),
    userId: idSchema,
    amountBani: z.int(),
    feeBani: z.int(),
    iban: z.string(),
    holderName: z.string().nullable(),
    status: z.enum(['pending', 'paid', 'rejected']),
    rejectionReason: z.string().nullable(),
    createdAt: timeSchema,
    endedAt: timeSchema.nullable(),
  })
  .meta({ id: 'Withdrawal' });

/** Lists the withdrawals that match the Sequelize `where`, newest first, as their user sees them. */
export function listWithdrawals({ models }, where) {
  return models.Withdrawal.findAll({
    attributes: Object.keys(withdrawalSchema.shape),
    where,
    order: [['createdAt', 'DESC']],
    raw: true,
  });
}
