export const doorRoutes = {};
