import BankAccountScreen from '../BankAccountScreen';
import CodeScreen from '../CodeScreen';
import DeleteAccountScreen from '../DeleteAccountScreen';
import EditNameScreen from '../EditNameScreen';
import PrivacyScreen from '../PrivacyScreen';
import RolePickerScreen from '../RolePickerScreen';
import WelcomeScreen from '../WelcomeScreen';

/** A browser carries the provider's fragment across redirects, where it joins the last param. */
const removeFragment = (value) => value.split('#')[0];

/** The routes of a signed-out app. The first one is the initial screen. */
export const signInRoutes = [
  // SIGN_IN_REDIRECT_URL names this path.
  {
    name: 'Welcome',
    component: WelcomeScreen,
    path: 'welcome',
    parse: { providerCode: removeFragment, error: removeFragment },
  },
  // It has no deep link, since it needs a pending code.
  { name: 'Code', component: CodeScreen },
];

export const accountRoutes = [
  { name: 'RolePicker', component: RolePickerScreen, path: 'role' },
  { name: 'EditName', component: EditNameScreen, path: 'profile/name' },
  { name: 'BankAccount', component: BankAccountScreen, path: 'profile/bank' },
  { name: 'Privacy', component: PrivacyScreen, path: 'profile/privacy' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'profile/delete' },
];
