import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineWithdrawalModels(sequelize) {
  sequelize.define('Withdrawal', {
    id: createIdColumn(),
    reference: DataTypes.TEXT,
    userId: DataTypes.UUID,
    amountBani: DataTypes.INTEGER,
    feeBani: DataTypes.INTEGER,
    iban: DataTypes.TEXT,
    holderName: DataTypes.TEXT,
    status: DataTypes.TEXT,
    rejectionReason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
  });
}
