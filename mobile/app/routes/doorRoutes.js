import BlockedUsersScreen from '../BlockedUsersScreen';
import MessagesScreen from '../MessagesScreen';
import SavedAddressesScreen from '../SavedAddressesScreen';

export const doorRoutes = [
  { name: 'Messages', component: MessagesScreen, path: 'orders/:orderId/messages' },
  { name: 'SavedAddresses', component: SavedAddressesScreen, path: 'addresses' },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'blocked' },
];
