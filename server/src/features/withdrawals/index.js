export const withdrawalsFeature = {};
