import { RuleError } from '@naveta/rules';

import { defineWithdrawalModels } from './model.js';
import { withdrawalRoutes } from './routes.js';
import { listWithdrawals } from './view.js';

export const withdrawalsFeature = {
  defineModels: defineWithdrawalModels,
  routes: withdrawalRoutes,
  exportUserData: async (context, userId) => ({
    withdrawals: await listWithdrawals(context, { userId }),
  }),
  async assertUserDeletable({ models }, user) {
    const where = { userId: user.id, status: 'pending' };
    const pendingCount = await models.Withdrawal.count({ where });
    if (pendingCount > 0) throw new RuleError('deletion_blocked_by_pending_money');
  },
  // A paid withdrawal is an accounting record, and keeps its IBAN and holder.
  eraseUserData: ({ models }, userId) =>
    models.Withdrawal.update(
      { iban: null, holderName: null, rejectionReason: null },
      { where: { userId, status: 'rejected' } },
    ),
};
