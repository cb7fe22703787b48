import NewOrderScreen from '../NewOrderScreen';

export const mapRoutes = [{ name: 'NewOrder', component: NewOrderScreen, path: 'new-order' }];
