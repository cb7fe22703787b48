import { exportProfile } from './dataExport.js';
import { accountRoutes } from './routes.js';

export const accountFeature = { routes: accountRoutes, exportUserData: exportProfile };
