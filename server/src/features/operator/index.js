export const operatorFeature = {};
