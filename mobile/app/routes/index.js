import DisplayNameScreen from '../DisplayNameScreen';
import HelpScreen from '../HelpScreen';
import TabNavigator from '../navigation/TabNavigator';
import NotificationsScreen from '../NotificationsScreen';
import { accountRoutes, signInRoutes } from './accountRoutes';
import { doorRoutes } from './doorRoutes';
import { mapRoutes } from './mapRoutes';
import { ordersRoutes } from './ordersRoutes';
import { walletRoutes } from './walletRoutes';

const helpRoute = { name: 'Help', component: HelpScreen, path: 'help' };

/**
 * The stack's routes at each stage of a session, with the initial route first.
 * A route is `{ name, component, path, parse?, options? }`; `path` and `parse` define its deep link.
 */
export const routesByStage = {
  signIn: [...signInRoutes, helpRoute],
  displayName: [{ name: 'DisplayName', component: DisplayNameScreen, path: 'name' }],
  rolePicker: accountRoutes.filter(({ name }) => name === 'RolePicker'),
  main: [
    { name: 'Tabs', component: TabNavigator, options: { animation: 'fade' } },
    { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
    helpRoute,
    ...accountRoutes,
    ...doorRoutes,
    ...mapRoutes,
    ...ordersRoutes,
    ...walletRoutes,
  ],
};

export function getSessionStage(user) {
  if (!user) return 'signIn';
  if (!user.displayName) return 'displayName';
  return user.activeRole ? 'main' : 'rolePicker';
}
