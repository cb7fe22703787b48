import { DataTypes } from 'sequelize';

export function defineOperatorModels(sequelize) {
  sequelize.define('OperatorDecision', {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    kind: DataTypes.TEXT,
    withdrawalId: DataTypes.UUID,
    orderId: DataTypes.UUID,
    depositId: DataTypes.TEXT,
    userId: DataTypes.UUID,
    counterpartyId: DataTypes.UUID,
    bottleCount: DataTypes.SMALLINT,
    note: DataTypes.TEXT,
    appliedAt: DataTypes.DATE,
    outcome: DataTypes.TEXT,
  });
}
