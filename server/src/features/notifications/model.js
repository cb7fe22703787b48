import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineNotificationModels(sequelize) {
  sequelize.define('Notification', {
    id: createIdColumn(),
    sequence: { type: DataTypes.BIGINT, autoIncrement: true },
    userId: DataTypes.UUID,
    orderId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    params: DataTypes.JSONB,
    read: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  });
}
