import { DataTypes } from 'sequelize';

import { createIdColumn } from '../db/columns.js';

export function defineUserModels(sequelize) {
  sequelize.define('User', {
    id: createIdColumn(),
    email: DataTypes.TEXT,
    displayName: DataTypes.TEXT,
    activeRole: DataTypes.TEXT,
    language: DataTypes.TEXT,
    iban: DataTypes.TEXT,
    holderName: DataTypes.TEXT,
    orderMailEnabled: DataTypes.BOOLEAN,
    pushToken: DataTypes.TEXT,
    balanceBani: DataTypes.INTEGER,
    reservedBani: DataTypes.INTEGER,
    completedPickupCount: DataTypes.INTEGER,
    ratingCount: DataTypes.INTEGER,
    ratingSum: DataTypes.INTEGER,
    revision: DataTypes.INTEGER,
    createdAt: DataTypes.DATE,
    suspendedAt: DataTypes.DATE,
    deletedAt: DataTypes.DATE,
  });

  sequelize.define('Session', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });
}
