import { runRoutes } from './routes.js';

export const runsFeature = { routes: runRoutes };
