import { randomBytes } from 'node:crypto';

import { DataTypes } from 'sequelize';

export const DEPOSIT_ID_PATTERN = /^dep_[0-9a-f]{26}$/;

/** The gateway demands a payment id of exactly 30 characters. */
function generateDepositId() {
  return `dep_${randomBytes(13).toString('hex')}`;
}

export function defineDepositModels(sequelize) {
  sequelize.define('Deposit', {
    id: { type: DataTypes.TEXT, primaryKey: true, defaultValue: generateDepositId },
    userId: DataTypes.UUID,
    amountBani: DataTypes.INTEGER,
    feeBani: DataTypes.INTEGER,
    walletKind: DataTypes.TEXT,
    status: DataTypes.TEXT,
    failureReason: DataTypes.TEXT,
    gatewayStatus: DataTypes.TEXT,
    actionUrl: DataTypes.TEXT,
    problem: DataTypes.TEXT,
    chargebackStatus: DataTypes.TEXT,
    chargebackBani: DataTypes.INTEGER,
    reversedBani: DataTypes.INTEGER,
    lossBani: DataTypes.INTEGER,
    chargeRefused: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
    submittedAt: DataTypes.DATE,
    lookedUpAt: DataTypes.DATE,
    nextLookupAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
    reversedAt: DataTypes.DATE,
  });
}
