import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineTrustModels(sequelize) {
  sequelize.define('Block', {
    id: createIdColumn(),
    blockerId: DataTypes.UUID,
    blockedId: DataTypes.UUID,
    blockedRole: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  sequelize.define('Report', {
    id: createIdColumn(),
    orderId: DataTypes.UUID,
    claimNumber: DataTypes.INTEGER,
    reporterId: DataTypes.UUID,
    reportedId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    details: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}
