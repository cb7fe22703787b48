import { accountRoutes } from './routes.js';

export const accountFeature = { routes: accountRoutes };
