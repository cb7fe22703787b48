import { Transaction } from 'sequelize';

import { assertInTransaction } from '../../db/transactions.js';

/** Locks a deposit until the transaction ends. Call it before locking its user. */
export function lockDeposit({ models }, depositId) {
  assertInTransaction('lockDeposit');
  return models.Deposit.findByPk(depositId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
}
