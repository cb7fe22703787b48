import { authRoutes } from './routes.js';

export const authFeature = { routes: authRoutes };
