import { DataTypes } from 'sequelize';

export function defineAuthModels(sequelize) {
  sequelize.define('Identity', {
    issuer: { type: DataTypes.TEXT, primaryKey: true },
    subject: { type: DataTypes.TEXT, primaryKey: true },
    provider: DataTypes.TEXT,
    userId: DataTypes.UUID,
    encryptedRefreshToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  sequelize.define('TermsAcceptance', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    version: { type: DataTypes.TEXT, primaryKey: true },
    acceptedAt: DataTypes.DATE,
  });
}
