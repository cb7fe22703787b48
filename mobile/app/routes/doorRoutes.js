import BlockedUsersScreen from '../BlockedUsersScreen';
import EditAddressScreen from '../EditAddressScreen';
import MessagesScreen from '../MessagesScreen';
import ReportScreen from '../ReportScreen';
import SavedAddressesScreen from '../SavedAddressesScreen';
import SuggestedRunScreen from '../SuggestedRunScreen';

export const doorRoutes = [
  { name: 'Messages', component: MessagesScreen, path: 'orders/:orderId/messages' },
  { name: 'Report', component: ReportScreen, path: 'orders/:orderId/report' },
  { name: 'SavedAddresses', component: SavedAddressesScreen, path: 'addresses' },
  { name: 'EditAddress', component: EditAddressScreen, path: 'addresses/edit/:addressId?' },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'blocked' },
  { name: 'SuggestedRun', component: SuggestedRunScreen, path: 'run/suggestion' },
];
