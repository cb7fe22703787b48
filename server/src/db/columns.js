import { DataTypes } from 'sequelize';

/** An unguessable primary key. Constraints and indexes are declared only in the migrations. */
export function createIdColumn() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}
