import { DEPOSIT_FAILURE_REASONS, WALLET_KINDS } from '@naveta/rules';
import { z } from 'zod';

import { timeSchema } from '../../http/schemas.js';
import { DEPOSIT_ID_PATTERN } from './model.js';

export const depositIdSchema = z.string().regex(DEPOSIT_ID_PATTERN);

export const depositSchema = z
  .strictObject({
    id: depositIdSchema,
    status: z.enum(['pending', 'done', 'failed']),
    amountBani: z.int(),
    feeBani: z.int(),
    netBani: z.int(),
    walletKind: z.enum(WALLET_KINDS),
    actionUrl: z.url().nullable().describe('A 3-D Secure page to open in the system browser'),
    failureReason: z.enum(DEPOSIT_FAILURE_REASONS).nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Deposit' });

export function toDepositView(deposit) {
  return {
    id: deposit.id,
    status: deposit.status,
    amountBani: deposit.amountBani,
    feeBani: deposit.feeBani,
    netBani: deposit.amountBani - deposit.feeBani,
    walletKind: deposit.walletKind,
    actionUrl: deposit.actionUrl,
    failureReason: deposit.failureReason,
    createdAt: deposit.createdAt,
  };
}
