export const addressesFeature = {};
