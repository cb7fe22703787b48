import { progressRoutes } from './routes.js';

export const progressFeature = { routes: progressRoutes };
