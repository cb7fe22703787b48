import HistoryScreen from '../HistoryScreen';
import OrderScreen from '../OrderScreen';

export const ordersRoutes = [
  { name: 'Order', component: OrderScreen, path: 'orders/:orderId' },
  { name: 'History', component: HistoryScreen, path: 'history' },
];
