import HomeScreen from '../tabs/HomeScreen';
import MapScreen from '../tabs/MapScreen';
import ProfileScreen from '../tabs/ProfileScreen';
import ProgressScreen from '../tabs/ProgressScreen';
import RunScreen from '../tabs/RunScreen';
import WalletScreen from '../tabs/WalletScreen';

export const tabRoutes = [
  { name: 'Home', component: HomeScreen, path: 'home' },
  { name: 'Map', component: MapScreen, path: 'map' },
  { name: 'Run', component: RunScreen, path: 'run' },
  { name: 'Progress', component: ProgressScreen, path: 'progress' },
  { name: 'Wallet', component: WalletScreen, path: 'wallet' },
  { name: 'Profile', component: ProfileScreen, path: 'profile' },
];

/** Each role's first screen, and its tab bar from left to right. NewOrder is a stack route. */
export const tabsByRole = {
  recycler: { home: 'Home', destinations: ['Home', 'Progress', 'NewOrder', 'Wallet', 'Profile'] },
  collector: { home: 'Map', destinations: ['Run', 'Progress', 'Map', 'Wallet', 'Profile'] },
};
