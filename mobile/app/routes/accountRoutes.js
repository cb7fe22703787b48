import CodeScreen from '../CodeScreen';
import RolePickerScreen from '../RolePickerScreen';
import WelcomeScreen from '../WelcomeScreen';

/** The routes of a signed-out app. The first one is the initial screen. */
export const signInRoutes = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome' },
  { name: 'Code', component: CodeScreen, path: 'code' },
];

export const accountRoutes = [{ name: 'RolePicker', component: RolePickerScreen, path: 'role' }];
