export const trustFeature = {};
