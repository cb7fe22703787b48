import { MIN_WITHDRAWABLE_BALANCE_BANI, RuleError } from '@naveta/rules';
import { z } from 'zod';

import { createCursorSchema } from '../../http/cursor.js';
import { walletSchema } from './schemas.js';
import { exportTransactions, getWallet } from './service.js';

const walletRoute = {
  method: 'get',
  path: '/wallet',
  summary: "The caller's balance, holds, pending deposits and newest 50 transactions",
  query: z.object({ cursor: createCursorSchema(z.int().positive()) }),
  response: walletSchema,
  respond: (context, { caller, query }) =>
    getWallet(context, { userId: caller.id, cursor: query.cursor }),
};

export const walletFeature = {
  routes: [walletRoute],
  exportUserData: exportTransactions,
  assertUserDeletable(context, { balanceBani }) {
    if (balanceBani >= MIN_WITHDRAWABLE_BALANCE_BANI) {
      throw new RuleError('deletion_blocked_by_balance', { details: { balanceBani } });
    }
  },
};
