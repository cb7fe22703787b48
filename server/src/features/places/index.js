export const placesFeature = {};
