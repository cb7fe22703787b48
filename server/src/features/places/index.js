import { loadLocalities } from './localities/loadLocalities.js';
import { placeRoutes } from './routes.js';

export const placesFeature = {
  routes: placeRoutes,
  loadReferenceData: loadLocalities,
};
