import { DataTypes } from 'sequelize';

import { createIdColumn } from '../db/columns.js';

export function defineLedgerModels(sequelize) {
  const LedgerEvent = sequelize.define('LedgerEvent', {
    id: createIdColumn(),
    kind: DataTypes.TEXT,
    orderId: DataTypes.UUID,
    depositId: DataTypes.TEXT,
    withdrawalId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  });

  const Transaction = sequelize.define('Transaction', {
    id: createIdColumn(),
    sequence: { type: DataTypes.BIGINT, autoIncrement: true },
    eventId: DataTypes.UUID,
    userId: DataTypes.UUID,
    orderId: DataTypes.UUID,
    type: DataTypes.TEXT,
    amountBani: DataTypes.INTEGER,
    status: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  Transaction.belongsTo(LedgerEvent, { as: 'event', foreignKey: 'eventId' });
}
