export const pagesFeature = {};
