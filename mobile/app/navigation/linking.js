import { routesByStage } from '../routes';
import { tabRoutes } from '../routes/tabRoutes';

function createPathConfig(routes) {
  return Object.fromEntries(
    routes.map(({ name, path, parse }) => [
      name,
      name === 'Tabs' ? { screens: createPathConfig(tabRoutes) } : { path, parse },
    ]),
  );
}

/** Creates the deep links of `stage`. A linked screen opens above the initial one, so Back works. */
export function createLinking(stage, hasSignedOut) {
  const routes = routesByStage[stage];
  return {
    prefixes: ['naveta://'],
    // The navigator remounts for each user, and would open the app's launch URL again.
    ...(hasSignedOut && { getInitialURL: () => null }),
    config: { initialRouteName: routes[0].name, screens: createPathConfig(routes) },
  };
}
