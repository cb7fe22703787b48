export const depositsFeature = {};
