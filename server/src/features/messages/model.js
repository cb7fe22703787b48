import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineMessageModels(sequelize) {
  sequelize.define('Message', {
    id: createIdColumn(),
    sequence: { type: DataTypes.BIGINT, autoIncrement: true },
    orderId: DataTypes.UUID,
    claimNumber: DataTypes.INTEGER,
    senderId: DataTypes.UUID,
    recipientId: DataTypes.UUID,
    text: DataTypes.TEXT,
    phrase: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    readAt: DataTypes.DATE,
    mailDueAt: DataTypes.DATE,
  });
}
