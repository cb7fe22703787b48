import { DataTypes } from 'sequelize';

import { createIdColumn } from '../../db/columns.js';

export function defineOrderModels(sequelize) {
  sequelize.define('Order', {
    id: createIdColumn(),
    recyclerId: DataTypes.UUID,
    collectorId: DataTypes.UUID,
    previousCollectorId: DataTypes.UUID,
    status: DataTypes.TEXT,
    version: DataTypes.INTEGER,
    claimNumber: DataTypes.INTEGER,
    declaredCount: DataTypes.SMALLINT,
    actualCount: DataTypes.SMALLINT,
    confirmedCount: DataTypes.SMALLINT,
    finalCount: DataTypes.SMALLINT,
    addressText: DataTypes.TEXT,
    areaText: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    publicLat: DataTypes.DOUBLE,
    publicLng: DataTypes.DOUBLE,
    approximate: DataTypes.BOOLEAN,
    note: DataTypes.TEXT,
    doorDetails: DataTypes.JSONB,
    bagsOutside: DataTypes.BOOLEAN,
    pickupHours: DataTypes.JSONB,
    pickupWeekHours: DataTypes.ARRAY(DataTypes.SMALLINT),
    mostlyGlass: DataTypes.BOOLEAN,
    stairsWithoutLift: DataTypes.BOOLEAN,
    reliableRecycler: DataTypes.BOOLEAN,
    ratingByRecycler: DataTypes.SMALLINT,
    ratingByCollector: DataTypes.SMALLINT,
    pendingQuestion: DataTypes.TEXT,
    releaseRequested: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
    claimedAt: DataTypes.DATE,
    pickedUpAt: DataTypes.DATE,
    completedAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
    deadlineAt: DataTypes.DATE,
    reminderAt: DataTypes.DATE,
  });

  sequelize.define('OrderEvent', {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    orderId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    actorRole: DataTypes.TEXT,
    actorId: DataTypes.UUID,
    collectorId: DataTypes.UUID,
    count: DataTypes.SMALLINT,
    reason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}
