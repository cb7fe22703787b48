// The server's side of the operator's console. Its views and functions are in migrations 090 to 099.

import { RuleError } from '@naveta/rules';
import { Op } from 'sequelize';

import { decisionJob } from './decisionJob.js';
import { defineOperatorModels } from './model.js';

function buildUserFilter(userId) {
  return { [Op.or]: [{ userId }, { counterpartyId: userId }] };
}

export const operatorFeature = {
  defineModels: defineOperatorModels,
  jobs: [decisionJob],
  async assertUserDeletable({ models }, user) {
    const where = { ...buildUserFilter(user.id), appliedAt: null };
    const unappliedCount = await models.OperatorDecision.count({ where });
    if (unappliedCount > 0) throw new RuleError('deletion_blocked_by_pending_money');
  },
  // An operator's free text can name either party. Who decided what, and when, stays.
  eraseUserData: ({ models }, userId) =>
    models.OperatorDecision.update({ note: null }, { where: buildUserFilter(userId) }),
};
