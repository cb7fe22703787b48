import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineMailModels(sequelize) {
  sequelize.define(
    'OutboxMail',
    {
      id: createIdColumn(),
      userId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      params: DataTypes.JSONB,
      attemptCount: DataTypes.INTEGER,
      nextAttemptAt: DataTypes.DATE,
      lastError: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      sentAt: DataTypes.DATE,
    },
    { tableName: 'mail_outbox' },
  );
}
