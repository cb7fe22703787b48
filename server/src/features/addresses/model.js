import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineAddressModels(sequelize) {
  sequelize.define('SavedAddress', {
    id: createIdColumn(),
    sequence: { type: DataTypes.BIGINT, autoIncrement: true },
    userId: DataTypes.UUID,
    label: DataTypes.TEXT,
    addressText: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    approximate: DataTypes.BOOLEAN,
    doorDetails: DataTypes.JSONB,
    pickupHours: DataTypes.JSONB,
    stairsWithoutLift: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  });
}
